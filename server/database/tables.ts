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
  resetCodes: { userId: string; hash: string; expiresAt: number; tries: number; knownDeviceTries: number };
  knownDevices: { userId: string; hash: string };
  /** By address, whether or not it has an account. */
  attempts: { emailHash: string; kind: string; byKnownDevice: 0 | 1; count: number; endsAt: number };
  /** Accounts that the server lost, and whose history a device has brought into this one. */
  formerAccounts: { userId: string; hash: string };
  /** `erased` is 0 until the account's bytes have left the database's files. `wasLost` marks a former account. */
  deletedAccounts: { hash: string; erased: 0 | 1; wasLost: 0 | 1 };
  healthCheck: { filler: string };
  tickets: TicketRow;
}

export type Database = Kysely<Tables>;
