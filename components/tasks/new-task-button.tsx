import { router } from 'expo-router';

import { Button, IconButton } from '@/components/common/button';
import { useAccessGate } from '@/hooks/use-access-gate';

const useAddTask = (later?: boolean) =>
  useAccessGate()(() => router.push({ pathname: '/task-form', params: later ? { later: 'yes' } : {} }));

/** For a page's header. */
export function NewTaskButton({ later }: { later?: boolean }) {
  return <IconButton label="New task" icon="add" tone="primary" onPress={useAddTask(later)} />;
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
