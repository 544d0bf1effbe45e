// Fast Refresh needs this to come first.
import '@expo/metro-runtime';

import { openDatabase } from '@/services/database/open';

/** A browser starts a worker only while the page is idle. */
const WORKER_START_MS = 35;

// SQLite then opens while the screens load. They ask for the same opening, and show its failure.
openDatabase().catch(() => {});
// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would be a second download.
setTimeout(() => require('expo-router/entry'), WORKER_START_MS);
