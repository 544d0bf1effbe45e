import fc from 'fast-check';

import { countText, readCount } from './count-text';

test.each([
  ['1600', 1600],
  ['1,600', 1600],
  ['1.600', 1600],
  ['1 600', 1600],
  ["1'600", 1600],
  ['1’600', 1600],
  ['1\u00A0600', 1600],
  ['1\u202F600', 1600],
  ['  1600\t', 1600],
  ['\u200E1,600\n', 1600],
  ['1,600 words', 1600],
  ['１６００', 1600],
  ['١٦٠٠', 1600],
  ['+500', 500],
  ['-200', -200],
  ['−200', -200],
  ['– 200', -200],
  ['-0', 0],
  ['007', 7],
  ['10,000,000', 10_000_000],
  ['1,00,000', 100_000],
  ['', null],
  ['  ', null],
])('%j is read as %p', (typed, count) => {
  expect(readCount(typed)).toBe(count);
});

test.each([
  '1.5',
  '12k',
  '1,60',
  '0.500',
  '1,600.50',
  '1,000.000',
  '16 00',
  '1e3',
  '0x10',
  '--5',
  '-',
  '5-',
  'words',
  '½',
  '10²',
])('%j is refused, not guessed at', (typed) => {
  expect(countText.safeParse(typed).error?.issues).toMatchObject([
    { message: expect.stringContaining('whole number') },
  ]);
});

test('a count reads back from the way any common locale writes it', () => {
  const locale = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN', 'sv', 'es', 'ar-EG', 'fa', 'bn', 'he');
  fc.assert(
    fc.property(fc.integer({ min: -10_000_000, max: 10_000_000 }), locale, (count, name) => {
      expect(readCount(count.toLocaleString(name))).toBe(count);
    }),
  );
});
