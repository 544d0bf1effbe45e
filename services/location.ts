import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

import type { Fix } from '@/domain/sessions/fix';

import { defineSetting, deviceScope, readSetting, writeSetting } from './database/settings';
import type { Store } from './database/store';

export const FIX_LIMIT_SECONDS = 10;

/** A vaguer fix cannot tell one place from the next. */
const FIX_LIMIT_METRES = 500;

/** What only the system's settings can mend: location is off, not allowed, or allowed only roughly. */
export type LocationObstacle = 'off' | 'denied' | 'approximate';

/** As last seen. Screens read it through `useLocationObstacle`, which looks again. */
export const LOCATION_OBSTACLE = defineSetting<LocationObstacle | null>('locationObstacle', null);

/**
 * The writer turned down our prompt on this device. Android and browsers would show it again, and describe
 * that state just as they do a permission for one time that has run out.
 */
const PROMPT_REFUSED = defineSetting('locationPromptRefused', false);

/** One fix, or null: without permission, after ten seconds, or if it is vague. Never asks after a refusal. */
export async function takeFix(store: Store): Promise<Fix | null> {
  try {
    let access = await checkLocationAccess(store);
    if (access === 'askable') {
      const { status } = await requestForegroundPermissionsAsync();
      await writeSetting(deviceScope(store.db), PROMPT_REFUSED, status !== PermissionStatus.GRANTED);
      access = await checkLocationAccess(store);
    }
    return access === 'granted' ? await currentFix() : null;
  } catch {
    return null;
  }
}

type Access = 'granted' | 'askable' | LocationObstacle;

/** Brings `LOCATION_OBSTACLE` up to date. It shows no prompt. */
export async function checkLocationAccess(store: Store): Promise<Access> {
  const access = await readAccess(store);
  const obstacle = access === 'granted' || access === 'askable' ? null : access;
  if (obstacle !== (await readSetting(store, LOCATION_OBSTACLE))) {
    await writeSetting(store, LOCATION_OBSTACLE, obstacle);
    await store.invalidate(LOCATION_OBSTACLE);
  }
  return access;
}

async function readAccess({ db }: Store): Promise<Access> {
  // With Location Services off, iOS answers "denied" for an app that it has never asked about.
  if (!(await hasServicesEnabledAsync())) return 'off';
  const permission = await getForegroundPermissionsAsync();
  const granted = permission.status === PermissionStatus.GRANTED;
  let refused = await readSetting(deviceScope(db), PROMPT_REFUSED);
  // iOS keeps a refusal itself, so any other state there is one that the writer has chosen since.
  if (refused && (granted || (permission.ios && permission.canAskAgain))) {
    await writeSetting(deviceScope(db), PROMPT_REFUSED, (refused = false));
  }
  if (granted) return isApproximate(permission) ? 'approximate' : 'granted';
  return permission.canAskAgain && !refused ? 'askable' : 'denied';
}

function isApproximate({ ios, android }: LocationPermissionResponse): boolean {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

function currentFix(): Promise<Fix | null> {
  // `maximumAge` is for browsers, which would otherwise hand back a fix from anywhere they have been.
  const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false, maximumAge: 0 };
  return new Promise((resolve, reject) => {
    const limit = setTimeout(() => resolve(null), FIX_LIMIT_SECONDS * 1000);
    getCurrentPositionAsync(options)
      .then(({ coords: { latitude, longitude, accuracy } }) =>
        resolve((accuracy ?? 0) <= FIX_LIMIT_METRES ? { latitude, longitude } : null),
      )
      .catch(reject)
      .finally(() => clearTimeout(limit));
  });
}
