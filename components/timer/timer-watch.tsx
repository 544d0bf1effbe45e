import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { Announcement } from '@/components/common/announcement';
import { useStore } from '@/contexts/store-context';
import { onEachTurn } from '@/hooks/use-now';
import { SECOND_MS } from '@/domain/time-units';
import { elapsedSeconds, type ActiveTimer } from '@/domain/timer/state';
import { reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { useTask } from '@/hooks/use-task';
import { useEachSecond } from '@/hooks/use-timer-clock';
import { hapticSuccess } from '@/services/haptics';
import { changeActiveTimer, TIMER } from '@/services/timer/timer';
import { watchClock } from '@/services/timer/watch';

const KEEP_AWAKE_TAG = 'timer';

// The timer is right without a lock that a battery saver refuses, or a reading that could not be stored.
const ignore = () => {};

/** What a timer needs on whichever screen is showing. */
export function TimerWatch() {
  const timer = useSetting(TIMER);
  return timer.status === 'running' && <RunningWatch timer={timer} />;
}

function RunningWatch({ timer }: { timer: ActiveTimer }) {
  useKeepAwake();
  useClockWatch(timer);
  return useTargetCue(timer) && <Announcement message="Target minutes reached" />;
}

function useKeepAwake() {
  useEffect(() => {
    const hold = () => void activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignore);
    hold();
    // A browser lets go of the lock whenever its tab is hidden.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      foreground.remove();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignore);
    };
  }, []);
}

function useClockWatch(timer: ActiveTimer) {
  const store = useStore();
  useEffect(() => {
    const look = watchClock(store, timer);
    return onEachTurn(SECOND_MS, () => look(AppState.currentState === 'active').catch(ignore));
  }, [store, timer]);
}

/** One cue for each task, also across a restart. True while it is being given. */
function useTargetCue(timer: ActiveTimer): boolean {
  const store = useStore();
  const minutes = useTask(timer.taskId)?.targetMinutes;
  const waiting = Boolean(minutes) && timer.cuedTaskId !== timer.taskId;
  const due = useEachSecond((now) => waiting && elapsedSeconds(timer, now) >= minutes! * 60, waiting);
  useEffect(() => {
    if (!due) return;
    hapticSuccess();
    reportFailure(changeActiveTimer(store, (current) => ({ ...current, cuedTaskId: current.taskId })));
  }, [due, store]);
  return due;
}
