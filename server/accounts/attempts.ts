import { RESET_CODE_MINUTES } from '@/domain/account/credentials';
import { formatCount } from '@/domain/format';
import { MINUTE_MS } from '@/domain/time-units';

import type { Context } from '../context';
import type { Database } from '../database/tables';
import { Rejection } from '../http/errors';
import type { Caller } from './known-devices';
import { sha256 } from './secrets';

/**
 * Allowances are by address, whether or not it has an account, so a refusal tells nothing about that. An
 * account's known devices share one and everyone else shares another, so a stranger cannot use up the owner's.
 */
const ALLOWANCES = {
  password: { most: 10, minutes: 30, refusal: 'Too many wrong passwords. Reset your password, or try again' },
  deletion: { most: 10, minutes: 30, refusal: 'Too many wrong passwords. Try again' },
  resetMail: {
    most: 3,
    minutes: RESET_CODE_MINUTES,
    refusal: 'Too many codes have been asked for. Enter one that was sent, or ask again',
  },
  ticket: { most: 20, minutes: 60, refusal: 'Too many messages. This one can be sent' },
};
type AttemptKind = keyof typeof ALLOWANCES;

const keyOf = (kind: AttemptKind, { email, knownDevice }: Caller) =>
  ({ emailHash: sha256(email), kind, byKnownDevice: knownDevice ? 1 : 0 }) as const;

/** Call it before the attempt is checked, so that attempts sent together all count. Throws past the allowance. */
export async function countAttempt({ db, now }: Context, kind: AttemptKind, caller: Caller): Promise<void> {
  const { most, minutes, refusal } = ALLOWANCES[kind];
  const key = keyOf(kind, caller);
  const length = minutes * MINUTE_MS;
  // A period that ends too far ahead was begun by a clock that has since been put right.
  await db
    .deleteFrom('attempts')
    .where((row) => row.and(key))
    .where((row) => row('endsAt', '<=', now()).or('endsAt', '>', now() + 2 * length))
    .execute();
  const { count, endsAt } = await db
    .insertInto('attempts')
    .values({ ...key, count: 1, endsAt: now() + length })
    .onConflict((conflict) =>
      conflict
        .columns(['emailHash', 'kind', 'byKnownDevice'])
        .doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
    )
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (count <= most) return;
  await uncountAttempt(db, kind, caller);
  throw new Rejection(
    429,
    `${refusal} in ${formatCount(Math.ceil((endsAt - now()) / MINUTE_MS), 'minute')}.`,
  );
}

/** For an attempt that was right, or came to nothing. It leaves the others counted, which may be a stranger's. */
export async function uncountAttempt(db: Database, kind: AttemptKind, caller: Caller): Promise<void> {
  const key = keyOf(kind, caller);
  await db
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where((row) => row.and(key))
    .execute();
  await db
    .deleteFrom('attempts')
    .where((row) => row.and(key))
    .where('count', '<=', 0)
    .execute();
}

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  await db.deleteFrom('attempts').where('emailHash', '=', sha256(email)).execute();
}

export async function forgetEndedAttempts({ db, now }: Context): Promise<void> {
  await db.deleteFrom('attempts').where('endsAt', '<=', now()).execute();
  await db.deleteFrom('resetCodes').where('expiresAt', '<=', now()).execute();
}
