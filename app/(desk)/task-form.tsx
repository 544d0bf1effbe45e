import { useLocalSearchParams } from 'expo-router';

import { TaskSheet } from '@/components/today/task-sheet';

export default function TaskFormRoute() {
  return <TaskSheet id={useLocalSearchParams<{ id?: string }>().id} />;
}
