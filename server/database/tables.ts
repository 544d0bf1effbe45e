import type { Kysely } from 'kysely';

import type { SupportCategory } from '@/domain/support';

import type { SyncTables, UserSyncColumns } from './sync-tables';

export interface UserRow extends UserSyncColumns {
  id: string;
  email: string;
  passwordHash: string;
  createdAt: number;
  /** `Preferences`, as JSON. */
  preferences: string;
}

export interface TicketRow {
  userId: string;
  id: string;
  number: number;
  category: SupportCategory;
  body: string;
  diagnostics: string | null;
  createdAt: number;
  mailedAt: number | null;
}

export interface Tables extends SyncTables {
  users: UserRow;
  tokens: { hash: string; userId: string; createdAt: number };
  resetCodes: { userId: string; hash: string; expiresAt: number; tries: number };
  tickets: TicketRow;
  ticketCounter: { lastNumber: number };
}

export type Database = Kysely<Tables>;
