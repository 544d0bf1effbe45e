import { DAY_MS } from '@/domain/time-units';
import { NOON } from '@/testing/device/store';
import { aProject } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';
import { openDevice } from '@/testing/device/synced-device';

import type { Billing } from '../billing/billing';
import { refreshEntitlement, SubscriptionNeeded } from './access';

const server = serverForSuite();
const NOTHING = { active: false, expiresAt: null, trialUsed: false };
let phone, held;

/** A second store, which has the interface and nothing else: it knows of no profile and no database. */
const billing: Billing = {
  getPlans: async () => [{ id: 'monthly', price: '€4', trialDays: 0 }],
  async purchase() {
    held = { active: true, expiresAt: NOON + DAY_MS, trialUsed: true };
    return 'purchased';
  },
  restore: async () => held,
  getEntitlement: async () => held,
};
const refresh = () => refreshEntitlement(phone.store, billing);
const write = () => phone.save('projects', aProject());

beforeEach(async () => {
  held = NOTHING;
  phone = await (await openDevice(server)).signUp();
});

test('the write path follows the store through a purchase, a sync, its end, a renewal and a refund', async () => {
  await refresh();
  await expect(write()).rejects.toThrow(SubscriptionNeeded);
  await billing.purchase('monthly');
  await refresh();
  await phone.sync();
  await write();

  server.clock.now += DAY_MS;
  await expect(write()).rejects.toThrow(SubscriptionNeeded);
  held = { ...held, expiresAt: NOON + 30 * DAY_MS };
  await refresh();
  await write();

  held = { ...held, active: false };
  await refresh();
  await expect(write()).rejects.toThrow(SubscriptionNeeded);
});

test('when the store cannot answer, its last answer stands', async () => {
  await billing.purchase('monthly');
  await refresh();
  jest.spyOn(billing, 'getEntitlement').mockRejectedValueOnce(new Error('Offline'));
  await expect(refresh()).rejects.toThrow('Offline');
  await expect(write()).resolves.toBeUndefined();
});

test('the store’s answer outranks a subscription that the sandbox once gave', async () => {
  await phone.subscribe();
  await refresh();
  await expect(write()).rejects.toThrow(SubscriptionNeeded);
});
