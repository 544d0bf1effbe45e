import { useLocalSearchParams } from 'expo-router';

import { TaskSheet, type TaskSheetParams } from '@/components/tasks/task-sheet';

export default function TaskFormRoute() {
  return <TaskSheet {...useLocalSearchParams<TaskSheetParams>()} />;
}
