import { z } from 'zod';

import { createClient } from './client';

/** A server that never answers. Android ends such a request with `error`, not `timeout` (NetworkEventUtil.kt). */
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = class {
    onloadend = null;
    open() {}
    setRequestHeader() {}
    abort() {}
    send() {
      const end =
        jest.requireActual('react-native').Platform.OS === 'android' ? this.onerror : this.ontimeout;
      if (this.timeout) setTimeout(() => end({}), this.timeout);
    }
  };
  return jest.requireActual('axios');
});

test('a call that takes 15 seconds is a time-out, not a server that cannot be reached', async () => {
  jest.useFakeTimers();
  const failed = jest.fn();
  createClient('http://127.0.0.1')('POST /sync', { responseSchema: z.unknown() }).catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls).toMatchObject([[{ failure: { kind: 'timeout' } }]]);
});
