import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time-units';

/** The time, renewed as each second, or each longer `period`, turns, and on returning to the app. */
export function useNow(period = SECOND_MS): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    let next: ReturnType<typeof setTimeout>;
    const wait = () => (next = setTimeout(renew, period - (Date.now() % period)));
    const renew = () => {
      clearTimeout(next);
      setNow(Date.now());
      wait();
    };
    wait();
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(next);
      foreground.remove();
    };
  }, [period]);
  return now;
}
