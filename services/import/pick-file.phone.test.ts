import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { neverPause } from '@/domain/import/pause';
import { openFile, readFile } from '@/domain/import/read-file';

import { pickFile } from './pick-file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function choose(bytes: Uint8Array): File {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  copy.create({ intermediates: true });
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'log.csv', uri: copy.uri }] });
  return copy;
}

test('the chosen file is read, and its copy leaves the cache', async () => {
  const copy = choose(Buffer.from('\uFEFFDate,Net,Place\n14 March 2026,500,Café 📚'));
  const { name, bytes } = await pickFile();
  const clock = { now: Date.parse('2027-01-06'), timeZone: 'UTC', dayEndHour: 0 };
  const { content } = await readFile(
    await openFile(name, bytes, neverPause),
    { roles: {} },
    clock,
    neverPause,
  );
  expect(content.histories[0].entries).toMatchObject([
    { session: { wordsAdded: 500, placeName: 'Café 📚' } },
  ]);
  expect(copy.exists).toBe(false);
});

test('Expo’s decoder refuses what is not UTF-8', async () => {
  choose(Buffer.from('Date,Place\n2026-03-14,Café', 'latin1'));
  await expect(openFile('', (await pickFile()).bytes, neverPause)).rejects.toThrow('CSV UTF-8');
});

test('cancelling gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
