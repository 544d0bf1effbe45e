import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { Row } from '@/components/common/row';
import { color, space } from '@/constants/tokens';
import { useNow } from '@/contexts/use-now';
import { formatDuration, formatStopwatch } from '@/domain/format';
import { elapsedSeconds, pausedSeconds, type ActiveTimer } from '@/domain/timer';
import { useTasks } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useLastSubject, useTimerActions } from '@/hooks/use-timer';

export function IdleClock({ projectId }: { projectId: string }) {
  const gated = useAccessGate();
  const { start } = useTimerActions();
  return (
    <ClockCard seconds={0} taskId={useLastSubject().taskId} caption="Pauses are left out of your time">
      <Button label="Start" icon="play" onPress={gated(() => start(projectId))} />
    </ClockCard>
  );
}

export function ActiveClock({ timer }: { timer: ActiveTimer }) {
  const now = useNow();
  const actions = useTimerActions();
  const seconds = elapsedSeconds(timer, now);
  const paused = pausedSeconds(timer, now);
  const running = timer.status === 'running';

  const discard = async () => {
    const message = `The ${formatDuration(seconds)} on the clock will not be saved.`;
    if (await confirm({ title: 'Discard this session?', message, accept: 'Discard', decline: 'Keep it' })) {
      actions.discard();
    }
  };

  return (
    <ClockCard
      seconds={seconds}
      taskId={timer.taskId}
      dimmed={!running}
      caption={paused > 0 || !running ? `${formatDuration(paused)} paused` : 'No pauses so far'}
    >
      <Row gap="md" wrap>
        <Button
          label={running ? 'Pause' : 'Resume'}
          icon={running ? 'pause' : 'play'}
          tone="soft"
          onPress={running ? actions.pause : actions.resume}
          style={styles.half}
        />
        <Button label="Finish" icon="checkmark" onPress={actions.finish} style={styles.half} />
      </Row>
      <Button label="Discard" tone="danger" onPress={discard} />
    </ClockCard>
  );
}

interface Props {
  seconds: number;
  caption: string;
  taskId: string | null;
  dimmed?: boolean;
  children: ReactNode;
}

function ClockCard({ seconds, caption, taskId, dimmed, children }: Props) {
  const task = useTasks().find(({ id }) => id === taskId);
  return (
    <Card style={styles.card}>
      <View style={styles.face}>
        {task && (
          <AppText variant="strong" centred>
            {task.title}
          </AppText>
        )}
        <AppText
          variant="clock"
          role="timer"
          color={dimmed ? color.secondary : undefined}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={seconds >= 3600 && styles.withHours}
        >
          {formatStopwatch(seconds)}
        </AppText>
        <AppText variant="caption" centred>
          {caption}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  face: { alignItems: 'center', paddingTop: space.lg, paddingBottom: space.xl },
  withHours: { fontSize: 50 },
  half: { flexGrow: 1, flexBasis: 116 },
});
