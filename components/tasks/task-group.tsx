import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { space } from '@/constants/tokens';
import type { Task } from '@/domain/records';

import { TaskRow } from './task-row';

export function TaskGroup({ title, tasks }: { title: string; tasks: Task[] }) {
  return (
    <Card style={styles.group}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  title: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
});
