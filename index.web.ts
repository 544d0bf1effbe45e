/* eslint-disable @typescript-eslint/no-require-imports -- `import()` would be a second download. */
// Fast Refresh needs this to come first.
import '@expo/metro-runtime';

import { openDatabase } from '@/services/database/open';

/** What Today needs, in parts of like size. The router would load it all in one go. */
const PARTS = [
  () => require('expo-sqlite'),
  () => require('@/services/account/profile'),
  () => require('react-native'),
  () => require('@/components/shell/app-root'),
  () => require('@/components/shell/signed-in-stack'),
  () => require('@/components/today/today-screen'),
  () => require('expo-router/entry'),
];

/** SQLite's worker starts and opens its file meanwhile, but only while the page keeps answering it. */
function loadInTurn([load, ...later]: typeof PARTS): void {
  if (!load) return;
  setTimeout(() => {
    load();
    loadInTurn(later);
  });
}

// The screens ask for the same opening, and show its failure.
openDatabase().catch(() => {});
loadInTurn(PARTS);
