import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';
import { openDatabase } from './database/open';
import { postgresDialect } from './database/postgres';
import { sqliteDialect } from './database/sqlite';
import { sqliteStorage, STORAGE_ELSEWHERE } from './database/storage';
import { buildApp, listen } from './http/app';
import { createMailer } from './mail/mail';
import { scheduleMaintenance } from './maintenance';
import { MB, type Settings } from './settings';

/** How long a stop waits for calls and mail that are under way. Devices and maintenance try both again. */
const STOP_WITHIN_MS = 3000;

async function openStorage({ DATABASE_URL, DATA_DIR }: Settings) {
  if (DATABASE_URL) {
    const db = await openDatabase(postgresDialect(DATABASE_URL));
    return { db, storage: STORAGE_ELSEWHERE, place: 'PostgreSQL' };
  }
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  // Not ".db": in a checkout, Expo's development server would hand such a file out as an asset.
  const file = join(DATA_DIR, 'server.sqlite');
  const db = await openDatabase(sqliteDialect(file));
  return { db, storage: sqliteStorage(db, DATA_DIR), place: file };
}

export async function startServer(settings: Settings, webRoot?: string) {
  const { place, ...stored } = await openStorage(settings);
  const { SMTP_URL, SUPPORT_EMAIL: supportEmail = 'support@localhost' } = settings;
  const mailFolder = join(settings.DATA_DIR, 'mail');
  const way = SMTP_URL ? 'sent by SMTP' : `written to ${mailFolder}`;
  const context: Context = {
    ...stored,
    supportEmail,
    mailer: createMailer(SMTP_URL, supportEmail, mailFolder),
    storageLimitBytes: settings.ACCOUNT_STORAGE_MB * MB,
    now: Date.now,
  };
  const app = await buildApp(context, { webRoot, trustProxy: settings.TRUST_PROXY });
  const port = await listen(app, settings.HOST, settings.PORT);
  const stopMaintenance = scheduleMaintenance(context);
  // One name for the web app: a browser keeps separate data for "localhost" and "127.0.0.1".
  const host = ['0.0.0.0', '::'].includes(settings.HOST) ? 'localhost' : settings.HOST;
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

  return {
    port,
    summary: `${webRoot ? 'App and backend' : 'Backend'} at ${url}\nData is kept in ${place}\nMail is ${way}`,
    /** May leave a call or a mail hanging, so end the process after it. */
    async close() {
      stopMaintenance();
      const closed = app
        .close()
        .then(context.mailer.settled)
        .then(() => context.db.destroy());
      await Promise.race([closed, sleep(STOP_WITHIN_MS, undefined, { ref: false })]);
    },
  };
}
