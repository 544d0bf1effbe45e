import { MINUTE_MS } from '@/domain/time-units';
import { aProject } from '@/testing/records';
import { backUp } from '@/testing/server/backups';
import { serverForSuite } from '@/testing/server/test-server';
import { openDevices } from '@/testing/device/synced-device';

import { readSignIn } from '../account/sign-in';
import { readFailedChanges } from './failed-changes';
import { AFTER_EDIT_MS, createSyncScheduler, PULL_EVERY_MS, retryDelay } from './scheduler';

const server = serverForSuite();
let phone, tablet, scheduler, onSignedOut, timers;
const sleepers = [];
const wake = () => sleepers.splice(0).forEach((resume) => resume());

// The network is real; only the scheduler's own timer is held, so that a test decides when it fires.
const clock = {
  setTimeout(run, delay) {
    timers = [{ run, delay }];
    wake();
  },
  clearTimeout: () => (timers = []),
};

async function until(isReached) {
  while (!isReached()) await new Promise((resume) => sleepers.push(resume));
}
/** Waits for the scheduler to go idle, and returns how long it means to stay so. */
const nextDelay = () => until(() => timers.length > 0).then(() => timers[0].delay);
const fireTimer = () => timers[0].run().then(nextDelay);

beforeEach(async () => {
  [phone, tablet] = await openDevices(server, 2);
  timers = [];
  onSignedOut = jest.fn();
  scheduler = createSyncScheduler(phone.store, phone.backend, onSignedOut, clock);
  scheduler.subscribe(wake);
});
afterEach(() => scheduler.stop());

async function projectsOnTablet() {
  await tablet.sync();
  return (await tablet.records()).projects.length;
}

test('a device that is healing a restore is not called synced until it has finished', async () => {
  const restore = await backUp(server, phone.store.userId);
  await phone.save('projects', aProject());
  scheduler.start();
  await nextDelay();
  await restore();
  const states = [];
  phone.aroundSync = (send) => states.push(scheduler.getStatus().state) && send();
  await fireTimer();
  expect([states, scheduler.getStatus().state]).toEqual([['synced', 'waiting'], 'synced']);
});

describe('rule 10: retrying', () => {
  test('syncs on coming to the foreground, then pulls now and again', async () => {
    expect(scheduler.getStatus().state).toBe('waiting');
    scheduler.start();
    expect([await nextDelay(), scheduler.getStatus().state]).toEqual([PULL_EVERY_MS, 'synced']);
    await tablet.save('projects', aProject());
    await tablet.sync();
    await fireTimer();
    expect((await phone.records()).projects).toHaveLength(1);
  });

  test('syncs shortly after an edit', async () => {
    scheduler.start();
    await nextDelay();
    await phone.save('projects', aProject());
    scheduler.requestSync('edit');
    await until(() => scheduler.getStatus().state === 'waiting');
    expect(await nextDelay()).toBe(AFTER_EDIT_MS);
    await fireTimer();
    expect([scheduler.getStatus().state, await projectsOnTablet()]).toEqual(['synced', 1]);
  });

  test('sends an edit at once on going to the background, and then rests', async () => {
    scheduler.start();
    await nextDelay();
    await phone.save('projects', aProject());
    scheduler.requestSync('edit');
    scheduler.stop();
    await until(() => scheduler.getStatus().waiting === 1);
    await until(() => scheduler.getStatus().waiting === 0);
    expect([timers, await projectsOnTablet()]).toEqual([[], 1]);
  });

  test('backs off while it fails, and tries at once on reconnecting', async () => {
    server.setFault({ fail: 503 });
    scheduler.start();
    const delays = [await nextDelay(), await fireTimer(), await fireTimer(), await fireTimer()];
    expect(delays.map((delay) => Math.ceil(Math.log2(delay / 1000)))).toEqual([1, 2, 3, 4]);
    server.setFault();
    scheduler.requestSync();
    expect([await nextDelay(), scheduler.getStatus().state]).toEqual([PULL_EVERY_MS, 'synced']);
  });

  test('a reconnection during a failing attempt is not forgotten', async () => {
    server.setFault({ fail: 503 });
    phone.duringNextSync(() => {
      server.setFault();
      scheduler.requestSync();
    });
    scheduler.start();
    expect(await nextDelay()).toBe(PULL_EVERY_MS);
  });

  test('delays are spread out, and never over five minutes', () => {
    const delays = Array.from({ length: 50 }, () => retryDelay(5000));
    expect(new Set(delays).size).toBeGreaterThan(40);
    expect(delays.filter((delay) => !(delay >= 2.5 * MINUTE_MS && delay <= 5 * MINUTE_MS))).toEqual([]);
  });
});

describe('when the server', () => {
  async function attemptWith(fault) {
    await phone.save('projects', aProject());
    server.setFault(fault);
    scheduler.start();
    await nextDelay();
    server.setFault();
  }

  test.each([
    ['is unreachable', { loseAnswer: true }, 'cannot be reached'],
    ['answers 500', { fail: 500 }, 'set to fail'],
    ['answers 429', { fail: 429 }, 'set to fail'],
    ['refuses the whole call, blaming no row', { fail: 400 }, 'set to fail'],
  ])('%s, the change waits and is retried', async (_, fault, problem) => {
    await attemptWith(fault);
    expect(scheduler.getStatus()).toMatchObject({
      state: 'waiting',
      waiting: 1,
      problem: expect.stringContaining(problem),
    });
    await fireTimer();
    expect([scheduler.getStatus().state, await projectsOnTablet()]).toEqual(['synced', 1]);
  });

  test('takes over 15 s, the change waits, and the app goes on saving meanwhile', async () => {
    const attempt = attemptWith({ delayMs: 16_000 });
    await until(() => scheduler.getStatus().waiting === 1);
    await phone.save('projects', aProject());
    expect(scheduler.getStatus().problem).toBeNull();
    await attempt;
    expect(scheduler.getStatus()).toMatchObject({
      waiting: 2,
      problem: 'The server took too long to answer.',
    });
    await fireTimer();
    expect(await projectsOnTablet()).toBe(2);
  });

  test('answers 401, the writer is signed out and the change is kept', async () => {
    await attemptWith({ fail: 401 });
    expect(onSignedOut).toHaveBeenCalledTimes(1);
    expect([await readSignIn(phone.db), (await phone.queue()).waiting]).toEqual([null, 1]);
  });

  test('refuses a change, it is marked failed with the reason', async () => {
    await attemptWith({ refuse: 'Not today.' });
    expect(scheduler.getStatus()).toMatchObject({ state: 'failed', failed: 1, waiting: 0, problem: null });
    expect(await readFailedChanges(phone.store)).toMatchObject([{ reason: 'Not today.' }]);
  });
});
