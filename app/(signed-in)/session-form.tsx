import { useLocalSearchParams } from 'expo-router';

import { SessionSheet, type SessionSheetParams } from '@/components/sessions/session-sheets';

export default function SessionFormRoute() {
  return <SessionSheet {...useLocalSearchParams<SessionSheetParams>()} />;
}
