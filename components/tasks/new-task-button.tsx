import { router } from 'expo-router';

import { Button, IconButton } from '@/components/common/button';
import { useAccessGate } from '@/hooks/use-access-gate';

const useAddTask = () => useAccessGate()(() => router.push('/task-form'));

/** For a page's header. */
export function NewTaskButton() {
  return <IconButton label="New task" icon="add" tone="primary" onPress={useAddTask()} />;
}

export function AddTaskButton() {
  return <Button label="Add a task" icon="checkbox-outline" tone="soft" onPress={useAddTask()} />;
}
