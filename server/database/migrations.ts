import { Migrator, sql, type Kysely, type Migration } from 'kysely';

const OWNER = '"userId" text not null references users (id) on delete cascade';

/** SQL that SQLite and PostgreSQL both accept. Add a migration; never edit one that has been released. */
const STATEMENTS: Record<string, string[]> = {
  '0001-first-format': [
    `create table users (
      id text primary key, email text not null unique, "passwordHash" text not null,
      "createdAt" bigint not null, preferences text not null,
      "lastStamp" bigint not null, "purgedThrough" bigint)`,
    `create table tokens (hash text primary key, ${OWNER}, "createdAt" bigint not null)`,
    'create index "tokensByUser" on tokens ("userId")',
    `create table "resetCodes" (
      ${OWNER} primary key, hash text not null, "expiresAt" bigint not null, tries integer not null)`,
    `create table records (
      ${OWNER}, id text not null, kind text not null, "projectId" text, stamp bigint not null,
      "updatedAt" bigint not null, "deletedAt" bigint, "deletedWithProject" integer not null,
      fields text not null, primary key ("userId", id))`,
    'create unique index "recordsByStamp" on records ("userId", stamp)',
    'create index "recordsByProject" on records ("userId", "projectId")',
    'create index "tombstonesByStamp" on records (stamp, "userId") where "deletedAt" is not null',
    `create table "purgedIds" (${OWNER}, id text not null, primary key ("userId", id))`,
    `create table tickets (
      ${OWNER}, id text not null, number integer not null unique, category text not null,
      body text not null, diagnostics text, "createdAt" bigint not null, "mailedAt" bigint,
      primary key ("userId", id))`,
    'create table "ticketCounter" ("lastNumber" integer not null)',
    'insert into "ticketCounter" values (1000)',
  ],
};

const migrationOf = (statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

export async function migrate<Tables>(db: Kysely<Tables>): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(STATEMENTS).map(([name, statements]) => [name, migrationOf(statements)]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /executed migration .* is missing/.test(error.message)) {
    throw new Error('This database was written by a newer version of the server. Update the server.');
  }
  if (error) throw error;
}
