import fc from 'fast-check';

import { HOUR_MS } from '../time-units';
import { aSession } from '@/testing/records';

import { workOutManuscript } from './manuscript';
import { speedOf } from './measures';

/** An hour's session on each even hour, the first ending at 1:00. */
function workOut(basis, sessions) {
  const { sessions: workedOut, ...sums } = workOutManuscript(
    { startCount: 1000, startCountAt: null, drafts: [], ...basis },
    sessions.map((fields, index) =>
      aSession(
        { id: '' },
        { startAt: 2 * index * HOUR_MS, endAt: (2 * index + 1) * HOUR_MS, wordsAdded: 0, ...fields },
      ),
    ),
  );
  return { ...sums, changes: workedOut.map(({ wordsAdded }) => wordsAdded), speeds: workedOut.map(speedOf) };
}

test('sessions up to the start count’s moment move no total, and the first count has no known change', () => {
  expect(
    workOut({ startCountAt: 3 * HOUR_MS }, [{ wordsEnd: 400 }, { wordsEnd: 900 }, { wordsEnd: 1200 }]),
  ).toMatchObject({ total: 1200, changes: [0, 500, 200], speeds: [null, 500, 200] });
});

test('a jump moves the total to the count, and credits only the change from a typed start', () => {
  expect(
    workOut({}, [
      { wordsEnd: 20_000, countJumped: true },
      { wordsStart: 20_500, wordsEnd: 21_000, wordsAdded: 500, countJumped: true },
    ]),
  ).toMatchObject({ total: 21_000, changes: [0, 500], speeds: [null, 500] });
});

test.each([
  ['write', 300, { total: 300, gained: 300 }],
  ['revise', 1400, { total: 1400, gained: 2000 }],
  ['cut', 1400, { total: 1400, gained: 100 }],
])('a draft to %s has its own gains', (goal, wordsEnd, expected) => {
  const drafts = [{ goal, startedAt: 3 * HOUR_MS, startCount: 0 }];
  const sessions = [
    { wordsEnd: 1500, wordsRevised: 70 },
    { wordsEnd, wordsRevised: 2000 },
  ];
  expect(workOut({ drafts }, sessions)).toMatchObject(expected);
});

test('the start count never replaces a rewrite that began before its moment', () => {
  const drafts = [{ goal: 'write', startedAt: 0, startCount: 0 }];
  expect(workOut({ startCountAt: 9 * HOUR_MS, drafts }, [{ wordsEnd: 300 }]).total).toBe(300);
});

test.each([
  ['share the next count by time', { wordsEnd: 1900 }, [450, 450]],
  ['and an Editing count after them have no speed', { wordsEnd: 1900, phase: 'editing' }, [null, null]],
  ['have no speed before a typed start', { wordsStart: 0, wordsEnd: 900, wordsAdded: 900 }, [null, 900]],
  ['have no speed with no count after them', { wordsCut: 0 }, [null, 0]],
])('blank counts %s', (_, next, speeds) => {
  expect(workOut({}, [{}, next]).speeds).toEqual(speeds);
});

test('closing counts give the same changes in whatever order the sessions come', () => {
  const counts = fc.array(fc.nat(5000), { minLength: 1, maxLength: 150, size: 'max' });
  const sessions = counts.chain((ends) =>
    fc.shuffledSubarray(
      ends.map((wordsEnd, index) => ({
        id: String(index).padStart(3, '0'),
        // In pairs that end together, so that ids settle half of the order.
        endAt: index % 3 === 0 ? 0 : index >> 1,
        countedAt: index % 3 === 0 ? index >> 1 : null,
        wordsStart: null,
        wordsEnd,
        wordsAdded: 0,
        change: wordsEnd - (ends[index - 1] ?? 100),
      })),
      { minLength: ends.length },
    ),
  );
  fc.assert(
    fc.property(sessions, (given) => {
      expect(workOutManuscript({ startCount: 100, startCountAt: null, drafts: [] }, given).sessions).toEqual(
        given.map((session) => ({ ...session, wordsAdded: session.change })),
      );
    }),
  );
});
