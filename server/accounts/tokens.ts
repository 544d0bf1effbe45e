import { createHash, randomBytes } from 'node:crypto';

import type { Database } from '../database/tables';
import { signedOut } from '../http/errors';

const hashOf = (token: string) => createHash('sha256').update(token).digest('hex');

export async function issueToken(db: Database, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ hash: hashOf(token), userId, createdAt: now })
    .execute();
  return token;
}

export async function userIdOfToken(db: Database, token: string): Promise<string> {
  const { userId } = await db
    .selectFrom('tokens')
    .select('userId')
    .where('hash', '=', hashOf(token))
    .executeTakeFirstOrThrow(signedOut);
  return userId;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', hashOf(token)).execute();
}
