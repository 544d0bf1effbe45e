import { router } from 'expo-router';

import { Button } from '@/components/common/button';
import { useAccessGate } from '@/hooks/use-access-gate';

interface Props {
  tone: 'primary' | 'soft' | 'plain';
  projectId?: string;
  phase?: string;
}

export function LogSessionButton({ tone, projectId, phase }: Props) {
  const gated = useAccessGate();
  const open = () => router.push({ pathname: '/session-form', params: { projectId, phase } });
  return <Button label="Log a session" icon="add" tone={tone} onPress={gated(open)} />;
}
