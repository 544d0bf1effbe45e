import { Platform } from 'react-native';

import { openTestStore } from '@/testing/device/store';
import { resetLocationSystem, locationSystem as system } from '@/testing/phone/location';

import { defineSetting, readSetting, writeSetting } from './database/settings';
import { checkLocationAccess, LOCATION_OBSTACLE, takeFix } from './location';

const HERE = { latitude: 51.53, longitude: -0.128 };

let store;
const obstacle = () => readSetting(store, LOCATION_OBSTACLE);

beforeEach(async () => {
  jest.useRealTimers();
  resetLocationSystem();
  store = await openTestStore();
});

test.each([
  [9999, HERE],
  [10_001, null],
])('a fix that takes %p ms gives %j', async (fixAfterMs, expected) => {
  jest.useFakeTimers();
  system.fixAfterMs = fixAfterMs;
  const fix = takeFix(store);
  await jest.runAllTimersAsync();
  expect(await fix).toEqual(expected);
});

test.each([
  [500, HERE],
  [501, null],
])('a fix that is good to %p metres gives %j', async (accuracy, expected) => {
  system.coords = { ...HERE, accuracy };
  expect(await takeFix(store)).toEqual(expected);
});

test('a permission for one time is asked for again once it has run out', async () => {
  await takeFix(store);
  system.permission = 'expired';
  expect(await checkLocationAccess(store)).toBe('askable');
  expect([await takeFix(store), system.prompts]).toEqual([HERE, 2]);
});

test('after a refusal nothing more is asked, by any account, and permission given later is noticed', async () => {
  system.answer = 'refused';
  const other = await openTestStore({ db: store.db, userId: 'other' });
  expect([await takeFix(store), await takeFix(store), await takeFix(other)]).toEqual([null, null, null]);
  expect([await obstacle(), system.prompts]).toEqual(['denied', 1]);

  system.permission = 'granted';
  await checkLocationAccess(store);
  expect([await obstacle(), await takeFix(store)]).toEqual([null, HERE]);

  Object.assign(system, { permission: 'expired', answer: 'granted' });
  expect(await takeFix(store)).toEqual(HERE);
});

test('"Ask next time" after a refusal is followed on iOS, while Android gives no sign of it', async () => {
  system.answer = 'refused';
  await takeFix(store);
  Object.assign(system, { permission: 'expired', answer: 'granted' });
  expect(await takeFix(store)).toEqual(Platform.OS === 'ios' ? HERE : null);
});

test('location being off at the first Start is no refusal', async () => {
  system.servicesOn = false;
  expect([await takeFix(store), await obstacle(), system.prompts]).toEqual([null, 'off', 0]);
  system.servicesOn = true;
  expect([await takeFix(store), await obstacle(), system.prompts]).toEqual([HERE, null, 1]);
});

test('an approximate location is no fix, and is named as the cause', async () => {
  system.answer = 'approximate';
  expect([await takeFix(store), await obstacle()]).toEqual([null, 'approximate']);
});

test('a denial that format 1 stored, perhaps wrongly, does not stop the prompt', async () => {
  await writeSetting(store, defineSetting('locationDenied', false), true);
  system.permission = 'expired';
  expect(await takeFix(store)).toEqual(HERE);
});
