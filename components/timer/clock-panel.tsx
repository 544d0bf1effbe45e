import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/button';
import { confirm } from '@/components/common/confirm';
import { Copy } from '@/components/common/copy';
import { Panel } from '@/components/common/panel';
import { Row } from '@/components/common/row';
import { color, space } from '@/constants/tokens';
import { formatDuration, formatStopwatch } from '@/domain/format';
import { elapsedSeconds, pausedSeconds, type ActiveTimer } from '@/domain/timer';
import { useTasks } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useNow } from '@/hooks/use-now';
import { useLastSubject, useTimerActions } from '@/hooks/use-timer';

export function IdleClock({ projectId }: { projectId: string }) {
  const gated = useAccessGate();
  const { start } = useTimerActions();
  return (
    <ClockPanel seconds={0} taskId={useLastSubject().taskId} caption="Pauses are left out of your time">
      <Button label="Start" icon="play" onPress={gated(() => start(projectId))} />
    </ClockPanel>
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
    <ClockPanel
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
    </ClockPanel>
  );
}

interface Props {
  seconds: number;
  caption: string;
  taskId: string | null;
  dimmed?: boolean;
  children: ReactNode;
}

function ClockPanel({ seconds, caption, taskId, dimmed, children }: Props) {
  const task = useTasks().find(({ id }) => id === taskId);
  return (
    <Panel style={styles.panel}>
      <View style={styles.face}>
        {task && (
          <Copy variant="strong" centred>
            {task.title}
          </Copy>
        )}
        <Copy
          variant="clock"
          role="timer"
          color={dimmed ? color.secondary : undefined}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={seconds >= 3600 && styles.withHours}
        >
          {formatStopwatch(seconds)}
        </Copy>
        <Copy variant="caption" centred>
          {caption}
        </Copy>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  face: { alignItems: 'center', paddingTop: space.lg, paddingBottom: space.xl },
  withHours: { fontSize: 50 },
  half: { flexGrow: 1, flexBasis: 116 },
});
