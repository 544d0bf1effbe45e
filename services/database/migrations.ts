import { sql } from 'kysely';

import type { Database } from './tables';

/** Migration N turns format N − 1 into format N. Released ones never change; add to the end. */
const MIGRATIONS: string[][] = [
  [
    `create table projects (
      userId text not null, id text not null, title text not null, targetWords integer,
      startCount integer not null, dailyGoalWords integer, deadline text, status text not null,
      createdAt integer not null, updatedAt integer not null, deletedAt integer,
      primary key (userId, id))`,
    `create table tasks (
      userId text not null, id text not null, projectId text not null, title text not null,
      phase text not null, dueDate text not null, targetWords integer, targetMinutes integer,
      done integer not null, doneAt integer, updatedAt integer not null, deletedAt integer,
      primary key (userId, id))`,
    `create index tasksByCompletion on tasks (userId, doneAt) where deletedAt is null`,
    `create table sessions (
      userId text not null, id text not null, projectId text not null, taskId text, phase text not null,
      startAt integer not null, endAt integer not null, pausedSeconds integer not null,
      wordsStart integer, wordsEnd integer, wordsAdded integer not null,
      latitude real, longitude real, placeName text, timeZone text, source text not null,
      updatedAt integer not null, deletedAt integer, notes text not null,
      primary key (userId, id))`,
    // Holds all that the session log reads, so that loading it never touches the notes.
    `create index sessionLog on sessions (
      userId, deletedAt, projectId, startAt, id, phase, endAt, pausedSeconds, wordsAdded,
      placeName, latitude, longitude, substr(notes, 1, 100))`,
    `create table pendingChanges (
      userId text not null, kind text not null, id text not null, failure text, serverCopy text,
      primary key (userId, kind, id))`,
    `create table unconfirmedRecords (
      userId text not null, kind text not null, id text not null,
      primary key (userId, kind, id))`,
    `create table settings (
      userId text not null, key text not null, value text not null,
      primary key (userId, key))`,
  ],
];

export async function migrate(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const format = rows[0]?.user_version ?? 0;
  if (format > MIGRATIONS.length) {
    throw new Error('Your data was saved by a newer version of this app. Update the app to open it.');
  }
  if (format === MIGRATIONS.length) return;
  await db.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(format).flat()) await sql.raw(statement).execute(transaction);
    await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}
