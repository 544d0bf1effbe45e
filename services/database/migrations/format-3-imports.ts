import type { Database } from '../tables';
import { runStatements } from './statements';

/** Format 2 knew the last import's records by their time of change, which it gave to some older ones too. */
const listLastImport = (kind: string) => `
  insert into importedRecords (userId, writtenAt, kind, id, uneditedThrough)
  select record.userId, record.updatedAt, '${kind}', record.id, record.updatedAt
  from ${kind} as record join settings on settings.userId = record.userId and key = 'lastImport'
  where record.updatedAt = json_extract(value, '$.writtenAt')
    and (not instr(value, record.id) or instr(value, record.id || '","startCountBefore":null'))`;

export const migrateImports = (db: Database) =>
  runStatements(db, [
    `create table importedRecords (
      userId text not null, writtenAt integer not null, kind text not null, id text not null,
      uneditedThrough integer not null)`,
    `create table purgedIds (
      userId text not null, id text not null, version integer not null, primary key (userId, id)) without rowid`,
    ...['projects', 'tasks', 'sessions'].map(listLastImport),
  ]);
