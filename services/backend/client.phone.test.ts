import { connectBackend } from './backend';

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

test.each([
  ['readUser', 15_000],
  ['deleteAccount', 120_000],
])('%s is a time-out after %i ms, not a server that cannot be reached', async (call, limit) => {
  jest.useFakeTimers();
  const failed = jest.fn();
  connectBackend('http://127.0.0.1')[call]('token').catch(failed);
  await jest.advanceTimersByTimeAsync(limit - 1);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls).toMatchObject([[{ failure: { kind: 'timeout' } }]]);
});
