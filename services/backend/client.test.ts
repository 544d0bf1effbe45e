import { once } from 'node:events';
import { createServer } from 'node:http';

import { connectBackend } from './backend';

const credentials = { email: 'writer@example.com', password: 'correct horse' };

async function withServerAnswering(status, act) {
  const server = createServer((_, response) =>
    response.writeHead(status, { connection: 'close' }).end('<h1>Hotel Wi-Fi</h1>'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const backend = connectBackend(`http://127.0.0.1:${server.address().port}`);
  await act(backend).finally(() => once(server.close(), 'close'));
  return backend;
}

test.each([200, 401, 403, 502])(
  'a %i page from something other than the backend is only "unavailable"',
  (status) =>
    withServerAnswering(status, async (backend) => {
      const unavailable = { failure: { kind: 'unavailable' } };
      await expect(backend.signIn(credentials)).rejects.toMatchObject(unavailable);
      await expect(backend.deleteAccount('token', credentials.password)).rejects.toMatchObject(unavailable);
    }),
);

test('a port that nothing listens on is "unreachable"', async () => {
  const backend = await withServerAnswering(200, async () => {});
  await expect(backend.signIn(credentials)).rejects.toMatchObject({
    failure: { kind: 'unreachable' },
    message: 'The server cannot be reached. Check your connection.',
  });
});
