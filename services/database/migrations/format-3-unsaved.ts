import { sql } from 'kysely';

import { dayOfWallTime, isoOfDay } from '@/domain/calendar';
import { wallTimeOfText } from '@/domain/forms/wall-text';

import type { Database } from '../tables';

export async function renameUnsavedForms(db: Database): Promise<void> {
  await sql`alter table drafts rename to unsavedForms`.execute(db);
  const { rows } = await sql<{ row: number; typed: string; dayEndHour: number | null }>`
    select rowid as row, typed,
      (select value ->> 'dayEndHour' from settings where key = 'profile' and userId = forms.userId) as dayEndHour
    from unsavedForms as forms where form = 'sessions'`.execute(db);
  for (const { row, typed, dayEndHour } of rows) {
    const upgraded = JSON.stringify(timesInFormat3(JSON.parse(typed), dayEndHour ?? 0));
    await sql`update unsavedForms set typed = ${upgraded} where rowid = ${row}`.execute(db);
  }
}

/** Start and End each held a date and a time, and both stood at `unsetAt` while no time was given. */
function timesInFormat3(before: Record<string, string | undefined>, dayEndHour: number): object {
  const { startAt, endAt, unsetAt, lastStart, ...typed } = before;
  const timeIn = (text: string) => (startAt === unsetAt && endAt === unsetAt ? '' : text.slice(11));
  const day = dayOfWallTime(wallTimeOfText(startAt ?? ''), dayEndHour);
  if (startAt !== undefined) typed.start = timeIn(startAt);
  if (endAt !== undefined) typed.end = timeIn(endAt);
  if (typed.timeBy !== 'minutes' && !Number.isNaN(day)) typed.day = isoOfDay(day);
  if (typed.end && endAt!.slice(0, 10) !== startAt?.slice(0, 10)) typed.endDate = endAt!.slice(0, 10);
  return typed;
}
