import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { readPeriod, type Period } from '@/domain/statistics/periods';

/** The period lives in the route, so that it is still there on the way back from a bar's sessions. */
export function usePeriod(opening: () => Period): [Period, (period: Period) => void] {
  const { period, back } = useLocalSearchParams<{ period?: string; back?: string }>();
  // Settled once: the period should not jump about as the filter changes.
  const [unchosen] = useState(opening);
  const chosen = useMemo(() => readPeriod(period, back), [period, back]);
  return [
    chosen ?? unchosen,
    ({ length, stepsBack }) => router.setParams({ period: length, back: stepsBack || undefined }),
  ];
}
