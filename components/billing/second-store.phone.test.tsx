import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { DAY_MS, MINUTE_MS } from '@/domain/time-units';
import { writeSignIn } from '@/services/account/sign-in';
import type { Billing } from '@/services/billing/billing';
import { openDatabase } from '@/services/database/open';
import { writeSetting } from '@/services/database/settings';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';
import { NOON } from '@/testing/device/store';

let held = { active: false, expiresAt: null, trialUsed: true };
let reachable = true;

/** All that connecting a store takes: this, returned from `useBilling`. */
const mockBilling: Billing = {
  getPlans: async () => [{ id: 'yearly', price: '€40', trialDays: 0 }],
  purchase: jest.fn(async () => {
    held = { active: true, expiresAt: Date.now() + 365 * DAY_MS, trialUsed: true };
    return 'purchased';
  }),
  restore: async () => held,
  getEntitlement: () => (reachable ? Promise.resolve(held) : Promise.reject(new Error('No store'))),
};
jest.mock('./use-billing', () => ({ ...jest.requireActual('./use-billing'), useBilling: () => mockBilling }));
jest.mock('@/services/backend/address', () => ({ backendAddress: () => '' }));
jest.mock('@/services/backend/client', () => ({
  createClient: () => () => Promise.reject(new Error('Offline')),
}));

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(role, name, times = 1) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    for (let count = 0; count < times; count++) fireEvent.press(control);
  });
  await wait(1000);
}

async function skipTo(date: string) {
  jest.setSystemTime(Date.parse(date));
  await wait(MINUTE_MS);
}

// The long limit is for the first run, which compiles every screen from inside the test.
test('on another store, a subscription is bought, renews, lapses and is bought again', async () => {
  const db = await openDatabase();
  await writeSignIn(db, { userId: 'writer', token: 'token' });
  await writeSetting({ db, userId: 'writer' }, FIRST_DOWNLOAD_ENDED, true);
  jest.useFakeTimers({ now: NOON });
  renderRouter('./app');

  await press('button', 'Create a first project');
  await screen.findByText('€40 a year');
  expect(screen.queryByText(/sandbox/i)).toBeNull();
  await press('button', 'Subscribe', 2);
  expect(mockBilling.purchase).toHaveBeenCalledTimes(1);

  await press('button', 'Create a first project');
  const title = await screen.findByLabelText('Title');
  await act(async () => fireEvent.changeText(title, 'Novel'));
  await press('button', 'Save project');
  await press('tab', 'Settings');
  await screen.findByText('1 change waiting to sync');
  await screen.findByText(/^Until .*2028/);
  expect(screen.queryByText('Expire now')).toBeNull();

  // While the store cannot say, its last answer stands until it runs out.
  reachable = false;
  held = { ...held, expiresAt: held.expiresAt + 365 * DAY_MS };
  await skipTo('2028-01-03');
  await screen.findByText('Subscribed');
  await skipTo('2028-01-09');
  reachable = true;
  await press('button', /Read-only. See the plans./);
  await screen.findByText(/^Until .*2029/);
  expect(screen).toHavePathname('/settings');

  // The lapse comes while a form is open.
  await press('tab', 'Projects');
  await press('button', 'New project');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Sequel'));
  held = { ...held, active: false };
  await wait(MINUTE_MS);
  await press('button', 'Save project');
  await press('button', 'Subscribe');
  await press('button', 'Save project');
  await screen.findByRole('button', { name: /^Sequel/ });
  expect(mockBilling.purchase).toHaveBeenCalledTimes(2);
}, 300_000);
