import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { requireSmallEnough } from '@/domain/import/decode';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Any type is offered, because Android's providers give CSV files many. Null if the writer cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android reads the original in place, and Expo Go there may not read the picker's copy.
  const copied = Platform.OS !== 'android';
  const asset = (await getDocumentAsync({ copyToCacheDirectory: copied })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    requireSmallEnough(asset.size ?? 0);
    return { name: asset.name, bytes: await file.bytes() };
  } finally {
    if (copied) file.delete();
  }
}
