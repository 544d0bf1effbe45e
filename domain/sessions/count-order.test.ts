import fc from 'fast-check';

import { withWorkedOutChanges } from './counts';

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
      expect(withWorkedOutChanges(100, given)).toEqual(
        given.map((session) => ({ ...session, wordsAdded: session.change })),
      );
    }),
  );
});
