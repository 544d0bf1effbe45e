import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/calendar';

/** The time, renewed as each second turns. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    let next: ReturnType<typeof setTimeout>;
    const tick = () => {
      setNow(Date.now());
      next = setTimeout(tick, SECOND_MS - (Date.now() % SECOND_MS));
    };
    tick();
    return () => clearTimeout(next);
  }, []);
  return now;
}
