import fc from 'fast-check';
import { unparse } from 'papaparse';

import { neverPause } from './pause';
import { readTable } from './table';

test('a long file gives the same cells wherever its chunks end', async () => {
  const unit = fc.constantFrom('"', ',', ';', '\n', '\r\n', ' ', '📚', 'word');
  const note = fc.string({ unit, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fc.array(note, { minLength: 5, maxLength: 20 }), fc.boolean(), async (notes, quotes) => {
      const rows = Array.from({ length: 8000 }, (_, at) => ['2026-03-14', notes[at % notes.length], `${at}`]);
      const file = unparse([['Date', 'Notes', 'Net'], ...rows], { quotes });
      const read = [];
      await (await readTable(file, neverPause)).forEachRow(neverPause, (row) => read.push(row));
      const expected = rows.map((cells, at) => ({ number: at + 2, cells }));
      expect(JSON.stringify(read) === JSON.stringify(expected)).toBe(true);
    }),
    { numRuns: 20 },
  );
});
