import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Mail } from './mail';

export type IsGone = (email: string) => boolean | Promise<boolean>;

const HEAD = /^To: (.+)\n(?:Reply-To: (.+)\n)?Subject: /;

/** Plain text, not MIME, so that a reset code or a ticket can be read with any editor. */
export function writeMailFile(folder: string, { to, replyTo, subject, text }: Mail): void {
  const head = [`To: ${to}`, replyTo && `Reply-To: ${replyTo}`, `Subject: ${subject}`].filter(Boolean);
  const name = `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}.txt`;
  // At once, so that the file cannot appear after a deletion of its account has looked for it.
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(join(folder, name), `${head.join('\n')}\n\n${text}\n`, { mode: 0o600 });
}

/** A ticket belongs to whoever the reply goes to, and any other mail to its recipient. */
export async function removeMailFiles(folder: string, isGone: IsGone): Promise<void> {
  if (!existsSync(folder)) return;
  for (const name of (await readdir(folder)).filter((each) => each.endsWith('.txt'))) {
    const path = join(folder, name);
    const text = await readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
      // Another deletion got there first.
      if (error.code === 'ENOENT') return '';
      throw error;
    });
    const [, to, replyTo] = HEAD.exec(text) ?? [];
    if (to && (await isGone(replyTo ?? to))) await rm(path, { force: true });
  }
}
