import { createContext, use, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { SessionContext, SessionFormValues } from '@/domain/forms/session-form';
import { readSessionForm, type SessionReading } from '@/domain/forms/session-reading';

const ReadingContext = createContext<{ values: SessionFormValues; reading: SessionReading } | null>(null);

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
  return (
    <ReadingContext value={{ values, reading: readSessionForm(values, context) }}>{children}</ReadingContext>
  );
}
