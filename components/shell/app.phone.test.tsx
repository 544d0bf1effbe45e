import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Alert, AppState, DeviceEventEmitter, Platform } from 'react-native';

import { MINUTE_MS } from '@/domain/time-units';
import { writeSignIn } from '@/services/account/sign-in';
import { openDatabase } from '@/services/database/open';
import { writeSetting } from '@/services/database/settings';
import { writeRecord } from '@/services/database/write';
import { readExport } from '@/services/export/read-export';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';
import { NOON, openTestStore } from '@/testing/device/store';
import { APP_TEST_LIMIT_MS, fill, launchApp, letTimePass, nativeScreens, press } from '@/testing/phone/app';
import { imitatePhoneIntl } from '@/testing/phone/intl';
import { locationSystem, resetLocationSystem } from '@/testing/phone/location';
import { pickChoice, pickDate } from '@/testing/phone/pickers';
import { aProject, aSession, aTask } from '@/testing/records';

jest.mock('@/services/backend/address', () => ({ backendAddress: () => '' }));
jest.mock('@/services/backend/client', () => ({
  createClient: () => () => Promise.reject(new Error('Offline')),
}));
jest.setTimeout(APP_TEST_LIMIT_MS);

const phone = imitatePhoneIntl({ zone: 'UTC' });
const alert = jest.spyOn(Alert, 'alert');
const answerNextAlert = (label) =>
  alert.mockImplementationOnce((_title, _message, buttons) =>
    buttons.find(({ text }) => text === label).onPress(),
  );

const appStateListeners = new Set<(state: string) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
const returnToApp = () => act(async () => appStateListeners.forEach((listener) => listener('active')));

/** Android's back button, or the swipe down that iOS hands back when a sheet may not close. */
const goBackNatively = () =>
  act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent(
          nativeScreens().findLast(
            ({ props }) => props.preventNativeDismiss && props.stackPresentation === 'modal',
          ),
          'nativeDismissCancelled',
          { nativeEvent: { dismissCount: 1 } },
        ),
  );

let store, project;
const storedSessions = () =>
  store.db.selectFrom('sessions').selectAll().where('userId', '=', store.userId).execute();

// Each test is another account, signed in with no network.
beforeEach(async () => {
  phone.zone = 'UTC';
  resetLocationSystem();
  alert.mockClear();
  project = aProject();
  store = await openTestStore({ db: await openDatabase(), userId: project.id });
  await writeSignIn(store.db, { userId: store.userId, token: project.id });
  await writeSetting(store, FIRST_DOWNLOAD_ENDED, true);
  await writeRecord(store, 'projects', project);
});

test('a task is timed in its ring, changes phase midway, and is saved as two sessions', async () => {
  await writeRecord(store, 'tasks', aTask(project, { targetMinutes: 25 }));
  launchApp(NOON);
  await press('button', 'Start Draft the harbour scene');
  await press('button', 'Start');
  await screen.findByRole('button', { name: 'Pause' });
  letTimePass(30 * MINUTE_MS);
  await screen.findByText('25 minutes reached');

  await pickChoice('Phase', 'editing');
  await screen.findByText('Switch to Editing?');
  // Android's back button closes the question, and not the screen under it.
  await act(async () => fireEvent(screen.getByText('Switch to Editing?'), 'requestClose'));
  await waitFor(() => expect(screen.queryAllByText('Switch to Editing?').length).toBe(0));
  await pickChoice('Phase', 'editing');
  await press('button', 'Switch from now');
  await waitFor(() => expect(screen.queryAllByText('Switch to Editing?').length).toBe(0));
  letTimePass(10 * MINUTE_MS);

  await press('button', 'Finish');
  fireEvent.changeText(await screen.findByLabelText(/^Words at .*, when you switched$/), '1,600');
  await press('button', 'Save session');
  await screen.findByLabelText('Words revised');
  await press('button', 'Save session');
  await waitFor(async () =>
    expect((await storedSessions()).map(({ phase }) => phase).sort()).toEqual(['editing', 'writing']),
  );
  await press('tab', 'Settings');
  await screen.findByText('4 changes waiting to sync');
});

test('after a flight from New York, a time typed in Tokyo is stored, listed and exported as Tokyo’s', async () => {
  phone.zone = 'America/New_York';
  launchApp(NOON);
  await screen.findByRole('button', { name: 'Log a session' });
  phone.zone = 'Asia/Tokyo';
  await returnToApp();

  await press('button', 'Log a session');
  await fill({ 'Words at end': '1,600' });
  await press('radio', 'Start and end');
  await pickDate('Start', '2027-01-06T09:00Z', '2027-01-06T09:00Z');
  await pickDate('End', '2027-01-06T09:45Z', '2027-01-06T09:45Z');
  await press('button', 'Save session');
  await screen.findByText('Session saved');

  expect(await storedSessions()).toMatchObject([
    { startAt: Date.parse('2027-01-06T09:00+09:00'), timeZone: 'Asia/Tokyo' },
  ]);
  await screen.findByText(/9:00/);
  expect(await readExport(store, phone.zone)).toContain('2027-01-06T09:00:00+09:00');
});

test('going back from a form with typing in it asks first', async () => {
  launchApp(NOON);
  await press('tab', 'Projects');
  await press('button', 'New project');
  await fill({ Title: 'Essays' });

  answerNextAlert('Keep editing');
  await goBackNatively();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essays');
  answerNextAlert('Discard');
  await goBackNatively();
  await screen.findByRole('button', { name: /^Novel/ });
  expect(alert).toHaveBeenCalledTimes(2);

  if (Platform.OS === 'android') {
    await goBackNatively();
    await screen.findByRole('tab', { name: 'Today', selected: true });
  }
});

test('a refused location says where to allow it, until the writer comes back from doing so', async () => {
  locationSystem.answer = 'refused';
  launchApp(NOON);
  await press('tab', /Timer/);
  await press('button', 'Start');
  await screen.findByRole('button', { name: 'Open settings' });
  await press('button', 'Finish');
  await screen.findByLabelText('Words at end');
  expect(screen.queryAllByLabelText('Use current location').length).toBe(0);

  locationSystem.permission = 'granted';
  await returnToApp();
  await screen.findByLabelText('Use current location');
  expect(locationSystem.prompts).toBe(1);
});

test('a project’s sessions are searched and its charts drawn, on screens that swipe back only from the edge', async () => {
  await writeRecord(store, 'sessions', aSession(project, { notes: 'Café on the quay' }));
  await writeRecord(store, 'sessions', aSession(project, { notes: 'The letter' }));
  launchApp(NOON);
  await press('tab', 'Projects');
  await press('button', /^Novel/);
  await press('tab', 'Sessions');
  await waitFor(() => expect(screen.getAllByTestId('session-row').length).toBe(2));
  await fill({ 'Search notes and places': 'cafe' });
  await screen.findByText('1 session found');
  expect(screen.getByTestId('session-row')).toHaveTextContent(/Café on the quay/);

  await press('tab', 'Statistics');
  await screen.findByText('Minutes per phase');
  const stacked = nativeScreens().filter(({ props }) => props.screenId);
  expect(stacked.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual(['false', 'false', 'false']);
});
