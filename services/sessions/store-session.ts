import { changedFields } from '@/domain/forms/changed-fields';
import type { SessionContext, SessionFormValues, SessionInput } from '@/domain/forms/session-form';
import type { SessionSave } from '@/domain/forms/session-reading';

import { defineSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';
import { UNSAVED, removeUnsaved } from '../unsaved/unsaved-forms';
import { rememberSubject, TIMER } from '../timer/timer';

export const LAST_TIME_WAY = defineSetting<SessionFormValues['timeBy']>('lastTimeWay', 'minutes');

/** Fields that state one fact together. Mixing two devices' halves of it would make a third. */
const FACTS: (keyof SessionInput)[][] = [
  ['timing', 'startAt', 'endAt', 'pausedSeconds', 'countedAt'],
  ['wordsStart', 'wordsEnd', 'wordsAdded', 'wordsCut'],
  ['latitude', 'longitude'],
];

function changesTo(original: SessionInput, session: SessionInput): Partial<SessionInput> {
  const changes = changedFields(original, session);
  const together = FACTS.filter((fields) => fields.some((field) => field in changes)).flat();
  return { ...changes, ...Object.fromEntries(together.map((field) => [field, session[field]])) };
}

/** Stores what the session form read. The next session starts like a new one did. */
export async function storeSession(
  { put, update, transaction }: RecordWriter,
  { origin, original }: Pick<SessionContext, 'origin' | 'original'>,
  { session, entries, startCount, timeBy }: SessionSave,
): Promise<void> {
  if (origin === 'saved') {
    await update('sessions', session.id, changesTo(original, session));
  } else {
    await put('sessions', [session]);
    await rememberSubject(transaction, session);
    await transaction.invalidate(TIMER);
  }
  await put(
    'sessions',
    entries.map((entry) => ({ ...entry, id: transaction.newId() })),
  );
  if (startCount !== undefined) await update('projects', session.projectId, { startCount });
  if (timeBy) {
    await writeSetting(transaction, LAST_TIME_WAY, timeBy);
    await transaction.invalidate(LAST_TIME_WAY);
  }
}

/** `entry` takes the session's place, so that its words do not go to the next closing count. */
export function deleteSession(store: Store, id: string, entry?: SessionInput): Promise<void> {
  return changeRecords(store, async ({ put, remove, transaction }) => {
    await remove('sessions', [id]);
    if (entry) await put('sessions', [{ ...entry, id: store.newId() }]);
    await removeUnsaved(transaction, { form: 'sessions', id });
    await transaction.invalidate(UNSAVED);
  });
}
