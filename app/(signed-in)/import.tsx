import { useLocalSearchParams } from 'expo-router';

import { ImportSheet } from '@/components/import/import-sheet';

export default function ImportRoute() {
  return <ImportSheet {...useLocalSearchParams<{ projectId?: string }>()} />;
}
