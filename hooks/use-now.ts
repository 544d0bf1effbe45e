import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time-units';

/** Calls `listener` as each `period` turns, and on leaving or returning to the app. Gives a way to stop. */
export function onEachTurn(period: number, listener: () => void): () => void {
  let next: ReturnType<typeof setTimeout>;
  const wait = () => (next = setTimeout(turn, period - (Date.now() % period)));
  const turn = () => {
    clearTimeout(next);
    wait();
    listener();
  };
  wait();
  const foreground = AppState.addEventListener('change', turn);
  return () => {
    clearTimeout(next);
    foreground.remove();
  };
}

/** The time, renewed as each second, or each longer `period`, turns, and on returning to the app. */
export function useNow(period = SECOND_MS): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => onEachTurn(period, () => setNow(Date.now())), [period]);
  return now;
}
