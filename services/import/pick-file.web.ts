import { getDocumentAsync } from 'expo-document-picker';

import { requireSmallEnough } from '@/domain/import/decode';

import type { PickedFile } from './pick-file';

export async function pickFile(): Promise<PickedFile | null> {
  // The picker would otherwise read the whole file, however large, before its size is known.
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  requireSmallEnough(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
