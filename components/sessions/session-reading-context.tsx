import { createContext, use, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { SessionContext, SessionFormValues } from '@/domain/forms/session-form';
import { readSessionForm, type SessionReading } from '@/domain/forms/session-reading';
import type { Measure } from '@/domain/statistics/measure';
import { useRecentWork } from '@/hooks/records';

interface Read {
  values: SessionFormValues;
  reading: SessionReading;
  context: SessionContext;
  /** The chosen phase's, in the chosen project. */
  measure: Measure;
}

const ReadingContext = createContext<Read | null>(null);

export function useSessionReading() {
  return use(ReadingContext)!;
}

/** Reads the form once for each keystroke, for the few parts that show the result. */
export function SessionReadingProvider({
  context,
  children,
}: {
  context: SessionContext;
  children: ReactNode;
}) {
  const values = useWatch() as SessionFormValues;
  const measure = useRecentWork()(values.projectId).measures[values.phase];
  const reading = readSessionForm(values, context);
  return <ReadingContext value={{ values, reading, context, measure }}>{children}</ReadingContext>;
}
