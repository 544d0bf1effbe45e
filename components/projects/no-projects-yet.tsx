import { router } from 'expo-router';

import { Button } from '@/components/common/button';
import { EmptyNotice } from '@/components/common/empty-notice';
import { useProjects } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useFirstDownloadEnded, useSyncStatus } from '@/hooks/use-sync-status';

export function NoProjectsYet({ message }: { message: string }) {
  const allArchived = useProjects().length > 0;
  const downloaded = useFirstDownloadEnded();
  const { problem } = useSyncStatus();
  if (!downloaded) {
    return (
      <EmptyNotice
        icon="cloud-download"
        title="Fetching your work…"
        message={problem ?? 'Your projects appear here as they arrive.'}
      />
    );
  }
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
  const downloaded = useFirstDownloadEnded();
  const label = useProjects().length === 0 && downloaded ? 'Create a first project' : 'Create a project';
  return <Button label={label} icon="add" onPress={gated(() => router.push('/project-form'))} />;
}
