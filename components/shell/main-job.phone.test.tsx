import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { MINUTE_MS } from '@/domain/time-units';
import { connectBackend } from '@/services/backend/backend';
import { writeSignIn } from '@/services/account/sign-in';
import { openDatabase } from '@/services/database/open';
import { temporaryFolders } from '@/testing/files/folders';
import { APP_TEST_LIMIT_MS, fill, launchApp, letTimePass, press } from '@/testing/phone/app';
import { imitatePhoneIntl } from '@/testing/phone/intl';
import { spawnServer } from '@/testing/server/process';
import { startSmtpListener } from '@/testing/server/smtp-listener';

// The preset's network module sends nothing, so requests go through Node's.
jest.mock('axios', () => {
  const axios = jest.requireActual('../../node_modules/axios/dist/node/axios.cjs');
  return { ...axios, create: (config) => axios.create({ ...config, adapter: 'http' }) };
});

const WRITER = { email: 'writer@example.com', password: 'a long password' };
const newFolder = temporaryFolders();

let server, smtp;
beforeAll(async () => {
  smtp = await startSmtpListener();
  server = await spawnServer(['--import', 'tsx', 'server/main.ts'], {
    DATA_DIR: newFolder(),
    SMTP_URL: smtp.url,
    SUPPORT_EMAIL: 'help@example.com',
  });
  process.env.EXPO_PUBLIC_API_URL = server.url;
});
afterAll(async () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  await server.kill();
  smtp.close();
});

async function recordsOnServer() {
  const backend = connectBackend(server.url);
  const { token } = await backend.signIn(WRITER);
  const changes = { projects: [], drafts: [], tasks: [], sessions: [] };
  return (await backend.sync(token, { lastPulledAt: null, changes })).changes;
}

const expectFigure = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

test(
  'a writer signs up, creates a project, times a session, saves it and reads it under its phase',
  async () => {
    imitatePhoneIntl({ zone: 'Pacific/Kiritimati' });
    const alert = jest.spyOn(Alert, 'alert');
    // The phone's clock catches up with the server's as the session is timed.
    launchApp(Date.now() - 32 * MINUTE_MS);

    await press('button', 'Create an account');
    await fill({ 'E-mail': WRITER.email, Password: WRITER.password });
    await press('button', 'Create account');
    alert.mockImplementationOnce((_title, _message, buttons) => buttons.at(-1).onPress());
    await press('button', 'Start free trial');

    await press('button', 'Create a first project');
    await fill({ Title: 'Novel', 'Target word count': '80,000', 'Start count': '1,000' });
    await press('button', 'Save project');

    await press('tab', /Timer/);
    await press('button', 'Start');
    await screen.findByRole('button', { name: 'Pause' });
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    letTimePass(30 * MINUTE_MS);
    await press('button', 'Finish');
    await fill({ 'Words at end': '1,600' });
    await press('button', 'Save session');
    await screen.findByText('Session saved');
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalled());

    await press('tab', 'Projects');
    await press('button', /^Novel/);
    await expectFigure('project-total', '1,600');
    await press('radio', 'Writing');
    await expectFigure('stat-amount', /600/);
    await expectFigure('stat-totalSeconds', /30m/);
    await press('tab', 'Statistics');
    fireEvent.scroll(await screen.findByTestId('card-headline'), {
      nativeEvent: { contentOffset: { y: 400 } },
    });
    await screen.findByRole('adjustable', { name: /words by weekday/ });
    await press('radio', 'Research');
    await screen.findByText(/^No Research sessions yet/);

    await press('button', 'Back');
    await press('tab', 'Settings');
    await screen.findByRole('button', { name: /^Synced/ });
    expect(await recordsOnServer()).toMatchObject({
      projects: [{ title: 'Novel', startCount: 1000 }],
      sessions: [
        {
          phase: 'writing',
          source: 'timer',
          wordsEnd: 1600,
          timeZone: 'Pacific/Kiritimati',
          latitude: 51.53,
        },
      ],
    });
    expect(alert).toHaveBeenCalledTimes(1);
  },
  APP_TEST_LIMIT_MS,
);

test(
  'a forgotten password is replaced with the code that the mail server received',
  async () => {
    const writer = { ...WRITER, email: 'forgetful@example.com' };
    const backend = connectBackend(server.url);
    await backend.signUp(writer);
    await writeSignIn(await openDatabase(), null);
    launchApp(Date.now());

    await fill({ 'E-mail': writer.email });
    await press('button', 'Forgot password?');
    const [mail] = await Promise.all([smtp.nextMail(), press('button', 'Send the code')]);
    expect(mail.recipients).toEqual([`<${writer.email}>`]);
    await fill({ Code: mail.body.match(/\d{8}/)[0], 'New password': 'a newer password' });
    await press('button', 'Set password and sign in');
    await screen.findByRole('button', { name: 'Start free trial' });
    await expect(backend.signIn(writer)).rejects.toThrow('password is wrong');
  },
  APP_TEST_LIMIT_MS,
);
