import { changedFields } from '@/domain/forms/changed-fields';
import type { SessionContext, SessionFormValues, SessionInput } from '@/domain/forms/session-form';
import type { SessionSave } from '@/domain/forms/session-reading';
import type { Project } from '@/domain/records';

import { amendSetting, defineSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';
import { UNSAVED, removeUnsaved } from '../unsaved/unsaved-forms';
import { rememberSubject, TIMER } from '../timer/timer';

export const LAST_TIME_WAY = defineSetting<SessionFormValues['timeBy']>('lastTimeWay', 'minutes');

/** By project and by session: whether words from before the project was created came out of its start count. */
export const START_COUNT_ANSWERS = defineSetting<Record<string, boolean>>('startCountAnswers', {});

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
  { session, entries, startCount, sourceStartCount, startCountAnswers, timeBy }: SessionSave,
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
  if (sourceStartCount !== undefined)
    await update('projects', original.projectId, { startCount: sourceStartCount });
  if (timeBy) {
    await writeSetting(transaction, LAST_TIME_WAY, timeBy);
    await transaction.invalidate(LAST_TIME_WAY);
  }
  if (startCountAnswers) {
    await amendSetting(transaction, START_COUNT_ANSWERS, (answers) => ({ ...answers, ...startCountAnswers }));
    await transaction.invalidate(START_COUNT_ANSWERS);
  }
}

/** Where a deleted session's words go, if not to the next closing count. */
interface WordsKept {
  /** Takes its place. */
  entry?: SessionInput;
  /** Has them back in its start count. */
  project?: Pick<Project, 'id' | 'startCount'>;
}

export function deleteSession(store: Store, id: string, { entry, project }: WordsKept = {}): Promise<void> {
  return changeRecords(store, async ({ put, update, remove, transaction }) => {
    await remove('sessions', [id]);
    if (entry) await put('sessions', [{ ...entry, id: store.newId() }]);
    if (project) await update('projects', project.id, { startCount: project.startCount });
    await removeUnsaved(transaction, { form: 'sessions', id });
    await transaction.invalidate(UNSAVED);
  });
}
