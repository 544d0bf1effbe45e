/* eslint-disable @typescript-eslint/no-require-imports -- `import()` would be a second download. */
// Fast Refresh needs this to come first.
import '@expo/metro-runtime';

import { openDatabase } from '@/services/database/open';

const WORKER_START_MS = 30;

const pause = (ms = 0) => new Promise((resume) => setTimeout(resume, ms));

/** SQLite's worker opens the file while Today's code loads. It gets on only if the page pauses to answer it. */
async function start(): Promise<void> {
  // The screens ask for the same opening, and show its failure.
  openDatabase().catch(() => {});
  await pause(WORKER_START_MS);
  require('react-native');
  await pause();
  require('@/components/today/today-screen');
  await pause();
  require('expo-router/entry');
}

void start();
