import { router } from 'expo-router';
import { act, fireEvent, getMockContext, screen, waitFor } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { KINDS } from '@/domain/records';
import { PROFILE } from '@/services/account/profile';
import { writeSignIn } from '@/services/account/sign-in';
import { openDatabase } from '@/services/database/open';
import { writeSetting } from '@/services/database/settings';
import { changeRecords } from '@/services/database/write';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';
import { NOON, openTestStore } from '@/testing/device/store';
import { APP_TEST_LIMIT_MS, launchApp, nativeScreens } from '@/testing/phone/app';
import { imitatePhoneIntl } from '@/testing/phone/intl';
import { SAMPLE_WRITERS } from '@/testing/statistics/sample-writers';

jest.mock('@/services/backend/address', () => ({ backendAddress: () => '' }));
jest.mock('@/services/backend/client', () => ({
  createClient: () => () => Promise.reject(new Error('Offline')),
}));
jest.setTimeout(APP_TEST_LIMIT_MS);
imitatePhoneIntl({ zone: 'UTC' });

const sample = SAMPLE_WRITERS.revising(NOON);
const projectId = sample.projects[0].id;
const routeFiles = getMockContext('./app')
  .keys()
  .filter((file) => !file.includes('_layout'));

/** A route that is named after a kind of record is opened on one, and a form on none as well. */
function addressesOf(file: string): string[] {
  const path = file.replace(/^\.|\/\(.*?\)|(index)?\.tsx$/g, '');
  const id = sample[`${path.match(/^\/(\w+)(-form|\/\[id])/)?.[1]}s`]?.[0].id;
  if (path.includes('[id]')) return [path.replace('[id]', id)];
  return id ? [`${path}?projectId=${projectId}`, `${path}?id=${id}`] : [path];
}

/** The test renderer takes text anywhere. A phone's reports an error for any outside a `Text`. */
const bareTextIn = (node) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap((child) => (typeof child === 'string' ? [child] : bareTextIn(child)));

const SHEET = /-form|import|support|delete-account|paywall|privacy/;
const sheets = () => nativeScreens().filter(({ props }) => props.stackPresentation === 'modal');
const headings = () => screen.queryAllByRole('heading');

async function visit(address: string) {
  const before = headings();
  await act(async () => router.navigate(address));
  await waitFor(() => {
    expect({ address, drawn: headings().some((heading) => !before.includes(heading)) }).toEqual({
      address,
      drawn: true,
    });
  });
  inspect(address);
}

/** Any warning fails the test too. */
function inspect(address: string) {
  expect({
    address,
    bareText: bareTextIn({ children: [screen.toJSON()].flat() }),
    failures: screen.queryAllByText(/^(Something went wrong|Not found)$/).length,
    sheets: sheets().length,
  }).toEqual({
    address,
    bareText: [],
    sheets: SHEET.test(address) ? 1 : 0,
    failures: address.includes('not-found') ? 1 : 0,
  });
}

async function signIn(userId: string, records = {}) {
  const store = await openTestStore({ db: await openDatabase(), userId });
  await writeSignIn(store.db, { userId, token: userId });
  await writeSetting(store, FIRST_DOWNLOAD_ENDED, true);
  await changeRecords(store, async ({ put }) => {
    for (const kind of KINDS) await put(kind, records[kind] ?? []);
  });
  return store;
}

const isSignedIn = (file) => file.includes('(signed-in)');
const isPaywall = (file) => file.includes('paywall');

async function visitEach(files: string[], home: string) {
  launchApp(NOON);
  await screen.findAllByRole('heading');
  inspect(home);
  for (const address of files.flatMap(addressesOf).filter((each) => each !== home)) {
    await visit(address);
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
}

test('every screen before sign-in is drawn without a warning', () =>
  visitEach(
    routeFiles.filter((file) => !isSignedIn(file)),
    '/welcome',
  ));

test('every screen of a writer with a history is drawn without a warning', async () => {
  await signIn('subscriber', sample);
  await visitEach(
    routeFiles.filter((file) => isSignedIn(file) && !isPaywall(file)),
    '/',
  );
});

test('so are the tabs and the Paywall of a new writer with no subscription', async () => {
  await writeSetting(await signIn('newcomer'), PROFILE, PROFILE.initial);
  await visitEach(
    routeFiles.filter((file) => file.includes('(tabs)') || isPaywall(file)),
    '/',
  );
});

test('a tap in a sheet is shielded in that sheet, which iOS draws above the root', async () => {
  await signIn('tapper');
  launchApp(NOON);
  await screen.findAllByRole('heading');
  await visit('/project-form');
  const [sheet] = sheets();
  const shields = () =>
    sheet.findAll(({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.top === 700);
  expect(shields()).toHaveLength(0);
  const tap = { nativeEvent: { pageX: 200, pageY: 700 } };
  act(() => fireEvent.press(screen.getByRole('button', { name: 'Save project' }), tap));
  expect(shields()).toHaveLength(1);
});
