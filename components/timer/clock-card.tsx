import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { size, space } from '@/constants/tokens';
import { formatCount } from '@/domain/format';
import type { Task } from '@/domain/records';
import type { ActiveTimer, ChosenSubject } from '@/domain/timer/state';
import { reportFailure } from '@/hooks/failures';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useTask } from '@/hooks/use-task';
import { useTimerActions } from '@/hooks/use-timer';
import { useElapsedSeconds } from '@/hooks/use-timer-clock';

import { ClockFace } from './clock-face';
import { StartTime } from './start-time';

export function IdleClock({ subject }: { subject: ChosenSubject }) {
  const gated = useAccessGate();
  const { start, choose } = useTimerActions();
  const task = useTask(subject.taskId);
  return (
    <Card style={styles.card}>
      <TaskTitle task={task} />
      <ClockFace seconds={0} phase={subject.phase} targetMinutes={task?.targetMinutes} />
      {task ? (
        <Button label="Time without this task" tone="plain" onPress={() => choose({ taskId: null })} />
      ) : (
        <AppText variant="caption" centred style={styles.hint}>
          Pauses are left out of your time
        </AppText>
      )}
      <Button label="Start" icon="play" onPress={gated(() => start(subject.projectId))} />
    </Card>
  );
}

export function ActiveClock({ timer, stopAt }: { timer: ActiveTimer; stopAt?: number }) {
  const actions = useTimerActions();
  const task = useTask(timer.taskId);
  const running = timer.status === 'running';
  return (
    <Card style={styles.card}>
      <TaskTitle task={task} />
      <TickingFace timer={timer} targetMinutes={task?.targetMinutes} />
      <StartTime key={timer.sessionId} timer={timer} />
      <Row gap="md" wrap>
        <Button
          label={running ? 'Pause' : 'Resume'}
          icon={running ? 'pause' : 'play'}
          tone="soft"
          onPress={running ? actions.pause : actions.resume}
          style={styles.half}
        />
        <Button
          label="Finish"
          icon="checkmark"
          onPress={() => reportFailure(actions.finishAt(stopAt))}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

/** The one part of the screen that each second renders, and only while it is in view. */
function TickingFace({ timer, targetMinutes }: { timer: ActiveTimer; targetMinutes?: number | null }) {
  const seconds = useElapsedSeconds(timer, useIsFocused());
  const dimmed = timer.status === 'paused';
  return <ClockFace seconds={seconds} phase={timer.phase} targetMinutes={targetMinutes} dimmed={dimmed} />;
}

function TaskTitle({ task }: { task?: Task }) {
  return (
    task && (
      <View style={styles.title}>
        <AppText variant="strong" centred>
          {task.title}
        </AppText>
        {task.targetWords !== null && (
          <AppText variant="caption" centred>
            Target: {formatCount(task.targetWords, 'word')}
          </AppText>
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  title: { marginBottom: space.xs },
  hint: { minHeight: size.target, paddingTop: space.md },
  half: { flexGrow: 1, flexBasis: size.ring / 2 },
});
