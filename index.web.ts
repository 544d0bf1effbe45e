// Fast Refresh needs this to come first.
import '@expo/metro-runtime';
// Metro runs Expo's set-up before this file, and looks for it in the same chunk.
import 'expo';

import { openStorage } from '@/services/database/open-storage';

// SQLite starts in its worker while the screens load. They ask for the same opening, and show its failure.
openStorage().catch(() => {});
// @ts-expect-error The package has no types for its entry.
void import('expo-router/entry');
