import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { removeSharedFiles, shareCsv } from './share-csv';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the export is written to a file, replacing the last, and handed to the share sheet', async () => {
  await shareCsv('writing.csv', 'an older and longer export');
  await shareCsv('writing.csv', 'type,café');
  const [uri, options] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/\/writing\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('type,café');
});

test('only the latest export stays in the cache, until it is removed', async () => {
  const names = () => Paths.cache.list().map(({ name }) => name);
  new File(Paths.cache, 'font.ttf').create();
  await shareCsv('writing-2027-01-05.csv', 'older');
  await shareCsv('writing-2027-01-06.csv', 'newer');
  expect(names().sort()).toEqual(['font.ttf', 'writing-2027-01-06.csv']);
  new File(Paths.cache, 'DocumentPicker', 'log.txt').create({ intermediates: true });
  await removeSharedFiles();
  expect(names()).toEqual(['font.ttf']);
});
