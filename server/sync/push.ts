import type { Kind } from '@/domain/records';
import type { PushedRow, Refusal } from '@/domain/wire/sync';

import { resolvePush } from './push-outcome';
import type { RecordStore, UnstampedRow } from './record-store';

export interface PushResult {
  /** The device is sent the server's copy of each of these. */
  lostIds: string[];
  refused: Refusal[];
}

interface Winner {
  row: UnstampedRow;
  replaced: UnstampedRow | undefined;
}

/** Resolves rows of one kind, notes those that lost or were refused in `result`, and returns the rest. */
async function winnersAmong(store: RecordStore, kind: Kind, pushed: PushedRow[], result: PushResult) {
  if (pushed.length === 0) return [];
  const ids = pushed.map(({ id }) => id);
  const stored = new Map<string, UnstampedRow>((await store.find(ids)).map((row) => [row.id, row]));
  const purged = await store.purgedAmong(ids);
  const winners = new Map<string, Winner>();
  for (const row of pushed) {
    const { id } = row;
    const resolved = resolvePush(kind, row, winners.get(id)?.row ?? stored.get(id), purged.has(id));
    if (resolved.outcome === 'wins') winners.set(id, { row: resolved.row, replaced: stored.get(id) });
    if (resolved.outcome === 'loses') result.lostIds.push(id);
    if (resolved.outcome === 'refused') result.refused.push({ id, reason: resolved.reason });
  }
  return [...winners.values()];
}

async function writeProjects(store: RecordStore, winners: Winner[], result: PushResult): Promise<void> {
  for (const { row, replaced } of winners) {
    if (row.deletedAt !== null && (await store.hasLiveChildAfter(row.id, row.updatedAt))) {
      result.lostIds.push(row.id);
      continue;
    }
    // The project is stamped before its children, so that no purge takes them while it can still come back.
    await store.write([row]);
    if (row.deletedAt !== null) await store.deleteChildren(row.id, row.deletedAt);
    else if (replaced && replaced.deletedAt !== null) await store.reviveChildren(row.id);
  }
}

async function writeChildren(store: RecordStore, winners: Winner[], result: PushResult): Promise<void> {
  const rows = winners.map(({ row }) => row);
  const parents = await store.find([...new Set(rows.flatMap(({ projectId }) => projectId ?? []))]);
  const live = new Set<string | null>(
    parents.filter(({ kind, deletedAt }) => kind === 'projects' && deletedAt === null).map(({ id }) => id),
  );
  for (const { id, projectId, deletedAt } of rows) {
    if (deletedAt === null && !live.has(projectId)) {
      result.refused.push({ id, reason: 'Its project has been deleted, or has not reached the server.' });
    }
  }
  await store.write(rows);
}

/** Applies a push. If anything was refused, the caller must roll the transaction back. */
export async function applyPush(store: RecordStore, changes: Record<Kind, PushedRow[]>): Promise<PushResult> {
  const result: PushResult = { lostIds: [], refused: [] };
  const winners = (kind: Kind) => winnersAmong(store, kind, changes[kind], result);
  await writeProjects(store, await winners('projects'), result);
  await writeChildren(store, await winners('tasks'), result);
  await writeChildren(store, await winners('sessions'), result);
  return result;
}
