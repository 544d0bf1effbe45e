import { useSyncExternalStore } from 'react';

import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { onEachTurn } from './use-now';
import { SECOND_MS } from '@/domain/time-units';
import { mayBeForgotten } from '@/domain/timer/corrections';
import type { ActiveTimer, TimerState } from '@/domain/timer/state';
import { showElapsed } from '@/services/timer/shown-time';

const eachSecond = (listener: () => void) => onEachTurn(SECOND_MS, listener);
const never = () => () => {};

/** Looks each second while `watching`, and renders again only when the answer changes. */
export function useEachSecond<T extends number | boolean>(read: (now: number) => T, watching: boolean): T {
  const store = useStore();
  return useSyncExternalStore(watching ? eachSecond : never, () => read(store.now()));
}

export function useElapsedSeconds(timer: ActiveTimer, inView = true): number {
  const store = useStore();
  return useEachSecond(() => showElapsed(store, timer), inView && timer.status === 'running');
}

export function useMayBeForgotten(timer: TimerState): boolean {
  const { dayEndHour } = useCalendar();
  return useEachSecond(
    (now) => timer.status !== 'idle' && mayBeForgotten(timer, now, dayEndHour),
    timer.status !== 'idle',
  );
}
