import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ENGINES, newEmail, PASSWORD } from '@/testing/server/test-server';
import { builtServerForSuite } from '@/testing/server/build';

const { start, storageOn } = builtServerForSuite();
const NEW_PASSWORD = 'a new password';

describe.each(ENGINES)('guesses from many addresses, at the built server on %s', (engine) => {
  let server, mailFolder, email, owner, token;
  let clients = 0;

  /** Each call comes from an address of its own, so that only the limits by account can stop it. */
  function call(route, body, bearer?) {
    clients++;
    return server.call(route, body, bearer, { 'x-forwarded-for': `127.1.${clients >> 8}.${clients % 256}` });
  }
  const statusOf = async (...args) => (await call(...args)).status;
  const stranger = () => ({ email, deviceKey: randomUUID() });

  async function statusCounts(times, route, body, bearer?) {
    const counts = {};
    const statuses = await Promise.all(Array.from({ length: times }, () => statusOf(route, body(), bearer)));
    for (const status of statuses) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
  }
  const mailedCodes = () =>
    readdirSync(mailFolder)
      .sort()
      .map((name) => readFileSync(join(mailFolder, name), 'utf8').match(/(?<=code is )\d{8}/)[0]);
  const guessPasswords = (times) =>
    statusCounts(times, 'POST /auth/login', () => ({ ...stranger(), password: 'a wrong guess' }));
  const reset = (from, code) => statusOf('POST /auth/reset', { ...from, code, password: NEW_PASSWORD });

  beforeEach(async () => {
    const storage = await storageOn(engine);
    server = await start({ ...storage, TRUST_PROXY: '127.0.0.1' });
    mailFolder = join(storage.DATA_DIR, 'mail');
    email = newEmail();
    owner = { email, deviceKey: randomUUID() };
    ({ token } = (await call('POST /auth/signup', { ...owner, password: PASSWORD })).body);
  });

  test('of 200 wrong passwords 10 are checked, and only a device that has signed in before gets in', async () => {
    expect(await guessPasswords(200)).toEqual({ 401: 10, 429: 190 });
    const logIn = (from) => statusOf('POST /auth/login', { ...from, password: PASSWORD });
    expect([await logIn(stranger()), await logIn({ email }), await logIn(owner)]).toEqual([429, 429, 200]);
  });

  test('a device that is known to another account is a stranger to this one', async () => {
    const { deviceKey } = stranger();
    await call('POST /auth/signup', { email: newEmail(), password: PASSWORD, deviceKey });
    await guessPasswords(10);
    expect(await statusOf('POST /auth/login', { email, password: PASSWORD, deviceKey })).toBe(429);
  });

  test('a device that signed in without a key becomes known as it signs out', async () => {
    const device = stranger();
    await call('POST /auth/logout', { deviceKey: device.deviceKey }, (await server.signIn(email)).token);
    await guessPasswords(10);
    expect(await statusOf('POST /auth/login', { ...device, password: PASSWORD })).toBe(200);
  });

  test('a new device gets in by a reset, however the guessing goes on', async () => {
    const device = stranger();
    await guessPasswords(20);
    await call('POST /auth/forgot', device);
    expect(await reset(device, mailedCodes()[0])).toBe(204);
    await guessPasswords(20);
    expect(await statusOf('POST /auth/login', { ...device, password: NEW_PASSWORD })).toBe(200);
  });

  test('of 32 requests 3 are mailed, none cancels an earlier code, and using one ends them all', async () => {
    await call('POST /auth/forgot', { email });
    const [first] = mailedCodes();
    expect(await statusCounts(31, 'POST /auth/forgot', stranger)).toEqual({ 202: 2, 429: 29 });
    expect(await statusOf('POST /auth/forgot', owner)).toBe(202);
    expect(mailedCodes()).toHaveLength(4);
    expect([await reset({ email }, first), await reset(owner, mailedCodes()[3])]).toEqual([204, 400]);
  });

  test('150 wrong codes close every code to strangers, and none to the owner’s device', async () => {
    await statusCounts(3, 'POST /auth/forgot', stranger);
    const codes = mailedCodes();
    const wrong = ['0', '1', '2', '3'].map((digit) => digit.repeat(8)).find((code) => !codes.includes(code));
    const guess = () => ({ ...stranger(), code: wrong, password: NEW_PASSWORD });
    expect(await statusCounts(150, 'POST /auth/reset', guess)).toEqual({ 400: 150 });
    for (const code of codes) expect(await reset(stranger(), code)).toBe(400);
    expect(await reset(owner, codes[0])).toBe(204);
  });

  test('a token does not buy endless guesses at the password', async () => {
    const guess = () => ({ password: 'a wrong guess' });
    expect(await statusCounts(30, 'DELETE /auth/account', guess, token)).toEqual({ 403: 10, 429: 20 });
  });

  test('an address with no account gets the very same answers', async () => {
    async function answersFor(address) {
      const answers = [];
      const body = { email: address, password: 'a wrong guess', code: '00000000', deviceKey: randomUUID() };
      for (const path of ['login', 'forgot', 'reset']) {
        for (let tries = 0; tries < 12; tries++) answers.push(await call(`POST /auth/${path}`, body));
      }
      return answers;
    }
    expect(await answersFor(newEmail())).toEqual(await answersFor(email));
  });
});
