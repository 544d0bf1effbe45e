import { router } from 'expo-router';

import { useStore } from '@/contexts/store-context';
import type { Phase } from '@/domain/phases';
import { withChoice, pause, resume, start, stop, type Subject, type TimerState } from '@/domain/timer';
import { hapticTap } from '@/services/haptics';
import { takeFix } from '@/services/location';
import { attachFix, changeTimer, finishTimer, presetTimer, TIMER } from '@/services/timer';

import { reportFailure } from './failures';
import { usePickableProjects, useSetting } from './records';

/** The last project and phase. The first project stands in for one that is gone or was never chosen. */
export function useLastSubject(): Subject {
  const timer = useSetting(TIMER);
  // A task may be started from an archived project, and must not be timed into another.
  const projects = usePickableProjects(timer.taskId && timer.projectId);
  const project = projects.find(({ id }) => id === timer.projectId) ?? projects[0];
  const { phase, taskId } = withChoice(timer, { projectId: project?.id });
  return { projectId: project?.id ?? null, phase, taskId };
}

export function useTimerActions() {
  const store = useStore();
  const change = (transition: (timer: TimerState, now: number) => TimerState) =>
    reportFailure(changeTimer(store, transition));
  const press = (transition: (timer: TimerState, now: number) => TimerState) => () => {
    hapticTap();
    change(transition);
  };
  const locate = async (sessionId: string) => {
    const fix = await takeFix(store);
    if (fix) await attachFix(store, sessionId, fix);
  };

  return {
    pause: press(pause),
    resume: press(resume),
    discard: press(stop),
    choose: (choice: { projectId?: string; phase?: Phase }) => change((timer) => withChoice(timer, choice)),
    namePlace: (placeName: string) =>
      change((timer) => (timer.status === 'idle' ? timer : { ...timer, placeName })),
    open(subject: Partial<Subject>) {
      reportFailure(presetTimer(store, subject).then(() => showTimer()));
    },
    start(projectId: string) {
      const sessionId = store.newId();
      hapticTap();
      reportFailure(
        changeTimer(store, (timer, now) => start(timer, projectId, sessionId, now)).then((timer) =>
          timer.status !== 'idle' && timer.sessionId === sessionId ? locate(sessionId) : undefined,
        ),
      );
    },
    finish() {
      hapticTap();
      reportFailure(
        finishTimer(store).then(async (session) => {
          if (!session) return;
          router.push({ pathname: '/session-form', params: { draft: session.id } });
          if (session.latitude === null) await locate(session.id);
        }),
      );
    },
  };
}

function showTimer() {
  if (router.canDismiss()) router.dismissTo('/timer');
  else router.navigate('/timer');
}
