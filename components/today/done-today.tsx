import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { TaskCard } from '@/components/tasks/task-group';
import { color, space } from '@/constants/tokens';
import { formatNumber } from '@/domain/format';
import type { Task } from '@/domain/records';

export function DoneToday({ tasks, namesProjects }: { tasks: Task[]; namesProjects: boolean }) {
  const [open, setOpen] = useState(false);
  return (
    <TaskCard tasks={open ? tasks : []} namesProjects={namesProjects}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <AppText variant="strong" fill>
          Done today ({formatNumber(tasks.length)})
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color={color.secondary} />
      </Tappable>
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg },
});
