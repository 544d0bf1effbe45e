import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { requireSmallEnough } from '@/domain/import/table';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Any type is offered, because Android's providers give CSV files many. Null if the writer cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    requireSmallEnough(copy.size);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}
