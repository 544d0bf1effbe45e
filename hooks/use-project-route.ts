import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { dayOfIso, type DayRange } from '@/domain/calendar';
import { readPhaseFilter, type PhaseFilter } from '@/domain/phases';

/** The phase filter lives in the route, so that it survives a reload and travels with a link. */
export function usePhaseFilter(): [PhaseFilter, (filter: PhaseFilter) => void] {
  const routed = readPhaseFilter(useLocalSearchParams<{ phase?: string }>().phase);
  const [filter, setFilter] = useState(routed);
  const [lastRouted, setLastRouted] = useState(routed);
  if (routed !== lastRouted) {
    setLastRouted(routed);
    setFilter(routed);
  }
  // A change of route renders every navigator again, so it waits until the new phase has been painted.
  useEffect(() => {
    if (filter === routed) return;
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => router.setParams({ phase: phaseParam(filter) }));
    });
    return () => cancelAnimationFrame(frame);
  }, [filter, routed]);
  return [filter, setFilter];
}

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
