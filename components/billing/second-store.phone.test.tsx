import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { DAY_MS, MINUTE_MS } from '@/domain/time-units';
import { writeSignIn } from '@/services/account/sign-in';
import type { Billing } from '@/services/billing/billing';
import { openDatabase } from '@/services/database/open';
import { writeSetting } from '@/services/database/settings';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';
import { NOON } from '@/testing/device/store';

let held = { active: false, expiresAt: null, trialUsed: true };

/** All that connecting a store takes: this, returned from `useBilling`. */
const mockBilling: Billing = {
  getPlans: async () => [{ id: 'yearly', price: '€40', trialDays: 0 }],
  async purchase() {
    held = { active: true, expiresAt: NOON + DAY_MS, trialUsed: true };
    return 'purchased';
  },
  restore: async () => held,
  getEntitlement: async () => held,
};
jest.mock('./use-billing', () => ({ ...jest.requireActual('./use-billing'), useBilling: () => mockBilling }));
jest.mock('@/services/backend/address', () => ({ backendAddress: () => '' }));
jest.mock('@/services/backend/client', () => ({
  createClient: () => () => Promise.reject(new Error('Offline')),
}));

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await wait(1000);
}

// The long limit is for the first run, which compiles every screen from inside the test.
test('with another store, the Paywall, the gate, the write path and Settings all follow it', async () => {
  const db = await openDatabase(() => {});
  await writeSignIn(db, { userId: 'writer', token: 'token' });
  await writeSetting({ db, userId: 'writer' }, FIRST_DOWNLOAD_ENDED, true);
  jest.useFakeTimers({ now: NOON });
  renderRouter('./app');

  await press('button', 'Create a first project');
  await screen.findByText('€40 a year');
  expect(screen.queryByText(/sandbox/i)).toBeNull();
  await press('button', 'Subscribe');

  await press('button', 'Create a first project');
  const title = await screen.findByLabelText('Title');
  await act(async () => fireEvent.changeText(title, 'Novel'));
  await press('button', 'Save project');
  await press('tab', 'Settings');
  await screen.findByText('1 change waiting to sync');
  await screen.findByText('Subscribed');
  expect(screen.queryByText('Expire now')).toBeNull();

  held = { ...held, active: false };
  await wait(MINUTE_MS);
  await screen.findByText('Read-only. See the plans.');
}, 300_000);
