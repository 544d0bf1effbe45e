import { DAY_MS } from '@/domain/time-units';
import { NOON } from '@/testing/device/store';
import { aProject } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';
import { openDevice } from '@/testing/device/synced-device';

import { SubscriptionNeeded } from '../account/access';
import { sandboxBilling } from './sandbox';

const server = serverForSuite();
let phone, tablet;

beforeEach(async () => {
  phone = await (await openDevice(server)).signUp();
  tablet = await (await openDevice(server)).signIn(phone.email);
});

async function syncBoth() {
  for (const device of [phone, tablet, phone]) await device.sync();
  const entitlement = await phone.billing.getEntitlement();
  expect(await tablet.billing.getEntitlement()).toEqual(entitlement);
  return entitlement;
}

test('the first purchase is a week’s trial, which is then no longer offered', async () => {
  const trials = async () => (await phone.billing.getPlans()).map(({ id, trialDays }) => [id, trialDays]);
  expect(await trials()).toEqual([
    ['monthly', 7],
    ['yearly', 7],
  ]);
  expect(await phone.billing.purchase('yearly')).toBe('purchased');
  expect(await phone.billing.getEntitlement()).toEqual({
    active: true,
    expiresAt: NOON + 7 * DAY_MS,
    trialUsed: true,
  });
  expect(await trials()).toEqual([
    ['monthly', 0],
    ['yearly', 0],
  ]);
});

test.each([
  ['monthly', '2027-01-31', '2027-02-28'],
  ['monthly', '2027-12-15', '2028-01-15'],
  ['yearly', '2028-02-29', '2029-02-28'],
])('after the trial, %s bought on %s lasts until %s', async (plan, bought, ends) => {
  await phone.billing.purchase(plan);
  server.clock.now = Date.parse(bought);
  await phone.billing.purchase(plan);
  expect((await phone.billing.getEntitlement()).expiresAt).toBe(Date.parse(ends));
});

test('a cancelled purchase is no error and uses no trial', async () => {
  const billing = sandboxBilling(phone.store, phone.backend, async () => false);
  expect(await billing.purchase('monthly')).toBe('cancelled');
  expect(await billing.getEntitlement()).toEqual({ active: false, expiresAt: null, trialUsed: false });
});

test('a second purchase buys nothing on top of the trial, even if its question was already open', async () => {
  const second = sandboxBilling(phone.store, phone.backend, () =>
    phone.billing.purchase('yearly').then(() => true),
  );
  expect([await second.purchase('yearly'), await phone.billing.purchase('yearly')]).toEqual([
    'cancelled',
    'cancelled',
  ]);
  expect((await phone.billing.getEntitlement()).expiresAt).toBe(NOON + 7 * DAY_MS);
});

describe.each([
  ['its screen closes', (screen) => screen.abort()],
  ['another writer signs up', () => phone.account.signOut().then(() => phone.signUp())],
])('a purchase buys nothing if %s', (_, leave) => {
  test.each(['while the server hangs', 'while its question is open'])('%s', async (when) => {
    const screen = new AbortController();
    const hangs = when.includes('server');
    const confirm = jest.fn(async () => (await leave(screen), true));
    const readUser = async (token) => (hangs && (await leave(screen)), phone.backend.readUser(token));
    const billing = sandboxBilling(phone.store, { ...phone.backend, readUser }, confirm);
    expect(await billing.purchase('yearly', screen.signal)).toBe('cancelled');
    expect(confirm).toHaveBeenCalledTimes(hangs ? 0 : 1);
    for (const each of [billing, phone.billing]) expect((await each.getEntitlement()).trialUsed).toBe(false);
  });
});

test('another device is unlocked by restoring, or just by signing in', async () => {
  await phone.billing.purchase('monthly');
  await phone.sync();
  const laptop = await (await openDevice(server)).signIn(phone.email);
  expect([(await tablet.billing.restore()).active, (await laptop.billing.getEntitlement()).active]).toEqual([
    true,
    true,
  ]);
});

test('a purchase that was never sent survives signing out and in', async () => {
  await phone.billing.purchase('monthly');
  await phone.account.signOut();
  await phone.signIn(phone.email);
  expect((await syncBoth()).active).toBe(true);
});

test('the write path is shut before a subscription and from the moment it ends, but earlier changes still sync', async () => {
  const project = aProject();
  await expect(phone.save('projects', project)).rejects.toThrow(SubscriptionNeeded);
  await phone.billing.purchase('monthly');
  server.clock.now += 7 * DAY_MS - 1;
  await phone.save('projects', project);
  server.clock.now += 1;
  await expect(phone.save('projects', { ...project, title: 'Edited' })).rejects.toThrow(SubscriptionNeeded);
  await expect(phone.remove('projects', project)).rejects.toThrow(SubscriptionNeeded);
  await syncBoth();
  expect(await tablet.find('projects', project)).toMatchObject({ title: 'Novel', deletedAt: null });
});

describe('rule 9: a later trial on another device never replaces', () => {
  test.each([
    ['an earlier trial', () => {}],
    ['a purchase', (billing) => billing.expireNow().then(() => billing.purchase('yearly'))],
    ['a manual expiry', (billing) => billing.expireNow()],
  ])('%s', async (_, afterTrial) => {
    await phone.billing.purchase('monthly');
    await afterTrial(phone.billing);
    const before = await phone.billing.getEntitlement();
    server.clock.now += DAY_MS;
    await tablet.billing.purchase('monthly');
    expect(await syncBoth()).toEqual(before);
  });
});

test('rule 9: between a purchase and an expiry, the last write wins', async () => {
  await phone.subscribe();
  server.clock.now += DAY_MS;
  await tablet.billing.expireNow();
  expect(await syncBoth()).toEqual({ active: false, expiresAt: NOON + DAY_MS, trialUsed: true });
});

describe('with a year bought on one device and not yet synced to the other', () => {
  let year;
  beforeEach(async () => {
    await phone.billing.purchase('yearly');
    await syncBoth();
    server.clock.now += 8 * DAY_MS;
    await phone.billing.purchase('yearly');
    year = await phone.billing.getEntitlement();
    server.clock.now += DAY_MS;
  });

  test('the other finds it before it asks for money', async () => {
    await phone.sync();
    const confirm = jest.fn();
    expect(await sandboxBilling(tablet.store, tablet.backend, confirm).purchase('monthly')).toBe('cancelled');
    expect(confirm).not.toHaveBeenCalled();
    expect(await tablet.billing.getEntitlement()).toEqual(year);
  });

  test.each([
    ['before', () => phone.sync()],
    ['after', () => {}],
  ])('a month bought offline does not shorten it, if the year reaches the server %s', async (_, first) => {
    await first();
    server.setFault({ fail: 503 });
    expect(await tablet.billing.purchase('monthly')).toBe('purchased');
    server.setFault();
    await tablet.sync();
    expect(await syncBoth()).toEqual(year);
  });
});
