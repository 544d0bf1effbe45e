import { router } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/common/not-found-screen';
import { WithRecord } from '@/components/forms/with-record';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { manualSession, type SessionInput } from '@/domain/forms/session-form';
import { PHASES } from '@/domain/phases';
import { wordsEndLabelOf } from '@/domain/timer/wording';
import { useSetting } from '@/hooks/records';
import { goBack } from '@/hooks/navigation';
import { useUnsavedForms } from '@/hooks/use-unsaved';
import { useLastPhase, useLastSubject } from '@/hooks/use-timer';
import { TIMER } from '@/services/timer/timer';

import { SessionForm } from './session-form';
import { useSessionsSaved } from './use-session-saved';

export type SessionSheetParams = { unsaved?: string; id?: string; projectId?: string; phase?: string };

/** Finds what the session form starts from: a timer's unsaved form, a saved session, or a blank day. */
export function SessionSheet({ unsaved, id, projectId, phase }: SessionSheetParams) {
  if (unsaved !== undefined) return <TimedParts id={unsaved} />;
  if (id === undefined) return <ManualSheet projectId={projectId} phase={phase} />;
  return (
    <WithRecord kind="sessions" id={id}>
      {(session) => <SessionForm origin="saved" session={session} onDone={goBack} />}
    </WithRecord>
  );
}

/** Takes the timer's unsaved parts in order, from this one on, so that each gets its own words. */
function TimedParts({ id }: { id: string }) {
  const calendar = useCalendar();
  const confirmSaved = useSessionsSaved();
  const waiting = useUnsavedForms().flatMap(({ session }) => session ?? []);
  const [parts] = useState(() => {
    const first = waiting.findIndex((session) => session.id === id);
    return first < 0 ? [] : waiting.slice(first);
  });
  const [saved, setSaved] = useState<SessionInput[]>([]);
  const index = parts.findIndex((part) => part.id === id);
  // A fix may arrive late, and saving removes the unsaved form while the form is still on its way out.
  const session = waiting.find((part) => part.id === id) ?? parts[index];
  if (!session) return <NotFoundScreen what="session" />;

  const onDone = (done?: SessionInput) => {
    const soFar = done ? [...saved, done] : saved;
    const next = parts[index + 1];
    if (next) {
      setSaved(soFar);
      router.setParams({ unsaved: next.id });
    } else {
      goBack();
      confirmSaved(soFar);
    }
  };
  const subtitle = parts.length > 1 ? `Part ${index + 1} of ${parts.length}` : 'With the timer';
  return (
    <SessionForm
      key={id}
      origin="timer"
      session={session}
      subtitle={subtitle}
      wordsEndLabel={wordsEndLabelOf(session, calendar)}
      onDone={onDone}
    />
  );
}

function ManualSheet({ projectId, phase }: SessionSheetParams) {
  const store = useStore();
  const calendar = useCalendar();
  const last = useLastSubject();
  const timer = useSetting(TIMER);
  const lastPhaseOf = useLastPhase();
  const confirmSaved = useSessionsSaved();
  const [session] = useState(() => {
    const id = projectId ?? last.projectId ?? '';
    // Back-filling goes on in the phase last saved, which need not be the latest session's.
    const usual = timer.projectId === id ? timer.phase : (lastPhaseOf(id) ?? last.phase);
    return manualSession(store.newId(), id, PHASES.find((name) => name === phase) ?? usual, calendar);
  });
  const onDone = (saved?: SessionInput) => {
    goBack();
    if (saved) confirmSaved([saved]);
  };
  return <SessionForm origin="manual" session={session} subtitle="By hand" onDone={onDone} />;
}
