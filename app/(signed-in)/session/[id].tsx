import { useLocalSearchParams } from 'expo-router';

import { SessionScreen } from '@/components/sessions/session-screen';

export default function SessionRoute() {
  return <SessionScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
