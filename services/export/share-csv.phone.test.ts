import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareCsv } from './share-csv';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the export is written to a file, replacing the last, and handed to the share sheet', async () => {
  await shareCsv('writing.csv', 'an older and longer export');
  await shareCsv('writing.csv', 'type,café');
  const [uri, options] = shareAsync.mock.calls[1];
  expect(uri).toMatch(/\/writing\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toBe('type,café');
});
