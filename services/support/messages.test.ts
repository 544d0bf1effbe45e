import { serverForSuite } from '@/testing/server/test-server';
import { openDevice } from '@/testing/device/synced-device';

import { readSetting } from '../database/settings';
import { queueSupportMessage, retrySupportMessage, SUPPORT_MESSAGES, takeRefusedMessage } from './messages';

const server = serverForSuite();
const FORM = { category: 'problem', body: 'The timer stopped overnight.', includeDiagnostics: false };
let phone;

beforeEach(async () => (phone = await (await openDevice(server)).signUp()));
const queue = (fields = {}) =>
  queueSupportMessage(phone.store, { ...FORM, ...fields }, { device: 'Pixel 8', appVersion: '1.0.0' });
const messages = () => readSetting(phone.store, SUPPORT_MESSAGES);
const mailed = () => server.mail.filter(({ replyTo }) => replyTo === phone.email);

test.each([{ loseAnswer: true }, { fail: 503 }, { fail: 429 }])(
  'a message stays queued through %j, then gets one ticket',
  async (fault) => {
    await queue();
    server.setFault(fault);
    await expect(phone.sync()).rejects.toThrow();
    expect(await messages()).toMatchObject([{ status: 'queued', ticketId: null }]);
    server.setFault();
    await phone.sync();
    expect(await messages()).toMatchObject([{ status: 'sent', ticketId: expect.stringMatching(/^WS-\d+$/) }]);
    expect(mailed()).toHaveLength(1);
  },
);

test('a refused message keeps its text, shows the reason and can be tried again', async () => {
  const id = await queue();
  server.setFault({ refuse: 'Not today.' });
  await phone.sync();
  expect(await messages()).toMatchObject([{ status: 'failed', reason: 'Not today.', body: FORM.body }]);
  server.setFault();
  await retrySupportMessage(phone.store, id);
  await phone.sync();
  expect(await messages()).toMatchObject([{ status: 'sent', reason: null }]);
});

test('a refused message is taken back to be edited once, and not after it has been queued again', async () => {
  const [edited, retried] = [await queue(), await queue()];
  server.setFault({ refuse: 'Not today.' });
  await phone.sync();
  await retrySupportMessage(phone.store, retried);
  const taken = await Promise.all([edited, edited, retried].map((id) => takeRefusedMessage(phone.store, id)));
  expect(taken.map((message) => message?.body)).toEqual([FORM.body, undefined, undefined]);
  expect(await messages()).toMatchObject([{ id: retried, status: 'queued' }]);
});

test('diagnostics leave the device only when asked for', async () => {
  const sent = jest.spyOn(phone.backend, 'contactSupport');
  await queue();
  await queue({ includeDiagnostics: true });
  await phone.sync();
  expect(sent.mock.calls.map(([, { diagnostics }]) => diagnostics?.device)).toEqual([undefined, 'Pixel 8']);
});

test('a message that is too short is not queued', async () => {
  await expect(queue({ body: 'Help' })).rejects.toThrow('The message needs at least 10 characters.');
  expect(await messages()).toEqual([]);
});
