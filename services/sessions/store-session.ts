import { changesByFact } from '@/domain/facts';
import type { SessionContext, SessionFormValues } from '@/domain/forms/session-form';
import type { SessionSave } from '@/domain/forms/session-reading';
import type { SideEffects } from '@/domain/sessions/marks';
import { storable } from '@/domain/sessions/storable-change';

import { defineSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';
import { UNSAVED, removeUnsaved } from '../unsaved/unsaved-forms';
import { rememberSubject, TIMER } from '../timer/timer';

export const LAST_TIME_WAY = defineSetting<SessionFormValues['timeBy']>('lastTimeWay', 'minutes');

async function storeSideEffects({ put, amend, transaction }: RecordWriter, { marked, entry }: SideEffects) {
  for (const { id, wordsStart, wordsEnd, wordsAdded, countJumped } of marked)
    await amend('sessions', id, storable({ wordsStart, wordsEnd, wordsAdded, countJumped }));
  if (entry) await put('sessions', [storable({ ...entry, id: transaction.newId() })]);
}

/** Stores what the session form read. The next session starts like a new one did. */
export async function storeSession(
  writer: RecordWriter,
  { origin, original }: Pick<SessionContext, 'origin' | 'original'>,
  { session, start, draft, timeBy, ...effects }: SessionSave,
): Promise<void> {
  const { put, update, transaction } = writer;
  if (origin === 'saved') {
    await update('sessions', session.id, changesByFact('sessions', original, storable(session)));
  } else {
    await put('sessions', [session]);
    await rememberSubject(transaction, session);
    await transaction.invalidate(TIMER);
  }
  await storeSideEffects(writer, effects);
  if (start) await update('projects', session.projectId, start);
  if (draft) await put('drafts', [draft]);
  if (timeBy) {
    await writeSetting(transaction, LAST_TIME_WAY, timeBy);
    await transaction.invalidate(LAST_TIME_WAY);
  }
}

export function deleteSession(store: Store, id: string, effects: SideEffects): Promise<void> {
  return changeRecords(store, async (writer) => {
    const { remove, transaction } = writer;
    await remove('sessions', [id]);
    await storeSideEffects(writer, effects);
    await removeUnsaved(transaction, { form: 'sessions', id });
    await transaction.invalidate(UNSAVED);
  });
}
