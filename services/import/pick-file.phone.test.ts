import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { neverPause } from '@/domain/import/pause';
import { openFile, readFile } from '@/domain/import/read-file';

import { pickFile } from './pick-file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function choose(bytes: Uint8Array, size = bytes.length) {
  const [original, copy] = [new File(Paths.document, 'log.csv'), new File(Paths.cache, 'copy.csv')];
  original.write(bytes);
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    if (copyToCacheDirectory) copy.write(bytes);
    return { assets: [{ name: 'log.csv', size, uri: (copyToCacheDirectory ? copy : original).uri }] };
  });
  return { original, copy };
}

test('the chosen file is read, and is left as it was with no copy behind', async () => {
  const { original, copy } = choose(Buffer.from('\uFEFFDate,Net,Place\n14 March 2026,500,Café 📚'));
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
  expect([original.exists, copy.exists]).toEqual([true, false]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
});

test('what is not UTF-8 is refused', async () => {
  choose(Buffer.from('Date,Place\n2026-03-14,Café', 'latin1'));
  await expect(openFile('', (await pickFile()).bytes, neverPause)).rejects.toThrow('CSV UTF-8');
});

test('a file over the limit is refused by its stated size', async () => {
  const { original, copy } = choose(Buffer.from('a'), 2e9);
  await expect(pickFile()).rejects.toThrow('over 50 MB');
  expect([original.exists, copy.exists]).toEqual([true, false]);
});

test('cancelling gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
