import { useLocalSearchParams } from 'expo-router';

import { TaskSheet } from '@/components/tasks/task-sheet';

export default function TaskFormRoute() {
  return <TaskSheet id={useLocalSearchParams<{ id?: string }>().id} />;
}
