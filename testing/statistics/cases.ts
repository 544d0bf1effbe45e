import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time-units';

import { WEEK_STARTS, isoOfDay } from '../../domain/calendar';
import { PHASES } from '../../domain/phases';
import { DRAFT_GOALS } from '../../domain/records';
import { caseSchema } from '../../scripts/statistics-case';

export const CASES_FOLDER = join(__dirname, '../../fixtures/statistics');
export const CASE_FILES = readdirSync(CASES_FOLDER);
export const readCase = (file) => JSON.parse(readFileSync(join(CASES_FOLDER, file), 'utf8'));

/** Lets fractions differ in their last digits. Whole numbers, and the sign of zero, must match exactly. */
export function nearly(expected) {
  if (typeof expected === 'number')
    return expected === 0 ? 0 : expect.closeTo(expected, Math.abs(expected) < 1e6 ? 6 : 3);
  if (expected === null || typeof expected !== 'object') return expected;
  if (Array.isArray(expected)) return expected.map(nearly);
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, nearly(value)]));
}

/** Cases give no findings, which are judged on simulated writers instead. */
export const withoutFindings = (answer) =>
  Object.fromEntries(Object.entries(answer).map(([key, { findings, ...figures }]) => [key, figures]));

/** Each instant is a change of the clocks, or the turn of a year, that is awkward in its own way. */
export const AWKWARD_TIMES = [
  ['America/New_York', '2026-03-08T07:00Z'],
  ['Europe/Berlin', '2025-10-26T01:00Z'],
  ['Australia/Lord_Howe', '2026-04-04T15:00Z'], // by half an hour
  ['America/Santiago', '2026-09-06T04:00Z'], // midnight is skipped
  ['America/St_Johns', '2010-11-07T02:31Z'], // back into the day before
  ['Africa/Casablanca', '2024-03-10T02:00Z'],
  ['Pacific/Apia', '2011-12-30T10:00Z'], // a whole day is skipped
  ['Asia/Kathmandu', '2026-12-31T18:15Z'],
  ['Pacific/Kiritimati', '2028-02-29T10:00Z'],
];

const within = (span) =>
  fc.integer({ min: -span / MINUTE_MS, max: span / MINUTE_MS }).map((minutes) => minutes * MINUTE_MS);

/** Small sets of round values make ties common. */
const anySession = (centre, span) =>
  fc
    .record({
      phase: fc.constantFrom(...PHASES, 'writing'),
      offset: fc.oneof(within(2 * HOUR_MS), within(9 * DAY_MS), within(span)),
      ms: fc.oneof(fc.constantFrom(59_999, MINUTE_MS, HOUR_MS), fc.integer({ min: 1, max: DAY_MS })),
      id: fc.uuid(),
      timing: fc.constantFrom('clock', 'clock', 'clock', 'length', 'none'),
      timeZone: fc.option(fc.constantFrom(...AWKWARD_TIMES.map(([zone]) => zone)), { freq: 2 }),
      pausedSeconds: fc.constantFrom(0, 0, 120, 3600, 40 * 86_400),
      countedAt: fc.constantFrom(null, null, null, centre, centre + HOUR_MS),
      closing: fc.option(fc.oneof(fc.constantFrom(0, 100_000), fc.nat(200_000)), { freq: 2 }),
      typedStart: fc.boolean(),
      jumped: fc.constantFrom(false, false, false, true),
      wordsCut: fc.constantFrom(null, null, 0, 300, 900),
      wordsRevised: fc.constantFrom(null, null, 1500, 4321),
      wordsAdded: fc.oneof(fc.constantFrom(0, 0, 500, -500), fc.integer({ min: -100_000, max: 100_000 })),
      placeName: fc.constantFrom(null, null, 'Home', 'home', 'Corner Café', 'corner  cafe\u0301'),
      fix: fc.constantFrom([null, null], [51.5305, -0.0004], [51.5301, 0.0004], [-33.8685, 151.2095], [0, 0]),
      deletedAt: fc.constantFrom(null, null, null, null, centre),
    })
    .map(({ offset, ms, fix: [latitude, longitude], closing, typedStart, jumped, ...session }) => ({
      ...session,
      wordsStart:
        typedStart && closing >= Math.max(1, session.wordsAdded) ? closing - session.wordsAdded : null,
      wordsEnd: closing,
      countJumped: jumped && closing !== null,
      startAt: centre + offset,
      endAt: centre + offset + ms + session.pausedSeconds * 1000,
      latitude,
      longitude,
    }));

const anyDaysOff = fc.oneof(fc.constant([]), fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 }));
const anyDeadline = (centre) =>
  fc.option(within(30 * DAY_MS).map((offset) => isoOfDay(Math.floor((centre + offset) / DAY_MS))));
