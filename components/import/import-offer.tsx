import { router } from 'expo-router';

import { Button } from '@/components/common/button';
import { useAccessGate } from '@/hooks/use-access-gate';

/** For a project that has no sessions yet. */
export function ImportOffer({ projectId }: { projectId: string }) {
  const gate = useAccessGate();
  return (
    <Button
      label="Import earlier sessions"
      tone="plain"
      icon="download"
      onPress={gate(() => router.push({ pathname: '/import', params: { projectId } }))}
    />
  );
}
