import { execFileSync } from 'node:child_process';

// A process takes its locale when it starts, so each needs its own.
const SAMPLES = `
  const f = require('./domain/format.ts');
  const day = Date.parse('2027-01-06') / 86400000;
  console.log([
    f.formatMonth(day), f.formatYear(day), f.formatLongDay(day), f.formatDateWithWeekday(day - 9, day),
    f.formatDuration(7200), f.formatNumber(-12345), f.formatProgress(1.25),
    f.formatTimeOfDay(6), f.formatWallClock(Date.parse('2027-01-06T12:05Z')),
  ].join(' | '));`;

test.each([
  ['en_GB', 'Wednesday 6 January | Mon 28 Dec 2026 | 2h 00m | −12,345 | 1.25% | 6:00 | 12:05'],
  ['en_US', 'Wednesday, January 6 | Mon, Dec 28, 2026 | 2h 00m | −12,345 | 1.25% | 6 AM | 12:05 PM'],
  ['de_DE', 'Wednesday 6 January | Mon 28 Dec 2026 | 2h 00m | −12.345 | 1,25% | 6:00 | 12:05'],
  ['fa_IR', 'Wednesday 6 January | Mon 28 Dec 2026 | 2h 00m | −12,345 | 1.25% | 6:00 | 12:05'],
  ['ar_EG', 'Wednesday 6 January | Mon 28 Dec 2026 | 2h 00m | −12,345 | 1.25% | 6 AM | 12:05 PM'],
  ['th_TH', 'Wednesday 6 January | Mon 28 Dec 2026 | 2h 00m | −12,345 | 1.25% | 6:00 | 12:05'],
])('%s has Gregorian months, English names and one kind of digit', (locale, expected) => {
  const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SAMPLES], {
    env: { ...process.env, LC_ALL: `${locale}.UTF-8` },
    encoding: 'utf8',
  });
  expect(printed.trim()).toBe(`January | 2027 | ${expected}`);
});
