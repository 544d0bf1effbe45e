import type { Database } from '../tables';
import { runStatements } from './statements';

export const migrateCounts = (db: Database) =>
  runStatements(db, [
    'alter table projects add startCountAt integer',
    'alter table tasks add createdAt integer',
    'alter table sessions add countJumped integer not null default 0',
    `create table drafts (
      userId text not null, id text not null, projectId text not null, goal text not null,
      startedAt integer not null, startCount integer not null, targetWords integer, deadline text,
      dailyGoalWords integer, updatedAt integer not null, deletedAt integer,
      primary key (userId, id))`,
    'drop index sessionLog',
    // Holds all that the session log reads, so that loading it never touches the notes.
    `create index sessionLog on sessions (
      userId, deletedAt, projectId, startAt, id, phase, endAt, pausedSeconds, wordsAdded, placeName, latitude,
      longitude, substr(notes, 1, 100), timing, wordsStart, wordsEnd, countedAt, wordsCut, wordsRevised,
      utcOffset, countJumped)`,
    `update unsavedForms set session = json_set(session, '$.countJumped', json('false')) where session is not null`,
    `delete from settings where key in ('startCountAnswers', 'logSummary')`,
  ]);
