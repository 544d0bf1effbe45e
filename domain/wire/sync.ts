import { z } from 'zod';

import type { Preferences } from '../account/preferences';
import { FACTS } from '../facts';
import { LATEST_DATE } from '../calendar';
import { firstMessage, instant } from '../field-rules';
import { byKind, KINDS, RECORD_FIELDS, RECORD_SCHEMAS, type Kind, type Records } from '../records';
import { TOMBSTONE_DAYS, type Version } from '../versions';
import { bytesOfText, PAGE_ROWS } from './pages';
import { decodeTime, encodeTime, timeCodec } from './times';
import { encodeUser, wirePreferencesSchema, wireUserSchema } from './user';

/** An app and a server sync only if they agree on this, as either would drop the fields that it does not know. */
export const SYNC_FORMAT = 3;

const OUTDATED_APP = 'Update this app to sync. Your changes are kept on this device.';
export const OUTDATED_SERVER =
  'The server must be updated before this app can sync. Your changes are kept on this device.';

export type Changes = { [K in Kind]: Version<K>[] };

export interface Change {
  kind: Kind;
  record: Version;
}

export const groupChanges = (list: readonly Change[]) =>
  byKind((kind) => list.flatMap((change) => (change.kind === kind ? change.record : []))) as Changes;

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

/** A cursor that pulls nothing, for a call that only pushes. */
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

const recordTimes = byKind((kind) => timeCodec(RECORD_FIELDS[kind]));

function encodeVersion(kind: Kind, version: Version) {
  const encoded = recordTimes[kind].encode(version);
  if (!version.factTimes) return encoded;
  const times = Object.entries(version.factTimes).map(([name, time]) => [name, encodeTime(time)]);
  return { ...encoded, factTimes: Object.fromEntries(times) };
}

/** As it is sent, for measuring a page. */
export const bytesOfChange = ({ kind, record }: Change) =>
  bytesOfText(JSON.stringify(encodeVersion(kind, record)));

/** A request or a response, ready for JSON. */
export function encodeSync({ changes, user, ...rest }: SyncRequest | Omit<SyncResponse, 'format'>) {
  return {
    ...cursorTimes.encode(rest),
    format: SYNC_FORMAT,
    changes: byKind((kind) => changes[kind].map((version) => encodeVersion(kind, version))),
    user: user && encodeUser(user),
  };
}

const wireIdSchema = z.guid('The id must be a UUID.');

const factTimesSchema = (kind: Kind) =>
  z
    .partialRecord(
      z.enum(['others', ...FACTS[kind].map(({ name }) => name)]),
      z.preprocess(decodeTime, instant('The time of a fact')),
    )
    .optional();

/** `record` is missing if its fields are invalid, which `problem` then explains. */
export interface PushedRow extends Pick<Version, 'id' | 'updatedAt' | 'deletedAt' | 'factTimes'> {
  record?: Records[Kind];
  problem?: string;
}

/**
 * Only what settles a conflict must be valid, so that one bad row blocks nothing. The rest is checked at once all
 * the same, so that a call which waits for its turn holds nothing but what could be stored.
 */
const pushedRowSchema = (kind: Kind) =>
  z
    .looseObject({
      id: wireIdSchema,
      updatedAt: instant('The time of the change'),
      deletedAt: instant('The time of deletion').nullable(),
      factTimes: factTimesSchema(kind),
    })
    .transform((row): PushedRow => {
      const { id, updatedAt, deletedAt, factTimes } = row;
      const { data, error } = RECORD_SCHEMAS[kind].safeParse(row);
      return { id, updatedAt, deletedAt, factTimes, record: data, problem: error && firstMessage(error) };
    });

const TOO_MANY_ROWS = `A sync can carry at most ${PAGE_ROWS} changes.`;
// Counted before any row is read, so that a huge list is refused quickly.
const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.array(z.any()).max(PAGE_ROWS, TOO_MANY_ROWS).pipe(z.array(item)).default([]);
const pushedRows = (kind: Kind) => pageOf(recordTimes[kind].decoding(pushedRowSchema(kind)));

export const syncRequestSchema = cursorTimes.decoding(
  z.object({
    // First, as only the first fault is reported. It blames no row, so an app of another format keeps its queue.
    format: z.literal(SYNC_FORMAT, {
      error: ({ input }) =>
        typeof input === 'number' && input > SYNC_FORMAT ? OUTDATED_SERVER : OUTDATED_APP,
    }),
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

const pulledRows = (kind: Kind) =>
  z.array(
    recordTimes[kind].decoding(RECORD_SCHEMAS[kind].and(z.object({ factTimes: factTimesSchema(kind) }))),
  );

export const syncResponseSchema = cursorTimes.decoding(
  z.object({
    format: z.literal(SYNC_FORMAT),
    ...cursorFields,
    changes: z.object(byKind(pulledRows)) as z.ZodType<Changes>,
    hasMore: z.boolean(),
    /** The device missed a restore or purged tombstones, so this is the first page of everything. */
    startOver: z.boolean(),
    user: wireUserSchema,
  }),
);
export type SyncResponse = z.output<typeof syncResponseSchema>;

/** A server of format 1 or 2 answers whatever it is asked, and names no format. */
export const olderResponseSchema = z.object({ format: z.never().optional(), hasMore: z.boolean() });

export const DELETED_LONG_AGO = `It was deleted on another device more than ${TOMBSTONE_DAYS} days ago.`;

export const refusalSchema = z.object({ id: z.string(), reason: z.string(), purged: z.boolean().optional() });
export type Refusal = z.output<typeof refusalSchema>;
