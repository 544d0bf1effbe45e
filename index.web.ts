// Fast Refresh needs this to come first.
import '@expo/metro-runtime';
// Metro runs Expo's set-up before this file, and looks for it in the same chunk.
import 'expo';

import { openStorage } from '@/services/database/open-storage';

/** A browser starts a worker only while the page is idle. */
const WORKER_START_MS = 35;

// SQLite then opens while the screens load. They ask for the same opening, and show its failure.
openStorage().catch(() => {});
// @ts-expect-error The package has no types for its entry.
setTimeout(() => import('expo-router/entry'), WORKER_START_MS);
