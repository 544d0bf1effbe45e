import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { SyncScheduler } from './scheduler';

// The reachability probe would call a third party's host. Whether our own server answers is all that matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs while the app is in the foreground, and at once on reconnecting. Returns how to stop. */
export function syncWhileInUse(scheduler: SyncScheduler): () => void {
  let connected = true;
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !connected) scheduler.requestSync('now');
    connected = isConnected !== false;
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return scheduler.stop();
    // iOS sends no network events to an app in the background.
    void NetInfo.refresh();
    scheduler.start();
  });
  scheduler.start();

  return () => {
    stopListening();
    foreground.remove();
    scheduler.stop();
  };
}
