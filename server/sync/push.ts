import { FIRST_REAL_VERSION } from '@/domain/imported-versions';
import { CHILD_KINDS, idsOf, type Kind } from '@/domain/records';
import { beforeDeletion } from '@/domain/versions';
import type { PushedRow, ReceivedSync, Refusal } from '@/domain/wire/sync';

import { Rejection } from '../http/errors';
import { queueCascades } from './cascade';
import { forgetPurged } from './purge';
import { resolvePush } from './push-outcome';
import type { RecordStore, UnstampedRow } from './record-store';

interface Push {
  /** The device is sent the server's copy of each of these. */
  lostIds: string[];
  refused: Refusal[];
  store: RecordStore;
  request: ReceivedSync;
  /** The newest stamp that this push did not give. */
  stampBefore: number;
}

const isLive = (row?: Pick<UnstampedRow, 'deletedAt'>) => row?.deletedAt === null;

async function projectsOf(store: RecordStore, children: PushedRow[], stored: UnstampedRow[]) {
  const named = [...children.flatMap(({ record }) => record ?? []), ...stored];
  const ids = named.flatMap((child) => ('projectId' in child ? (child.projectId ?? []) : []));
  const parents = await store.find([...new Set(ids)]);
  return new Map(
    parents.filter(({ kind }) => kind === 'projects').map(({ id, deletedAt }) => [id, deletedAt]),
  );
}

/** Writes the rows that win, and notes the others. */
async function applyRows({ store, request, lostIds, refused }: Push, kind: Kind, pushed: PushedRow[]) {
  if (pushed.length === 0) return;
  const found = await store.find(idsOf(pushed));
  const stored = new Map(found.map((row) => [row.id, row]));
  const purged = await store.purgedAmong(idsOf(pushed).filter((id) => !stored.has(id)));
  const projects = await projectsOf(store, pushed, found);
  const withProject = new Set(kind === 'projects' ? [] : request.deletedWithProject);

  const winners = new Map<string, UnstampedRow>();
  for (const row of pushed) {
    const { id } = row;
    const resolved = resolvePush(kind, row, {
      stored: winners.get(id) ?? stored.get(id),
      purged: purged.get(id),
      withProject: withProject.has(id) && !isLive(row),
      projects,
      storage: store.storage,
    });
    if (resolved.outcome === 'wins') winners.set(id, resolved.row);
    else if (resolved.outcome === 'loses') lostIds.push(id);
    else refused.push({ id, reason: resolved.reason, purged: resolved.purged });
  }

  const rows = [...winners.values()];
  await store.write(rows);
  await forgetPurged(store, idsOf(rows.filter(({ id }) => purged.has(id))));
  if (kind === 'projects')
    await queueCascades(store, idsOf(rows.filter((row) => isLive(row) !== isLive(stored.get(row.id)))));
}

/** Goes by the order in which the server took things, which no device's clock can bend. */
async function holdsUnseenWork({ store, request, stampBefore }: Push, projectId: string): Promise<boolean> {
  const seenThrough = request.deletedWithUnseenWork.includes(projectId) ? null : request.lastPulledAt;
  const unseen = store
    .liveChildrenOf(projectId)
    .where('stamp', '>', seenThrough ?? 0)
    .where('stamp', '<=', stampBefore)
    .where('updatedAt', '>=', FIRST_REAL_VERSION);
  return (await unseen.select('id').limit(1).execute()).length > 0;
}

/** What is left of a deletion that has lost: the edits that came with it, unless the project is deleted anyway. */
async function withoutDeletion(
  { store, lostIds }: Push,
  { id, record, factTimes }: PushedRow,
): Promise<PushedRow[]> {
  const edited = record && beforeDeletion('projects', { ...record, factTimes });
  const [stored] = await store.find([id]);
  if (edited && isLive(stored))
    return [{ id, updatedAt: edited.updatedAt, deletedAt: null, factTimes, record: edited }];
  lostIds.push(id);
  return [];
}

/** Returns the ids of the rows that lost. Throws if any was refused, which rolls the transaction back. */
export async function applyPush(store: RecordStore, request: ReceivedSync): Promise<string[]> {
  const push: Push = { store, request, stampBefore: store.user.lastStamp, lostIds: [], refused: [] };
  const { projects } = request.changes;
  await applyRows(push, 'projects', projects.filter(isLive));
  for (const kind of CHILD_KINDS) await applyRows(push, kind, request.changes[kind]);

  // Last, so that a deletion neither takes nor yields to what this very push has moved or changed.
  const last = [];
  for (const deletion of projects.filter((row) => !isLive(row))) {
    if (await holdsUnseenWork(push, deletion.id)) last.push(...(await withoutDeletion(push, deletion)));
    else last.push(deletion);
  }
  await applyRows(push, 'projects', last);
  const { refused, lostIds } = push;
  if (refused.length === 0) return lostIds;
  throw new Rejection(422, 'Some changes were refused, so none was saved.', { refused });
}
