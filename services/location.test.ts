import * as Location from 'expo-location';

import { openTestStore } from '@/testing/device';

import { readSetting } from './database/settings';
import { LOCATION_DENIED, takeFix } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const here = { latitude: 51.53, longitude: -0.128 };
const permission = (status) => Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
const fixAfter = (ms) =>
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((found) => setTimeout(found, ms, { coords: here })),
  );

async function settled(fix) {
  await jest.runAllTimersAsync();
  return fix;
}

beforeEach(() => jest.resetAllMocks().useFakeTimers());

test.each([
  [9999, here],
  [10_001, null],
])('a fix that takes %p ms gives %j', async (ms, expected) => {
  permission('granted');
  fixAfter(ms);
  expect(await settled(takeFix(await openTestStore()))).toEqual(expected);
});

test('after a denial nothing more is asked, until permission is given in the system settings', async () => {
  const store = await openTestStore();
  permission('undetermined');
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect([await takeFix(store), await takeFix(store)]).toEqual([null, null]);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  permission('granted');
  fixAfter(1);
  expect(await settled(takeFix(store))).toEqual(here);
  expect(await readSetting(store, LOCATION_DENIED)).toBe(false);
});

test('location services that are switched off leave the place blank', async () => {
  permission('granted');
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
  expect(await takeFix(await openTestStore())).toBeNull();
});
