import fc from 'fast-check';

import { countHistory, outcomeOf } from './count-history';
import { workOutManuscript } from './manuscript';

const instant = fc.integer({ min: 1, max: 20 });
const count = fc.integer({ min: 0, max: 5000 });
const session = fc
  .record({
    endAt: instant,
    start: fc.option(count, { freq: 2 }),
    wordsEnd: fc.option(count, { freq: 3 }),
    change: fc.integer({ min: -500, max: 500 }),
    jumped: fc.boolean(),
    wordsRevised: fc.option(count),
  })
  .map(({ start, change, jumped, ...rest }) => {
    const closes = rest.wordsEnd !== null;
    const wordsStart = closes ? start : null;
    const wordsAdded = wordsStart === null ? change : rest.wordsEnd - wordsStart;
    const same = { phase: 'writing', timing: 'none', countedAt: null, wordsCut: null };
    return { ...same, ...rest, wordsStart, wordsAdded, countJumped: closes && jumped };
  });
const draft = fc.record({
  goal: fc.constantFrom('write', 'revise', 'cut'),
  startedAt: instant,
  startCount: count,
});
const basis = fc.record({
  startCount: count,
  startCountAt: fc.option(instant),
  drafts: fc.array(draft, { maxLength: 3 }).map((all) => all.sort((a, b) => a.startedAt - b.startedAt)),
});
const changesOf = (sessions) => new Map(sessions.map((s) => [s.id, s.changeUnknown ? null : s.wordsAdded]));

test('what would move is what does move, for any change of a session, the start count and the drafts', () => {
  const sessions = fc.array(session, { maxLength: 12, size: 'max' });
  const property = fc.property(
    sessions,
    fc.option(session),
    fc.nat(14),
    basis,
    basis,
    (some, edit, at, was, will) => {
      const before = workOutManuscript(
        was,
        some.map((each, index) => ({ ...each, id: `s${index}` })),
      );
      const id = `s${at}`;
      const added = edit ? [{ ...edit, id }] : [];
      const stored = some
        .map((each, index) => ({ ...each, id: `s${index}` }))
        .filter((each) => each.id !== id);
      const after = workOutManuscript(will, [...stored, ...added]);

      const { knockOns, ...totals } = outcomeOf(countHistory(was, before.sessions, id), added, will);
      expect(totals).toEqual({ totalBefore: before.total, total: after.total, gained: after.gained });
      const old = changesOf(before.sessions);
      const moved = [...changesOf(after.sessions)].filter(
        ([other, change]) => other !== id && old.get(other) !== change,
      );
      expect(new Map(knockOns.map(({ session: moves, change }) => [moves.id, change]))).toEqual(
        new Map(moved),
      );
    },
  );
  fc.assert(property, { numRuns: 1000 });
});
