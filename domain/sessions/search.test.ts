import { excerptOf, searchTerms, searchTextOf, sessionsMatching } from './search';

const finds = (query, notes, place = null) =>
  sessionsMatching([{ id: 'a' }], searchTerms(query), new Map([['a', searchTextOf(notes, place)]])).length ===
  1;

test.each([
  ['ines', 'Inês has not seen it'],
  ['INÊS', 'ines'],
  ['café', 'cafe\u0301'],
  ['strasse', 'Die STRAẞE'],
  ['lodz soren', 'Søren in Łódź'],
  ["ines's", 'Ines’s letter'],
  ['istanbul', 'İSTANBUL'],
  ['οδος', 'ΟΔΌΣ'],
  ['ёлка', 'Елка'],
  ['港', '夜の港で'],
  ['  50%  (a.b) ', '50% of (a.b)'],
])('%j finds %j', (query, notes) => expect(finds(query, notes)).toBe(true));

test.each([
  ['.*', 'anything'],
  ['a_c', 'abc'],
  ['quay storm', 'the quay'],
  ['किताब', 'कतब'],
])('%j does not find %j', (query, notes) => expect(finds(query, notes)).toBe(false));

test('words may come from the note and the place together', () => {
  expect(finds('quay cafe', 'On the quay', 'Café Nero')).toBe(true);
});

test('the excerpt begins at a word shortly before the match, though folding moved it', () => {
  const notes = `${'Straße été '.repeat(100)}then Inês reads the letter`;
  expect(excerptOf(notes, ['ines'])).toMatch(/^…(été |Straße ){1,4}then Inês reads the letter$/);
  expect(excerptOf('Short note', ['library'])).toBe('Short note');
  expect(excerptOf('word '.repeat(100), ['word'])).toBe(`${'word '.repeat(60)}…`);
});
