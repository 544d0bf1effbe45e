import type { Kind } from '@/domain/records';
import type { PushedRow, Refusal } from '@/domain/wire/sync';

import type { Ledger, UnstampedRow } from './ledger';
import { judge } from './verdict';

export interface PushResult {
  /** The device is sent the server's copy of each of these. */
  lostIds: string[];
  refused: Refusal[];
}

interface Winner {
  row: UnstampedRow;
  replaced: UnstampedRow | undefined;
}

/** Judges rows of one kind, notes those that lost or were refused in `result`, and returns the rest. */
async function winnersAmong(ledger: Ledger, kind: Kind, pushed: PushedRow[], result: PushResult) {
  if (pushed.length === 0) return [];
  const ids = pushed.map(({ id }) => id);
  const stored = new Map<string, UnstampedRow>((await ledger.find(ids)).map((row) => [row.id, row]));
  const purged = await ledger.purgedAmong(ids);
  const winners = new Map<string, Winner>();
  for (const row of pushed) {
    const { id } = row;
    const verdict = judge(kind, row, winners.get(id)?.row ?? stored.get(id), purged.has(id));
    if (verdict.outcome === 'wins') winners.set(id, { row: verdict.row, replaced: stored.get(id) });
    if (verdict.outcome === 'loses') result.lostIds.push(id);
    if (verdict.outcome === 'refused') result.refused.push({ id, reason: verdict.reason });
  }
  return [...winners.values()];
}

async function writeProjects(ledger: Ledger, winners: Winner[], result: PushResult): Promise<void> {
  for (const { row, replaced } of winners) {
    if (row.deletedAt !== null && (await ledger.hasLiveChildAfter(row.id, row.updatedAt))) {
      result.lostIds.push(row.id);
      continue;
    }
    // The project is stamped before its children, so that no purge takes them while it can still come back.
    await ledger.write([row]);
    if (row.deletedAt !== null) await ledger.deleteChildren(row.id, row.deletedAt);
    else if (replaced && replaced.deletedAt !== null) await ledger.reviveChildren(row.id);
  }
}

async function writeChildren(ledger: Ledger, winners: Winner[], result: PushResult): Promise<void> {
  const rows = winners.map(({ row }) => row);
  const parents = await ledger.find([...new Set(rows.flatMap(({ projectId }) => projectId ?? []))]);
  const live = new Set<string | null>(
    parents.filter(({ kind, deletedAt }) => kind === 'projects' && deletedAt === null).map(({ id }) => id),
  );
  for (const { id, projectId, deletedAt } of rows) {
    if (deletedAt === null && !live.has(projectId)) {
      result.refused.push({ id, reason: 'Its project has been deleted, or has not reached the server.' });
    }
  }
  await ledger.write(rows);
}

/** Applies a push. If anything was refused, the caller must roll the transaction back. */
export async function applyPush(ledger: Ledger, changes: Record<Kind, PushedRow[]>): Promise<PushResult> {
  const result: PushResult = { lostIds: [], refused: [] };
  const winners = (kind: Kind) => winnersAmong(ledger, kind, changes[kind], result);
  await writeProjects(ledger, await winners('projects'), result);
  await writeChildren(ledger, await winners('tasks'), result);
  await writeChildren(ledger, await winners('sessions'), result);
  return result;
}
