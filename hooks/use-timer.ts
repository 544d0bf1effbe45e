import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useStore } from '@/contexts/store-context';
import { wantsFix } from '@/domain/timer/corrections';
import { pause, stop, type Subject, type TimerState } from '@/domain/timer/state';
import { followingTask, onProject, relabelled, type Choice, type LastPhase } from '@/domain/timer/subject';
import { logQuery } from '@/services/cache/queries';
import type { SessionLog } from '@/services/database/session-log';
import { hapticTap } from '@/services/haptics';
import { takeFix } from '@/services/location';
import {
  attachFix,
  changeActiveTimer,
  chooseSubject,
  finishTimer,
  keepGoing,
  resumeTimer,
  startTimer,
  switchFromNow,
  TIMER,
  typeOnTimer,
  type TimerText,
} from '@/services/timer/timer';

import { reportFailure } from './failures';
import { usePickableProjects, useSetting } from './records';
import { useTask } from './use-task';

const lastPhaseIn =
  (log: SessionLog | undefined): LastPhase =>
  (projectId) =>
    log?.byProject.get(projectId)?.at(-1)?.phase;

/** It does not wait for the log. */
export const useLastPhase = () => lastPhaseIn(useQuery(logQuery(useStore())).data);

/** What Start would time. The first project stands in for one that is gone or was never chosen. */
export function useLastSubject(): Subject {
  const stored = useSetting(TIMER);
  const task = useTask(stored.taskId);
  const lastPhaseOf = useLastPhase();
  const timer = stored.status === 'idle' ? followingTask(stored, task) : stored;
  // A task may be started from an archived project, and must not be timed into another.
  const projects = usePickableProjects(timer.taskId && timer.projectId);
  const project = projects.find(({ id }) => id === timer.projectId) ?? projects[0];
  const subject =
    project?.id === timer.projectId ? timer : { ...timer, projectId: project?.id ?? null, taskId: null };
  return project && subject.status === 'idle' ? onProject(subject, project.id, lastPhaseOf) : subject;
}

export function useTimerActions() {
  const store = useStore();
  const cache = useQueryClient();
  const tap = (work: Promise<unknown>) => {
    hapticTap();
    reportFailure(work);
  };
  const locate = async (timer: TimerState | undefined) => {
    if (!timer || timer.status === 'idle' || !wantsFix(timer, store.now())) return;
    const fix = await takeFix(store);
    if (fix) await attachFix(store, timer.sessionId, fix);
  };
  const locateNewPart = (timer: TimerState) =>
    timer.status === 'running' && timer.startedAt === timer.seenAt ? locate(timer) : undefined;
  const finishAt = async (stopAt?: number) => {
    hapticTap();
    const { run, firstPartId } = (await finishTimer(store, stopAt)) ?? {};
    if (firstPartId) router.push({ pathname: '/session-form', params: { unsaved: firstPartId } });
    reportFailure(locate(run));
  };

  return {
    start(shownProjectId: string) {
      const lastPhaseOf = lastPhaseIn(cache.getQueryData(logQuery(store).queryKey));
      tap(startTimer(store, shownProjectId, lastPhaseOf).then(locate));
    },
    pause: () => tap(changeActiveTimer(store, pause)),
    resume: () => tap(resumeTimer(store).then(locateNewPart)),
    keepGoing: () => tap(keepGoing(store).then(locateNewPart)),
    finishAt,
    discard: () => tap(changeActiveTimer(store, stop)),
    relabel: () => tap(changeActiveTimer(store, relabelled)),
    switchFromNow: () => tap(switchFromNow(store)),
    dropProposal: () => reportFailure(changeActiveTimer(store, (timer) => ({ ...timer, proposed: null }))),
    type: (text: TimerText) => typeOnTimer(store, text, reportFailure),
    choose: (choice: Choice) => reportFailure(chooseSubject(store, choice)),
    /** Shows the Timer with this chosen, or asking about it if it is counting something else. */
    open: (choice: Choice) => reportFailure(chooseSubject(store, choice, { afresh: true }).then(showTimer)),
  };
}

export function showTimer() {
  if (router.canDismiss()) router.dismissTo('/timer');
  else router.navigate('/timer');
}
