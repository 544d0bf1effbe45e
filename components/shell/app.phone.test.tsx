import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openDatabaseAsync } from 'expo-sqlite';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { writeSignIn } from '@/services/account/sign-in';
import { openDatabase } from '@/services/database/open';
import { writeRecord } from '@/services/database/write';
import { nodeSqlite, NOON, openTestStore } from '@/testing/device';
import { aProject, aTask } from '@/testing/records';

// The router's test library swaps in Reanimated's mock, which lacks a hook that the toasts use.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@/services/backend/address', () => ({ backendAddress: () => '' }));
jest.mock('@/services/backend/client', () => ({
  createClient: () => () => Promise.reject(new Error('Offline')),
}));

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await jest.advanceTimersByTimeAsync(50);
  });
}

// The long limit is for the first run, which compiles every screen from inside the test.
test('offline, with the phone’s own components, a task is timed, saved and counted', async () => {
  openDatabaseAsync.mockResolvedValue({ getAllAsync: nodeSqlite() });
  const store = await openTestStore({ db: await openDatabase(() => {}) });
  const project = aProject();
  await writeSignIn(store.db, { userId: store.userId, token: 'token' });
  await writeRecord(store, 'projects', project);
  await writeRecord(store, 'tasks', aTask(project));
  jest.useFakeTimers({ now: NOON });
  renderRouter('./app');

  await press('button', 'Start Draft the harbour scene');
  await screen.findByText('Ready when you are');
  await press('button', 'Start');
  await screen.findByRole('button', { name: 'Pause' });
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await act(async () => jest.setSystemTime(Date.now() + 30 * 60_000));
  await press('button', 'Finish');
  const wordsAtEnd = await screen.findByLabelText('Words at end');
  await act(async () => fireEvent.changeText(wordsAtEnd, '1,600'));
  await press('button', 'Save session');
  await screen.findByText('Session saved');
  expect(deactivateKeepAwake).toHaveBeenCalled();

  await press('tab', 'Settings');
  await screen.findByText('3 changes waiting to sync');
  await press('tab', 'Projects');
  await press('button', /^Novel/);
  expect(await screen.findByTestId('stat-totalWords')).toHaveTextContent(/1,600/);
  await press('tab', 'Statistics');
  expect(await screen.findByText('Minutes per phase')).toBeTruthy();
}, 300_000);
