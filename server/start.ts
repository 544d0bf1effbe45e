import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Context } from './context';
import { openDatabase } from './database/open';
import { postgresDialect } from './database/postgres';
import { sqliteDialect } from './database/sqlite';
import { buildApp, listen } from './http/app';
import { mailBySmtp, mailToFiles } from './mail/mail';
import { scheduleMaintenance } from './maintenance';
import type { Settings } from './settings';

function chooseStorage({ DATABASE_URL, DATA_DIR }: Settings) {
  if (DATABASE_URL) return { dialect: postgresDialect(DATABASE_URL), place: 'PostgreSQL' };
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  // Not ".db": in a checkout, Expo's development server would hand such a file out as an asset.
  const file = join(DATA_DIR, 'server.sqlite');
  return { dialect: sqliteDialect(file), place: file };
}

function chooseMail({ SMTP_URL, DATA_DIR, SUPPORT_EMAIL: supportEmail = 'support@localhost' }: Settings) {
  if (SMTP_URL) return { supportEmail, sendMail: mailBySmtp(SMTP_URL, supportEmail), way: 'sent by SMTP' };
  const folder = join(DATA_DIR, 'mail');
  return { supportEmail, sendMail: mailToFiles(folder), way: `written to ${folder}` };
}

export async function startServer(settings: Settings, webRoot?: string) {
  const { dialect, place } = chooseStorage(settings);
  const { way, ...mail } = chooseMail(settings);
  const context: Context = { db: await openDatabase(dialect), now: Date.now, ...mail };
  const app = await buildApp(context, { webRoot, trustProxy: settings.TRUST_PROXY });
  const port = await listen(app, settings.HOST, settings.PORT);
  const stopMaintenance = scheduleMaintenance(context);
  // One name for the web app: a browser keeps separate data for "localhost" and "127.0.0.1".
  const host = ['0.0.0.0', '::'].includes(settings.HOST) ? 'localhost' : settings.HOST;
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

  return {
    port,
    summary: `${webRoot ? 'App and backend' : 'Backend'} at ${url}\nData is kept in ${place}\nMail is ${way}`,
    async close() {
      stopMaintenance();
      await app.close();
      await context.db.destroy();
    },
  };
}
