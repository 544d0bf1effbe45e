import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Fix } from '@/domain/sessions/fix';

import { defineSetting, readSetting, writeSetting } from './database/settings';
import type { Store } from './database/store';

export const FIX_LIMIT_SECONDS = 10;

/** Remembered here because a browser forgets that its prompt was dismissed, and would ask again. */
export const LOCATION_DENIED = defineSetting('locationDenied', false);

/** One fix, or null after a denial, a failure or ten seconds. Asks for permission only the first time. */
export async function takeFix(store: Store): Promise<Fix | null> {
  try {
    return (await hasPermission(store)) ? await Promise.race([currentFix(), giveUp()]) : null;
  } catch {
    return null;
  }
}

async function hasPermission(store: Store): Promise<boolean> {
  const deniedBefore = await readSetting(store, LOCATION_DENIED);
  let { status } = await getForegroundPermissionsAsync();
  if (status === PermissionStatus.UNDETERMINED && !deniedBefore) {
    ({ status } = await requestForegroundPermissionsAsync());
  }
  const denied = status !== PermissionStatus.GRANTED;
  if (denied !== deniedBefore) {
    await writeSetting(store, LOCATION_DENIED, denied);
    await store.invalidate(LOCATION_DENIED);
  }
  return !denied;
}

async function currentFix(): Promise<Fix> {
  // `maximumAge` is for browsers, which would otherwise hand back a fix from anywhere they have been.
  const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false, maximumAge: 0 };
  const { coords } = await getCurrentPositionAsync(options);
  return { latitude: coords.latitude, longitude: coords.longitude };
}

function giveUp(): Promise<null> {
  return new Promise((resolve) => setTimeout(() => resolve(null), FIX_LIMIT_SECONDS * 1000));
}
