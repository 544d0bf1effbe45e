import { randomBytes } from 'node:crypto';

import type { Database } from '../database/tables';
import { signedOut } from '../http/errors';
import { sha256 } from './secrets';

export async function issueToken(db: Database, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ hash: sha256(token), userId, createdAt: now })
    .execute();
  return token;
}

export async function userIdOfToken(db: Database, token: string): Promise<string> {
  const { userId } = await db
    .selectFrom('tokens')
    .select('userId')
    .where('hash', '=', sha256(token))
    .executeTakeFirstOrThrow(signedOut);
  return userId;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', sha256(token)).execute();
}
