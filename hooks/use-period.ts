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

/** Some days, or the number of a draft. */
export type PeriodChoice = Period | number;

/** The period lives in the route, so that it survives a reload and travels with a link. */
export function usePeriod(
  days: readonly DayTotals[],
  draftCount: number,
): [PeriodChoice, (choice: PeriodChoice) => void] {
  const calendar = useCalendar();
  const { period, back } = useLocalSearchParams<{ period?: string; back?: string }>();
  const routed = useMemo(
    () => Number(/^draft(\d+)$/.exec(period ?? '')?.[1]) || readPeriod(period, back),
    [period, back],
  );
  // Settled once: the period should not jump about as the filter changes.
  const [opening] = useState(() => openingPeriod(days, calendar));
  const [unrouted, keep] = useKeptState<PeriodChoice>('period', () => opening);
  // The route may still hold a period that was chosen for another project.
  const [passedOver, passOver] = useState(() =>
    typeof routed === 'object' && !hasSessionsIn(routed, days, calendar) ? routed : undefined,
  );
  const choose = (chosen: PeriodChoice) => {
    keep(chosen);
    passOver(undefined);
    router.setParams(
      typeof chosen === 'number' ? { period: `draft${chosen}`, back: undefined } : periodParams(chosen),
    );
  };
  const choice = routed && routed !== passedOver ? routed : unrouted;
  return [typeof choice === 'number' && choice > draftCount ? opening : choice, choose];
}
