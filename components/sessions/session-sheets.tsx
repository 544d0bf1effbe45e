import { useState } from 'react';

import { NotFoundScreen } from '@/components/common/not-found-screen';
import { WithRecord } from '@/components/forms/with-record';
import { useStore } from '@/contexts/store-context';
import type { SessionInput } from '@/domain/forms/session-form';
import { lastHalfHour } from '@/domain/forms/session-times';
import { PHASES } from '@/domain/phases';
import { blankSession } from '@/domain/sessions/blank-session';
import { deviceTimeZone } from '@/domain/time-zones';
import { useDraft } from '@/hooks/use-drafts';
import { useLastSubject } from '@/hooks/use-timer';

import { SessionForm } from './session-form';

export type SessionSheetParams = { draft?: string; id?: string; projectId?: string; phase?: string };

/** Finds what the session form starts from: a timer's draft, a saved session, or the last half hour. */
export function SessionSheet({ draft, id, projectId, phase }: SessionSheetParams) {
  if (draft !== undefined) return <DraftSheet id={draft} />;
  if (id === undefined) return <ManualSheet projectId={projectId} phase={phase} />;
  return (
    <WithRecord kind="sessions" id={id}>
      {(session) => <SessionForm origin="saved" session={session} />}
    </WithRecord>
  );
}

function DraftSheet({ id }: { id: string }) {
  const stored = useDraft({ form: 'sessions', id });
  // Saving removes the draft while the form is still on its way out.
  const [first] = useState(stored);
  const draft = stored ?? first;
  return draft?.session ? (
    <SessionForm origin="timer" session={draft.session} typed={draft.typed} />
  ) : (
    <NotFoundScreen what="session" />
  );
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
  return <SessionForm origin="manual" session={session} />;
}
