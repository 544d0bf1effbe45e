import { router } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { PhaseChip } from '@/components/common/pill';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { StartButton } from '@/components/timer/start-button';
import { color, line, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { dayOfIso } from '@/domain/calendar';
import type { Task } from '@/domain/records';
import { joinDetails } from '@/domain/sessions/list-wording';
import { describeTask } from '@/domain/today/agenda';
import { useProject } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useTimerActions } from '@/hooks/use-timer';

import { useTaskActions } from './use-task-actions';

const SWIPE_TO_DELETE = 96;

export function TaskRow({ task, namesProject }: { task: Task; namesProject?: boolean }) {
  const { id, title, projectId, phase, done } = task;
  const project = useProject(projectId);
  const { today } = useCalendar();
  const gated = useAccessGate();
  const { toggle, remove } = useTaskActions();
  const timer = useTimerActions();
  const swipeable = useRef<SwipeableMethods>(null);
  const dragging = useRef(false);
  const openColor = dayOfIso(task.dueDate) < today ? color.danger : undefined;
  const textColor = done ? color.secondary : openColor;

  // A mouse drag ends in a click on whatever it began on.
  const onTap = (action: () => void) => {
    if (!dragging.current) gated(action)();
  };

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={() => <DeleteBackdrop />}
      onSwipeableOpenStartDrag={() => (dragging.current = true)}
      onSwipeableClose={() => (dragging.current = false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        gated(() => remove(task))();
      }}
    >
      <Row gap="xs" testID="task-row" style={styles.row}>
        <Tappable
          role="checkbox"
          aria-checked={done}
          aria-label={title}
          onPress={() => onTap(() => toggle(task))}
          style={styles.box}
        >
          <Icon
            name={done ? 'checkbox' : 'square-outline'}
            size={24}
            color={done ? color.brand : color.secondary}
          />
        </Tappable>
        <Tappable
          accessibilityHint="Edits or deletes the task"
          onPress={() => onTap(() => router.push({ pathname: '/task-form', params: { id } }))}
          style={styles.words}
        >
          <AppText variant="strong" color={textColor} style={done && styles.done}>
            {title}
          </AppText>
          <Row wrap>
            <PhaseChip phase={phase} />
            <AppText variant="caption" color={textColor} style={styles.details}>
              {joinDetails(namesProject && project?.title, describeTask(task, today))}
            </AppText>
          </Row>
        </Tappable>
        <StartButton
          name={title}
          disabled={done}
          onPress={() => onTap(() => timer.open({ projectId, phase, taskId: id }))}
        />
      </Row>
    </Swipeable>
  );
}

function DeleteBackdrop() {
  return (
    <Row aria-hidden style={styles.backdrop}>
      <Icon name="trash" color={color.onFill} />
      <AppText variant="strong" color={color.onFill}>
        Delete
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.sm + space.xxs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderTopWidth: line.thin,
    borderColor: color.greyFill,
    backgroundColor: color.card,
  },
  box: { alignItems: 'center', justifyContent: 'center' },
  done: { textDecorationLine: 'line-through' },
  words: { flex: 1, minWidth: 0, gap: space.xs },
  details: { flexShrink: 1 },
  backdrop: { flex: 1, justifyContent: 'flex-end', paddingRight: space.lg, backgroundColor: color.danger },
});
