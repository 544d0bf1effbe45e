import { router } from 'expo-router';

import { useStore } from '@/contexts/store-context';
import type { RecordInput, Session } from '@/domain/records';
import { confirmed, runToContinue } from '@/domain/timer/corrections';
import { pause, resume, stop, type Subject } from '@/domain/timer/state';
import { followingTask, relabelled, type Choice } from '@/domain/timer/subject';
import { hapticTap } from '@/services/haptics';
import { takeFix } from '@/services/location';
import {
  attachFix,
  changeActiveTimer,
  chooseSubject,
  continueTiming,
  finishTimer,
  startTimer,
  switchFromNow,
  TIMER,
  typeOnTimer,
} from '@/services/timer/timer';
import { type TimerText } from '@/services/timer/typing';

import { reportFailure } from './failures';
import { usePickableProjects, useSetting } from './records';
import { useTask } from './use-task';
import { useEachSecond } from './use-timer-clock';

/** The last project and phase. The first project stands in for one that is gone or was never chosen. */
export function useLastSubject(): Subject {
  const timer = useSetting(TIMER);
  const task = useTask(timer.taskId);
  const { projectId, phase, taskId } = timer.status === 'idle' ? followingTask(timer, task) : timer;
  // A task may be started from an archived project, and must not be timed into another.
  const projects = usePickableProjects(taskId && projectId);
  return projects.some(({ id }) => id === projectId)
    ? { projectId, phase, taskId }
    : { projectId: projects[0]?.id ?? null, phase, taskId: null };
}

export function useTimerActions() {
  const store = useStore();
  const change = (transition: Parameters<typeof changeActiveTimer>[1]) =>
    reportFailure(changeActiveTimer(store, transition));
  const press = (transition: Parameters<typeof change>[0]) => () => {
    hapticTap();
    change(transition);
  };
  const locate = async (sessionId: string) => {
    const fix = await takeFix(store);
    if (fix) await attachFix(store, sessionId, fix);
  };
  const finishAt = async (stopAt?: number) => {
    hapticTap();
    const parts = await finishTimer(store, stopAt);
    if (parts[0]) router.push({ pathname: '/session-form', params: { unsaved: parts[0].id } });
    return parts.at(-1);
  };

  return {
    pause: press(pause),
    resume: press(resume),
    discard: press(stop),
    keepGoing: press((timer, now) => resume(confirmed(timer, now), now)),
    relabel: press(relabelled),
    dropProposal: () => change((timer) => ({ ...timer, proposed: null })),
    type: (text: TimerText) => reportFailure(typeOnTimer(store, text)),
    choose: (choice: Choice) => reportFailure(chooseSubject(store, choice)),
    switchFromNow() {
      hapticTap();
      reportFailure(switchFromNow(store));
    },
    /** Shows the Timer with this chosen, or asking about it if it is counting something else. */
    open(choice: Choice) {
      reportFailure(chooseSubject(store, choice, { afresh: true }).then(showTimer));
    },
    start(shownProjectId: string) {
      const sessionId = store.newId();
      hapticTap();
      reportFailure(
        startTimer(store, shownProjectId, sessionId).then((timer) =>
          timer.status !== 'idle' && timer.sessionId === sessionId ? locate(sessionId) : undefined,
        ),
      );
    },
    finish() {
      reportFailure(finishAt().then((last) => (last?.latitude === null ? locate(last.id) : undefined)));
    },
    /** Takes no fix: where the writer is now says nothing about a session that ended earlier. */
    finishAt,
  };
}

/** For an unsaved part that was finished within the hour, while no other timer has been started. */
export function useContinueTiming(session: RecordInput<Session>): (() => Promise<void>) | undefined {
  const store = useStore();
  const timer = useSetting(TIMER);
  const possible = useEachSecond((now) => runToContinue(timer, session.id, now) !== undefined, false);
  return possible ? () => continueTiming(store, session).then(showTimer) : undefined;
}

export function showTimer() {
  if (router.canDismiss()) router.dismissTo('/timer');
  else router.navigate('/timer');
}
