import type { Kysely } from 'kysely';

import type { Kind } from '@/domain/records';
import type { SupportCategory } from '@/domain/support';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  createdAt: number;
  /** `Preferences`, as JSON. */
  preferences: string;
  lastStamp: number;
  purgedThrough: number | null;
}

/** A project, task or session. They share a table so that one index pages through all three. */
export interface RecordRow {
  userId: string;
  id: string;
  kind: Kind;
  projectId: string | null;
  stamp: number;
  updatedAt: number;
  deletedAt: number | null;
  /** 1 when the server deleted it along with its project, so that it comes back with it too. */
  deletedWithProject: 0 | 1;
  /** The record's other fields, as JSON. */
  fields: string;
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

export interface Tables {
  users: UserRow;
  tokens: { hash: string; userId: string; createdAt: number };
  resetCodes: { userId: string; hash: string; expiresAt: number; tries: number };
  records: RecordRow;
  purgedIds: { userId: string; id: string };
  tickets: TicketRow;
  ticketCounter: { lastNumber: number };
}

export type Database = Kysely<Tables>;
