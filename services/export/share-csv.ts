import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The file outlives the share sheet, because the app that receives it may read it later. */
export async function shareCsv(name: string, csv: string): Promise<void> {
  await removeSharedFiles();
  const file = new File(Paths.cache, name);
  file.create();
  file.write(csv);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}

/** Exports, and the folder where the document picker copies a file that is chosen for import. */
const SHARED = /\.csv$|^DocumentPicker$/;

export async function removeSharedFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) if (SHARED.test(entry.name)) entry.delete();
}
