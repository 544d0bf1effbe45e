import { router } from 'expo-router';

import { Button, IconButton } from '@/components/common/button';
import { useAccessGate } from '@/hooks/use-access-gate';

const useAddTask = () => useAccessGate()(() => router.push('/task-form'));

/** For a page's header. */
export function NewTaskButton() {
  return <IconButton label="New task" icon="add" tone="primary" onPress={useAddTask()} />;
}

export function AddTaskButton({ tone = 'soft' }: { tone?: 'soft' | 'plain' }) {
  return (
    <Button
      label="Add a task"
      icon={tone === 'soft' ? 'checkbox-outline' : undefined}
      tone={tone}
      onPress={useAddTask()}
    />
  );
}
