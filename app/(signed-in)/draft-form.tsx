import { useLocalSearchParams } from 'expo-router';

import { DraftSheet } from '@/components/drafts/draft-sheet';
import type { DraftFormParams } from '@/components/drafts/open-draft-form';

export default function DraftFormRoute() {
  return <DraftSheet {...useLocalSearchParams<DraftFormParams>()} />;
}
