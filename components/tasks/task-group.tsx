import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { space } from '@/constants/tokens';
import type { Task } from '@/domain/records';

import { TaskRow } from './task-row';

interface Props {
  tasks: Task[];
  /** For a list that mixes projects. */
  namesProjects?: boolean;
  /** The card's head. */
  children?: ReactNode;
}

/** A card whose rows reach its edges, so that they can be swiped. */
export function TaskCard({ tasks, namesProjects, children }: Props) {
  return (
    <Card style={styles.card}>
      {children}
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} namesProject={namesProjects} />
      ))}
    </Card>
  );
}

export function TaskGroup({ title, tasks }: { title: string; tasks: Task[] }) {
  return (
    <TaskCard tasks={tasks}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  title: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
});
