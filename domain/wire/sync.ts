import { z } from 'zod';

import type { Preferences } from '../account/preferences';
import { instant, LATEST_DATE } from '../field-rules';
import { KINDS, RECORD_FIELDS, RECORD_SCHEMAS, type Kind, type Records } from '../records';
import { bytesOfText, PAGE_ROWS } from './pages';
import { timeCodec } from './times';
import { encodeUser, wirePreferencesSchema, wireUserSchema } from './user';

export type Changes = { [K in Kind]: Records[K][] };

export interface Change {
  kind: Kind;
  record: Records[Kind];
}

export function groupChanges(list: readonly Change[]): Changes {
  const changes: Record<Kind, Records[Kind][]> = { projects: [], drafts: [], tasks: [], sessions: [] };
  for (const { kind, record } of list) changes[kind].push(record);
  return changes as Changes;
}

/** Parents first. */
export function listChanges(changes: Partial<Changes>): Change[] {
  return KINDS.flatMap((kind) => (changes[kind] ?? []).map((record) => ({ kind, record })));
}

export interface Cursor {
  lastPulledAt: number | null;
  purgedThrough: number | null;
  /** Names the state of the account that the device last heard of, so that a restore is noticed. */
  checkpoint?: string;
}

/** A cursor that pulls nothing, for a call that only pushes or only wants the user. */
export const AFTER_EVERYTHING: Cursor = { lastPulledAt: Date.parse(LATEST_DATE), purgedThrough: null };

export interface SyncRequest extends Cursor {
  changes: Changes;
  /** The tombstones among `changes` that only went with their project, and are live if it is. */
  deletedWithProject?: string[];
  /** The projects among `changes` in which work has reached this device since it deleted them. */
  deletedWithUnseenWork?: string[];
  user?: Preferences;
}

const cursorFields = {
  lastPulledAt: instant('lastPulledAt').nullable(),
  purgedThrough: instant('purgedThrough').nullable().default(null),
  checkpoint: z.guid('The checkpoint must be a UUID.').optional(),
};

const cursorTimes = timeCodec(cursorFields);

const byKind = <T>(make: (kind: Kind) => T) => ({
  projects: make('projects'),
  drafts: make('drafts'),
  tasks: make('tasks'),
  sessions: make('sessions'),
});
const recordTimes = byKind((kind) => timeCodec(RECORD_FIELDS[kind]));

/** As it is sent, for measuring a page. */
export const bytesOfChange = ({ kind, record }: Change) =>
  bytesOfText(JSON.stringify(recordTimes[kind].encode(record)));

/** A request or a response, ready for JSON. */
export function encodeSync({ changes, user, ...rest }: SyncRequest | SyncResponse) {
  return {
    ...cursorTimes.encode(rest),
    changes: byKind((kind) => changes[kind].map(recordTimes[kind].encode)),
    user: user && encodeUser(user),
  };
}

export const wireIdSchema = z.guid('The id must be a UUID.');

/** Only what settles a conflict. The other fields are checked row by row, so that one bad row blocks nothing. */
const pushedRowSchema = z.looseObject({
  id: wireIdSchema,
  updatedAt: instant('The time of the change'),
  deletedAt: instant('The time of deletion').nullable(),
});
export type PushedRow = z.output<typeof pushedRowSchema>;

const TOO_MANY_ROWS = `A sync can carry at most ${PAGE_ROWS} changes.`;
// Counted before any row is read, so that a huge list is refused quickly.
const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.array(z.any()).max(PAGE_ROWS, TOO_MANY_ROWS).pipe(z.array(item)).default([]);
const pushedRows = (kind: Kind) => pageOf(recordTimes[kind].decoding(pushedRowSchema));

export const syncRequestSchema = cursorTimes.decoding(
  z.object({
    ...cursorFields,
    changes: z
      .object(byKind(pushedRows))
      .refine(
        (changes) => KINDS.reduce((sum, kind) => sum + changes[kind].length, 0) <= PAGE_ROWS,
        TOO_MANY_ROWS,
      ),
    deletedWithProject: pageOf(wireIdSchema),
    deletedWithUnseenWork: pageOf(wireIdSchema),
    user: wirePreferencesSchema.optional(),
  }),
);
export type ReceivedSync = z.output<typeof syncRequestSchema>;

const pulledRows = <K extends Kind>(kind: K) => z.array(recordTimes[kind].decoding(RECORD_SCHEMAS[kind]));

export const syncResponseSchema = cursorTimes.decoding(
  z.object({
    ...cursorFields,
    changes: z.object({
      projects: pulledRows('projects'),
      drafts: pulledRows('drafts'),
      tasks: pulledRows('tasks'),
      sessions: pulledRows('sessions'),
    }),
    hasMore: z.boolean(),
    /** The device missed a restore or purged tombstones, so this is the first page of everything. */
    startOver: z.boolean(),
    user: wireUserSchema,
  }),
);
export type SyncResponse = z.output<typeof syncResponseSchema>;

export const refusalSchema = z.object({ id: z.string(), reason: z.string(), purged: z.boolean().optional() });
export type Refusal = z.output<typeof refusalSchema>;
