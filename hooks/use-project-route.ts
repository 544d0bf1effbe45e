import { router, useLocalSearchParams } from 'expo-router';

import { dayOfIso, type DayRange } from '@/domain/calendar';
import type { PhaseFilter } from '@/domain/phases';

export function phaseParam(filter: PhaseFilter): string | undefined {
  return filter === 'all' ? undefined : filter;
}

/** The days that the Sessions tab is narrowed to, given as `from` and `to`. */
export function useDayRange(): [DayRange | undefined, () => void] {
  const { from = '', to = '' } = useLocalSearchParams<{ from?: string; to?: string }>();
  const range = { first: dayOfIso(from), last: dayOfIso(to) };
  const valid = Number.isInteger(range.first) && Number.isInteger(range.last);
  return [valid ? range : undefined, () => router.setParams({ from: undefined, to: undefined })];
}
