import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/calendar';

/** The time, renewed as each second, or each longer `period`, turns. */
export function useNow(period = SECOND_MS): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    let next: ReturnType<typeof setTimeout>;
    const wait = () => {
      next = setTimeout(
        () => {
          setNow(Date.now());
          wait();
        },
        period - (Date.now() % period),
      );
    };
    wait();
    return () => clearTimeout(next);
  }, [period]);
  return now;
}
