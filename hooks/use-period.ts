import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useCalendar } from '@/contexts/calendar-context';
import { useKeptState } from '@/contexts/kept-state';
import {
  hasSessionsIn,
  openingPeriod,
  periodParams,
  readPeriod,
  type Period,
} from '@/domain/statistics/periods';
import type { DayTotals } from '@/domain/statistics/totals';

/** The period lives in the route, so that it survives a reload and travels with a link. */
export function usePeriod(days: readonly DayTotals[]): [Period, (period: Period) => void] {
  const calendar = useCalendar();
  const { period, back } = useLocalSearchParams<{ period?: string; back?: string }>();
  const routed = useMemo(() => readPeriod(period, back), [period, back]);
  // Settled once: the period should not jump about as the filter changes.
  const [unrouted, keep] = useKeptState('period', () => openingPeriod(days, calendar));
  // The route may still hold a period that was chosen for another project.
  const [passedOver, passOver] = useState(() =>
    routed && !hasSessionsIn(routed, days, calendar) ? routed : undefined,
  );
  const choose = (chosen: Period) => {
    keep(chosen);
    passOver(undefined);
    router.setParams(periodParams(chosen));
  };
  return [routed && routed !== passedOver ? routed : unrouted, choose];
}
