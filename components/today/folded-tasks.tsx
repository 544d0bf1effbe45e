import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { TaskCard } from '@/components/tasks/task-group';
import { color, space } from '@/constants/tokens';
import type { Task } from '@/domain/records';

interface Props {
  title: string;
  tasks: Task[];
  namesProjects: boolean;
  /** While folded it is a line of small text, and not a card. */
  quiet?: boolean;
}

export function FoldedTasks({ title, tasks, namesProjects, quiet }: Props) {
  const [open, setOpen] = useState(false);
  if (tasks.length === 0) return null;
  const small = quiet && !open;
  return (
    <TaskCard tasks={open ? tasks : []} namesProjects={namesProjects} style={small && styles.bare}>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.head, small && styles.line]}
      >
        <AppText
          variant={small ? 'small' : 'strong'}
          color={small ? color.secondary : undefined}
          fill={!small}
        >
          {title}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color={color.secondary} />
      </Tappable>
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  bare: { borderColor: color.clear, backgroundColor: color.clear, boxShadow: [] },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.lg },
  line: { justifyContent: 'center', paddingVertical: space.sm },
});
