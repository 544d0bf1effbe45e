import { ENGINES, PASSWORD, serverForSuite } from '@/testing/server/test-server';
import { eventually } from '@/testing/server/build';

describe.each(ENGINES)('a reset code whose mail fails, on %s', (engine) => {
  const onMail = jest.fn();
  const server = serverForSuite(engine, { onMail });
  let email, log, failMail;
  const ask = async () => (await server.call('POST /auth/forgot', { email })).status;
  const askFourTimes = async () => [await ask(), await ask(), await ask(), await ask()];
  const counted = async () =>
    (await server.db.selectFrom('attempts').select('count').executeTakeFirst())?.count;

  beforeEach(async () => {
    await server.db.deleteFrom('attempts').execute();
    ({ email } = await server.signUp());
    log = jest.spyOn(console, 'error').mockImplementation();
    const failure = new Promise((_, reject) => (failMail = () => reject(new Error('No mail server'))));
    onMail.mockReturnValue(failure);
  });
  afterEach(() => log.mockRestore());

  test('uses none of the allowance, however often the writer asked meanwhile', async () => {
    expect(await askFourTimes()).toEqual([202, 202, 202, 429]);
    failMail();
    await eventually(async () => (await counted()) === undefined);
    onMail.mockReset();
    expect(await askFourTimes()).toEqual([202, 202, 202, 429]);
  });

  test('stays counted once it has been guessed at', async () => {
    await ask();
    await server.call('POST /auth/reset', { email, code: '00000000', password: PASSWORD });
    await ask();
    failMail();
    await eventually(async () => (await counted()) === 1);
    onMail.mockReset();
    expect(await askFourTimes()).toEqual([202, 202, 429, 429]);
  });
});
