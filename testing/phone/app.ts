import { configure } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { createElement } from 'react';

/** The first test in a file compiles every screen as it goes. */
export const APP_TEST_LIMIT_MS = 300_000;

const TIMERS = [
  ...['setTimeout', 'setInterval', 'setImmediate', 'clearTimeout', 'clearInterval', 'clearImmediate'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'nextTick', 'queueMicrotask', 'hrtime'],
];

/** Starts the whole app at `now`. Its timers are real, and its clock runs, but can be moved on. */
export function launchApp(now: number): void {
  configure({ asyncUtilTimeout: APP_TEST_LIMIT_MS / 3 });
  // Answers from SQLite and the server come when they will, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: TIMERS });
  // `renderRouter` would fake every timer, and so cut the server's answers short.
  render(createElement(ExpoRoot, { context: getMockContext('./app'), location: '/' }));
}

export const nativeScreens = () => screen.UNSAFE_root.findAll(({ type }) => /^RNS(Modal)?Screen$/.test(type));

export const letTimePass = (ms: number) => jest.advanceTimersByTime(ms);

export async function press(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function fill(values: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(values)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

// Waits that outlast the app, such as the cache's, would keep Jest from ending.
const waits = jest.spyOn(globalThis, 'setTimeout');
afterAll(() => waits.mock.results.forEach(({ value }) => clearTimeout(value)));
afterEach(() => void jest.useRealTimers());
