import { createHash } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** The server cannot tell that it has been restored from a backup, which brings an earlier password back. */
export const TRY_PREVIOUS_PASSWORD = 'If you changed the password lately, try the previous one.';

// Keyboards spell "é" in two ways, and a password must match from every device.
const canonical = (secret: string) => secret.normalize('NFKC');

/** Argon2id, at the library's default cost. */
export const hashSecret = (secret: string) => hash(canonical(secret));

/** Takes as long without a stored hash as with one, so that timing does not tell who has an account. */
export async function matchesSecret(stored: string | undefined, secret: string): Promise<boolean> {
  if (stored !== undefined) return verify(stored, canonical(secret));
  await hashSecret(secret);
  return false;
}

/** For what is looked up by its hash. */
export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

/** One address's codes share a salt, so that a guess takes as long however many of them there are. */
export const hashResetCode = (email: string, code: string) =>
  hash(code, { salt: Buffer.from(sha256(email), 'hex') });
