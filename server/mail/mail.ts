import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}
export type SendMail = (mail: Mail) => Promise<void>;

const sender = (address: string) => ({ name: 'Writing Statistics Tracker', address });

export function mailBySmtp(url: string, from: string): SendMail {
  const transport = createTransport(url, { from: sender(from) });
  return async (mail) => {
    await transport.sendMail(mail);
  };
}

/** Plain text, not MIME, so that a reset code or a ticket can be read with any editor. */
export function mailToFiles(folder: string): SendMail {
  return async ({ to, replyTo, subject, text }) => {
    const head = [`To: ${to}`, replyTo && `Reply-To: ${replyTo}`, `Subject: ${subject}`].filter(Boolean);
    const name = `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}.txt`;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, name), `${head.join('\n')}\n\n${text}\n`, { mode: 0o600 });
  };
}
