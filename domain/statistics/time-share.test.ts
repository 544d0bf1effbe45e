import fc from 'fast-check';

import { PHASES } from '../phases';
import { timeShareOf, wholePercents } from './time-share';

const shareOf = (times) => timeShareOf((phase) => times[PHASES.indexOf(phase)]);

test('three equal phases show as 34, 33 and 33', () => {
  expect(Object.values(wholePercents(shareOf([1, 0, 1, 1])))).toEqual([34, 0, 33, 33]);
});

test('shown shares add up to 100, each within a point of the truth', () => {
  const anyTimes = fc.array(fc.nat(), { minLength: 4, maxLength: 4 }).filter((times) => times.some(Boolean));
  fc.assert(
    fc.property(anyTimes, (times) => {
      const share = shareOf(times);
      const shown = wholePercents(share);
      expect(PHASES.reduce((sum, phase) => sum + shown[phase], 0)).toBe(100);
      for (const phase of PHASES) expect(Math.abs(shown[phase] - share[phase])).toBeLessThan(1);
    }),
  );
});
