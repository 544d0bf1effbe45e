import { useState } from 'react';

import { DeadEnd } from '@/components/common/dead-end';
import { LoadingCards } from '@/components/common/loading-cards';
import { useStore } from '@/contexts/store-context';
import { deviceTimeZone } from '@/domain/calendar';
import type { SessionInput } from '@/domain/forms/session-form';
import { lastHalfHour } from '@/domain/forms/session-times';
import { PHASES } from '@/domain/phases';
import { blankSession } from '@/domain/timer';
import { useRecord, useSetting } from '@/hooks/records';
import { useLastSubject } from '@/hooks/use-timer';
import { DRAFTS } from '@/services/timer';

import { SessionForm } from './session-form';

export type SessionSheetParams = { draft?: string; id?: string; projectId?: string; phase?: string };

/** Finds what the session form starts from: a timer's draft, a saved session, or the last half hour. */
export function SessionSheet({ draft, id, projectId, phase }: SessionSheetParams) {
  if (draft !== undefined) return <DraftSheet id={draft} />;
  if (id !== undefined) return <SavedSheet id={id} />;
  return <ManualSheet projectId={projectId} phase={phase} />;
}

/** Keeps the last value that was there, so that a save or a deletion elsewhere cannot pull the form away. */
function useLastKnown<T>(value: T | null | undefined): T | undefined {
  const [known, setKnown] = useState(value ?? undefined);
  if (value && value !== known) setKnown(value);
  return value ?? known;
}

function DraftSheet({ id }: { id: string }) {
  const draft = useLastKnown(useSetting(DRAFTS).find(({ session }) => session.id === id));
  return draft ? <SessionForm origin="timed" {...draft} /> : <DeadEnd what="session" />;
}

function SavedSheet({ id }: { id: string }) {
  const stored = useRecord('sessions', id);
  const [session, setSession] = useState(stored);
  if (session === undefined && stored !== undefined) setSession(stored);
  if (session === undefined) return <LoadingCards />;
  return session ? <SessionForm origin="saved" session={session} /> : <DeadEnd what="session" />;
}

function ManualSheet({ projectId, phase }: SessionSheetParams) {
  const store = useStore();
  const last = useLastSubject();
  const [session] = useState((): SessionInput => {
    const chosenPhase = PHASES.find((name) => name === phase) ?? last.phase;
    return {
      ...blankSession(store.newId(), projectId ?? last.projectId ?? '', chosenPhase, deviceTimeZone()),
      ...lastHalfHour(store.now()),
      source: 'manual',
    };
  });
  return <SessionForm origin="by hand" session={session} />;
}
