import fc from 'fast-check';

import { seededChance } from '@/scripts/sample-chance';
import { aCalendar } from '@/testing/calendar';

import { dayCount } from '../calendar';
import { PHASES, PHASE_FILTERS } from '../phases';
import { DRAFT_GOALS } from '../records';
import { workOutManuscript } from '../sessions/manuscript';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time-units';
import { medianOf } from './median';
import { phaseStatisticsOf } from './phase-statistics';
import { streaksOf } from './streaks';
import { keepingTallies, tallySessions } from './tally';
import { msOf } from './totals';

const NOW = Date.parse('2027-01-06T18:00Z');
const CALENDAR = aCalendar(NOW, { timeZone: 'UTC' });
const HISTORY_MINUTES = 300 * 24 * 60;

/** An untidy session: it may be blank, jump, have a typed start, or be counted days away from its end. */
function sessionAt(chance, minutesAgo, blanks) {
  const startAt = NOW - minutesAgo * MINUTE_MS;
  const isBlank = chance.happens(blanks);
  const wordsEnd = isBlank || chance.happens(0.2) ? null : chance.between(1000, 9000);
  const wordsAdded = isBlank ? 0 : chance.between(-300, 900);
  return {
    id: chance.id(),
    phase: chance.pick([...PHASES, 'writing', 'writing']),
    timing: chance.pick(['clock', 'clock', 'clock', 'length', 'none']),
    startAt,
    wallStart: startAt,
    endAt: startAt + chance.between(30_000, 9 * HOUR_MS),
    pausedSeconds: 0,
    countedAt: chance.happens(0.02) ? startAt + chance.between(-40, 5) * DAY_MS : null,
    wordsStart: wordsEnd !== null && chance.happens(0.1) ? wordsEnd - wordsAdded : null,
    wordsEnd,
    wordsAdded,
    countJumped: wordsEnd !== null && chance.happens(0.05),
    wordsCut: chance.happens(0.1) ? 400 : null,
    wordsRevised: chance.happens(0.2) ? 1500 : null,
    placeName: chance.pick([null, 'Home', 'Library']),
    latitude: null,
    longitude: null,
  };
}

const inOrder = (sessions) => sessions.sort((a, b) => a.wallStart - b.wallStart);
const historyOf = (chance, blanks) =>
  inOrder(Array.from({ length: 900 }, () => sessionAt(chance, chance.between(0, HISTORY_MINUTES), blanks)));

function workOut(basis, sessions, before) {
  const manuscript = workOutManuscript(basis, sessions, before?.manuscript);
  return { manuscript, tally: tallySessions(manuscript.sessions, CALENDAR, before?.tally) };
}

/** Where runs of lengths or of days are divided depends on the checkpoints. */
function undivided(name, value) {
  if (name === 'lengths') return value.flatMap((run) => [...run]).sort((a, b) => a - b);
  if (name === 'runs')
    return value.flatMap((run) =>
      Array.from({ length: dayCount(run) }, (_, day) => [run.first + day, run.utcOffset]),
    );
  if (name === 'openRun') return undefined;
  if (name === 'bestDays') return [value.words, value.time, value.revised, value.changed];
  return value instanceof Map ? [...value] : value;
}

/** All but the checkpoints, as text, which is much quicker to compare. */
const textOf = ({ manuscript: { total, gained }, tally: { checkpoints, ...tally } }) =>
  JSON.stringify({ total, gained, tally }, undivided);

test('the result after any series of saves is that from cold, and leaves earlier results alone', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(0.1, 0.6, 0.995), (seed, blanks) => {
      const chance = seededChance(seed);
      const anyAgo = () => chance.between(0, HISTORY_MINUTES / chance.pick([1, 3, 12, 100]));
      const startedAt = NOW - anyAgo() * MINUTE_MS;
      const basis = {
        startCount: 1000,
        startCountAt: chance.pick([null, NOW - anyAgo() * MINUTE_MS]),
        drafts: chance.pick([[], [{ goal: chance.pick(DRAFT_GOALS), startedAt, startCount: 0 }]]),
      };
      let sessions = historyOf(chance, blanks);
      const first = workOut(basis, sessions);
      const firstText = textOf(first);
      for (let save = 0, latest = first; save < 6; save++) {
        const from = sessions.length - 1 - Math.floor((anyAgo() / HISTORY_MINUTES) * (sessions.length - 1));
        const kept = sessions.toSpliced(from, chance.pick([0, 1, 1, 80]));
        const added = Array.from({ length: chance.pick([0, 1, 1, 80]) }, () =>
          sessionAt(chance, anyAgo(), chance.pick([0, blanks])),
        );
        sessions = inOrder([...kept, ...added]);
        latest = workOut(basis, sessions, latest);
        expect(textOf(latest) === textOf(workOut(basis, sessions))).toBe(true);
      }
      expect(textOf(first) === firstText).toBe(true);
    }),
    { numRuns: 15, endOnFailure: true },
  );
});

test('a new session leaves older history unread', () => {
  const chance = seededChance(1);
  const basis = { startCount: 0, startCountAt: null, drafts: [] };
  const sessions = historyOf(chance, 0.3).map((session) => ({ ...session, countedAt: null }));
  const before = workOutManuscript(basis, sessions);
  const after = workOutManuscript(
    basis,
    [...sessions, { ...sessionAt(chance, -600, 0), countedAt: null }],
    before,
  );
  expect(after.sessions.slice(0, 800).every((session, index) => session === before.sessions[index])).toBe(
    true,
  );

  const tallyOf = keepingTallies();
  const [earlier, later] = [before, after].map((each) => tallyOf(each.sessions, CALENDAR));
  expect(later.days.at(-40)).toBe(earlier.days.find(({ day }) => day === later.days.at(-40).day));
  expect(tallyOf(after.sessions, CALENDAR)).toBe(later);
  expect(tallyOf(after.sessions, { ...CALENDAR, dayEndHour: 3 }).days).toEqual(
    tallySessions(after.sessions, { ...CALENDAR, dayEndHour: 3 }).days,
  );
});

test('a session that is new just after a checkpoint joins the day before it', () => {
  const sessions = historyOf(seededChance(2), 0.1);
  const before = tallySessions(sessions, CALENDAR);
  const { walked } = before.checkpoints.at(-1);
  const saved = sessions.toSpliced(walked, 0, { ...sessions[walked - 1] });
  expect(tallySessions(saved, CALENDAR, before).days).toEqual(tallySessions(saved, CALENDAR).days);
});

test.each([3, 4, 5])('medians, streaks and best days take no notice of checkpoints (seed %i)', (seed) => {
  const tally = tallySessions(historyOf(seededChance(seed), 0.1), CALENDAR);
  expect(tally.checkpoints.length).toBeGreaterThan(1);
  for (const filter of PHASE_FILTERS) {
    const { days, ...figures } = phaseStatisticsOf(tally, filter, 0, CALENDAR, []);
    const own = tally.sessions.filter(({ phase }) => [phase, 'all'].includes(filter));
    const lengths = own
      .map(msOf)
      .filter(Boolean)
      .sort((a, b) => a - b);
    expect(figures).toMatchObject({
      ...streaksOf(
        days.map(({ day, utcOffset }) => ({ first: day, last: day, utcOffset })),
        CALENDAR,
        [],
      ),
      medianSessionSeconds: medianOf(lengths) / 1000,
      longestSessionSeconds: lengths.at(-1) / 1000,
      bestDayByWords: days.toSorted((a, b) => b.words - a.words)[0],
    });
  }
});
