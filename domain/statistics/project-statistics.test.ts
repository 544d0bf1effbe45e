import fc from 'fast-check';

import { answerCase, caseSchema } from '../../scripts/statistics-case';
import { naiveAnswer } from '@/testing/statistics/naive-statistics';
import { CASE_FILES, anyBook, anyCase, nearly, readCase, withoutFindings } from '@/testing/statistics/cases';
import { PHASES } from '../phases';

const answer = (input) => withoutFindings(answerCase(input));

// As on a phone that has travelled, `Date`'s own zone is none of the cases'.
beforeEach(() => setTimeZone('Pacific/Chatham'));
afterEach(() => jest.restoreAllMocks());

describe.each(CASE_FILES)('%s', (file) => {
  const { expected, ...input } = readCase(file);

  test('gives its expected answer, without asking `Date` for the local time', () => {
    const local = Object.getOwnPropertyNames(Date.prototype).filter((name) =>
      /^(get(?!UTC|Time$)|toLocale)/.test(name),
    );
    for (const name of local) jest.spyOn(Date.prototype, name).mockReturnValue(NaN);
    expect(answer(caseSchema.parse(input))).toEqual(nearly(expected));
  });

  test('is also passed by the naive statistics', () => {
    expect(naiveAnswer(caseSchema.parse(input))).toEqual(nearly(expected));
  });
});

test.each([
  ['around awkward clock changes', anyCase()],
  ['on books in any kind of draft', anyBook()],
])('agrees with the naive statistics %s', (_, cases) => {
  fc.assert(
    fc.property(cases, (input) => {
      expect(answer(input)).toEqual(nearly(naiveAnswer(input)));
    }),
    { numRuns: 100 },
  );
});

test('the four phases add up to All', () => {
  fc.assert(
    fc.property(anyCase(), (input) => {
      const figures = answer(input);
      const overPhases = (key) => PHASES.reduce((sum, phase) => sum + figures[phase][key], 0);
      for (const key of Object.keys(figures.all).filter((key) =>
        /^(words|seconds|totalSeconds|sessionCount)/.test(key),
      )) {
        expect(overPhases(key)).toBeCloseTo(figures.all[key], 6);
      }
    }),
  );
});

test('the order of the sessions changes nothing, even when some start together', () => {
  fc.assert(
    fc.property(anyCase(), (input) => {
      const twins = input.sessions.map((session, index) => ({
        ...session,
        id: `${session.id} again`,
        placeName: ['Desk', 'desk', 'Attic'][index % 3],
      }));
      const sessions = [...input.sessions, ...twins];
      const inOrder = answer({ ...input, sessions: sessions.toSorted((a, b) => a.startAt - b.startAt) });
      expect(answer({ ...input, sessions })).toEqual(nearly(inOrder));
      expect(answer({ ...input, sessions: sessions.toReversed() })).toEqual(nearly(inOrder));
    }),
  );
});
