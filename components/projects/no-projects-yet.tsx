import { router } from 'expo-router';

import { Button } from '@/components/common/button';
import { EmptyNotice } from '@/components/common/empty-notice';
import { useProjects } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';

export function NoProjectsYet({ message }: { message: string }) {
  const allArchived = useProjects().length > 0;
  return (
    <EmptyNotice
      icon="library"
      title={allArchived ? 'Every project is archived' : 'No projects yet'}
      message={message}
    >
      <CreateProjectButton />
    </EmptyNotice>
  );
}

export function CreateProjectButton() {
  const gated = useAccessGate();
  const label = useProjects().length > 0 ? 'Create a project' : 'Create a first project';
  return <Button label={label} icon="add" onPress={gated(() => router.push('/project-form'))} />;
}
