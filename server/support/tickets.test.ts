import { HOUR_MS } from '@/domain/time-units';
import { backUp } from '@/testing/server/backups';
import { aSupportRequest, ENGINES, serverForSuite } from '@/testing/server/test-server';

describe.each(ENGINES)('POST /support on %s', (engine) => {
  const onMail = jest.fn();
  const server = serverForSuite(engine, { onMail });
  let account;
  beforeEach(async () => (account = await server.signUp()));
  const send = (request, { token } = account) => server.call('POST /support', request, token);
  const mailed = () => server.mail.filter(({ replyTo }) => replyTo === account.email);
  const diagnostics = { device: 'Pixel 8, Android 15', appVersion: '1.0.0' };

  test('the same id gets the same ticket and one mail; another account gets its own', async () => {
    const request = aSupportRequest();
    const [first, again] = await Promise.all([send(request), send(request)]);
    expect(first).toEqual({ status: 200, body: { ticketId: expect.stringMatching(/^WS-\d{9}$/) } });
    expect(again).toEqual(first);
    expect(mailed()).toMatchObject([
      { to: 'support@example.com', subject: `Ticket ${first.body.ticketId}: problem`, text: request.body },
    ]);
    expect((await send(request, await server.signUp())).body).not.toEqual(first.body);
  });

  test('a restore does not give out again the numbers of the tickets that it loses', async () => {
    const restore = await backUp(server, account.user.id);
    const threeTickets = () =>
      Promise.all([1, 2, 3].map(async () => (await send(aSupportRequest())).body.ticketId));
    const lost = await threeTickets();
    await restore();
    expect(new Set([...lost, ...(await threeTickets())]).size).toBe(6);
  });

  test('an account opens at most 20 tickets an hour, and a repeat is not one of them', async () => {
    const requests = Array.from({ length: 20 }, () => aSupportRequest());
    for (const request of requests) await send(request);
    const late = aSupportRequest();
    expect([(await send(requests[0])).status, (await send(late)).status, mailed().length]).toEqual([
      200, 429, 20,
    ]);
    server.clock.now += HOUR_MS;
    expect((await send(late)).status).toBe(200);
  });

  test('diagnostics are kept only when the writer agreed', async () => {
    await send(aSupportRequest({ diagnostics }));
    await send(aSupportRequest({ diagnostics, includeDiagnostics: true }));
    expect(mailed().map(({ text }) => text.includes('Pixel 8'))).toEqual([false, true]);
  });

  test.each([
    [{ body: ' 123456789 ' }, 'The message needs at least 10 characters.'],
    [{ body: 'x'.repeat(2001) }, 'The message can have at most 2,000 characters.'],
    [{ category: 'praise' }, 'Choose a category.'],
  ])('refuses a bad message, case %#', async (fields, message) => {
    expect(await send(aSupportRequest(fields))).toMatchObject({ status: 400, body: { message } });
  });

  test('a ticket that could not be mailed is mailed later, once, and its address is not logged', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation();
    onMail.mockImplementationOnce(() => {
      throw new Error(`No such mailbox: ${account.email}`);
    });
    expect((await send(aSupportRequest())).status).toBe(200);
    expect(mailed()).toEqual([]);
    expect(log.mock.calls).toEqual([[expect.not.stringContaining(account.email)]]);
    log.mockRestore();

    server.clock.now += HOUR_MS;
    await server.runMaintenance();
    await server.runMaintenance();
    expect(mailed()).toHaveLength(1);
  });
});
