import type { Database } from '../tables';
import { runStatements } from './statements';

export const toFormat1 = (db: Database) =>
  runStatements(db, [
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
  ]);
