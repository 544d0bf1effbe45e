#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { version } from '../package.json';
import { readSettings, SETTINGS_HELP } from './settings';
import { startServer } from './start';

// The same folder from `server/` in a checkout and from `dist/` in the package.
const WEB_ROOT = join(__dirname, '../dist/web');

const USAGE = `Usage: writing-statistics-tracker [--help] [--version]

Serves the web app and its backend. Settings are environment variables:

${SETTINGS_HELP}`;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(version);

  const server = await startServer(readSettings(process.env), existsSync(WEB_ROOT) ? WEB_ROOT : undefined);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.close().then(() => process.exit()));
  console.log(server.summary);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server did not start: ${error.message || error.code}`);
  process.exit(1);
});