const anyInstant = (centre) =>
  fc.oneof(
    fc.constantFrom(centre, centre + HOUR_MS),
    within(9 * DAY_MS).map((offset) => centre + offset),
  );

const anyDraft = (centre, startedAt, mostWords) =>
  fc.record({
    goal: fc.constantFrom(...DRAFT_GOALS),
    startedAt,
    startCount: fc.nat(5000),
    targetWords: fc.integer({ min: 1, max: mostWords }),
    dailyGoalWords: fc.constant(null),
    deadline: anyDeadline(centre),
    deletedAt: fc.constant(null),
  });

/** A parsed case whose sessions lie up to `spanDays` either side of an awkward time. */
export const anyCase = (spanDays = 400) =>
  fc.constantFrom(...AWKWARD_TIMES).chain(([timeZone, time]) => {
    const centre = Date.parse(time);
    return fc.record({
      timeZone: fc.constant(timeZone),
      now: within(9 * DAY_MS).map((offset) => centre + offset),
      weekStart: fc.constantFrom(...WEEK_STARTS),
      dayEndHour: fc.integer({ min: 0, max: 6 }),
      project: fc.record({
        startCount: fc.nat(5000),
        targetWords: fc.option(fc.integer({ min: 1, max: 3_000_000 })),
        dailyGoalWords: fc.option(fc.integer({ min: 1, max: 5000 })),
        deadline: anyDeadline(centre),
        startCountAt: fc.oneof(fc.constantFrom(null, 0), anyInstant(centre)),
        status: fc.constantFrom('active', 'active', 'active', 'paused'),
      }),
      daysOff: anyDaysOff,
      drafts: fc.array(anyDraft(centre, anyInstant(centre), 300_000), { maxLength: 2 }),
      sessions: fc.uniqueArray(anySession(centre, spanDays * DAY_MS), {
        maxLength: 40,
        size: 'max',
        selector: ({ startAt }) => startAt,
      }),
    });
  });

const BOOK_NOW = Date.parse('2027-01-06T20:00Z');

/** A parsed case with work on most of the last weeks' days, in any kind of draft, so that it has finishes. */
export const anyBook = () =>
  fc
    .record({
      daysLater: fc.nat(6),
      daysOff: anyDaysOff,
      targetWords: fc.integer({ min: 30_000, max: 90_000 }),
      deadline: anyDeadline(BOOK_NOW + 28 * DAY_MS),
      drafts: fc.array(
        anyDraft(
          BOOK_NOW + 28 * DAY_MS,
          fc.nat(1100).map((hours) => BOOK_NOW - hours * HOUR_MS),
          60_000,
        ),
        { maxLength: 2 },
      ),
      sign: fc.constantFrom(1, 1, -1),
      work: fc.array(
        fc.record({
          daysAgo: fc.nat(44),
          phase: fc.constantFrom(...PHASES),
          words: fc.oneof(
            { weight: 12, arbitrary: fc.integer({ min: -200, max: 900 }) },
            fc.constantFrom(0, 0, 20_000),
          ),
          wordsRevised: fc.option(fc.integer({ min: 1, max: 3000 }), { freq: 3 }),
        }),
        { maxLength: 60, size: 'max' },
      ),
    })
    .map(({ daysLater, daysOff, drafts, sign, work, ...targets }) => {
      const now = BOOK_NOW + daysLater * DAY_MS;
      const sessions = work.map(({ daysAgo, words, ...fields }, index) => [
        now - daysAgo * DAY_MS - 9 * HOUR_MS + index * MINUTE_MS,
        45,
        0 + sign * words,
        fields,
      ]);
      return {
        ...aCase(new Date(now).toISOString(), { startCount: 30_000, ...targets }, sessions),
        daysOff,
        drafts,
      };
    });

/** A parsed case from what a file would hold. A session is its start, its minutes, its change and any other fields. */
export function aCase(now, project, sessions, rules = {}) {
  return caseSchema.parse({
    timeZone: 'UTC',
    now,
    project,
    ...rules,
    sessions: sessions.map(([start, minutes, wordsAdded, fields]) => ({
      phase: 'writing',
      startAt: new Date(start).toISOString(),
      endAt: new Date(+new Date(start) + minutes * MINUTE_MS).toISOString(),
      wordsAdded,
      ...fields,
    })),
  });
}

/** `count` starts, `every` days apart, of which `last` is the latest. */
export const startsUpTo = (last, count, every = 1) =>
  Array.from({ length: count }, (_, back) => Date.parse(last) - back * every * DAY_MS);
