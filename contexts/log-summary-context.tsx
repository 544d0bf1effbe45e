import { useQuery, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';

import { SECOND_MS } from '@/domain/time-units';
import {
  LOG_SUMMARY,
  storeLogSummary,
  summariseLog,
  summaryHolds,
  type LogSummary,
} from '@/services/database/log-summary';

import { useCalendar } from './calendar-context';
import { useStore } from './store-context';
import { logQuery, openingSetting, projectsQuery } from '@/services/cache/queries';

const LogSummaryContext = createContext<LogSummary | null>(null);

export function useLogSummary(): LogSummary {
  const summary = use(LogSummaryContext);
  if (!summary) throw new Error('useLogSummary needs a LogSummaryProvider above it.');
  return summary;
}

/** Loads the session log, and shows its children from the stored summary meanwhile if that still holds. */
export function LogSummaryProvider({ fallback, children }: { fallback: ReactNode; children: ReactNode }) {
  const store = useStore();
  const cache = useQueryClient();
  const calendar = useCalendar();
  const projects = useSuspenseQuery(projectsQuery(store)).data;
  const { data: log, refetch } = useQuery(logQuery(store));
  const [opening] = useState(() => {
    const stored = openingSetting(store, cache, LOG_SUMMARY);
    return stored && summaryHolds(stored, projects, calendar) ? stored : undefined;
  });
  const current = useMemo(() => log && summariseLog(log, projects, calendar), [log, projects, calendar]);

  const moved = log !== undefined && log.deviceZone !== calendar.timeZone;
  useEffect(() => {
    if (moved) void refetch();
  }, [moved, refetch]);

  useEffect(() => {
    if (!log || !current || moved) return;
    // Later, to stay out of the way of a save. Without it the next start-up is only slower.
    const storing = setTimeout(() => storeLogSummary(store, log, current).catch(() => {}), SECOND_MS);
    return () => clearTimeout(storing);
  }, [store, log, current, moved]);

  const summary = current ?? opening;
  return summary ? <LogSummaryContext value={summary}>{children}</LogSummaryContext> : fallback;
}
