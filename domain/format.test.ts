import fc from 'fast-check';

import {
  formatCount,
  formatDuration,
  formatNumber,
  formatProgress,
  formatSpeed,
  formatStopwatch,
} from './format';
import { wordsPerHour } from './sessions/measures';

test.each([
  [0, '0m'],
  [0.2, '1s'],
  [59, '59s'],
  [59.6, '1m'],
  [1800, '30m'],
  [3599, '1h 00m'],
  [7199, '2h 00m'],
  [3_600_000, '1,000h 00m'],
])('%p seconds read %s', (seconds, text) => expect(formatDuration(seconds)).toBe(text));

test('no duration reads 60 minutes or 60 seconds', () => {
  fc.assert(
    fc.property(fc.nat(30), fc.double({ min: 3500, max: 3600, noNaN: true }), (hours, rest) => {
      expect(formatDuration(hours * 3600 + rest) + formatDuration(rest / 60)).not.toMatch(/60[ms]/);
    }),
  );
});

test('the stopwatch shows hours only once there are some', () => {
  expect([0, 3599, 3600, 90_061].map(formatStopwatch)).toEqual(['00:00', '59:59', '1:00:00', '25:01:01']);
});

test('numbers have a real minus sign, and zero has none', () => {
  expect([-200, -0.4, -0, 1600].map(formatNumber)).toEqual(['−200', '0', '0', '1,600']);
  expect([-1, 1, 2].map((count) => formatCount(count, 'word'))).toEqual(['−1 word', '1 word', '2 words']);
});

test('progress is 100% only once the target is reached', () => {
  expect([1.25, 99.999, 100].map(formatProgress)).toEqual(['1.25%', '99.99%', '100%']);
});

test('a session has a speed from one minute on', () => {
  expect([59, 60].map((seconds) => formatSpeed(wordsPerHour(20, seconds)))).toEqual(['—', '1,200']);
});
