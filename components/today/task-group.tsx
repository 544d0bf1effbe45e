import { StyleSheet } from 'react-native';

import { Copy } from '@/components/common/copy';
import { Panel } from '@/components/common/panel';
import { space } from '@/constants/tokens';
import type { Task } from '@/domain/records';

import { TaskRow } from './task-row';

export function TaskGroup({ title, tasks }: { title: string; tasks: Task[] }) {
  return (
    <Panel style={styles.group}>
      <Copy variant="heading" role="heading" style={styles.title}>
        {title}
      </Copy>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  title: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
});
