import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { color, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { formatDuration } from '@/domain/format';
import { pausedSeconds, type ActiveTimer } from '@/domain/timer/state';
import { describeMoment } from '@/domain/timer/wording';
import { reportFailure } from '@/hooks/failures';
import { moveStart } from '@/services/timer/timer';

import { TimeQuestion } from './time-question';

/** When the timer started, which a tap lets the writer move. It moves as it is typed, so no other tap drops it. */
export function StartTime({ timer }: { timer: ActiveTimer }) {
  const store = useStore();
  const calendar = useCalendar();
  const [before, setBefore] = useState<number>();
  const paused = pausedSeconds(timer);

  if (before !== undefined) {
    const close = (instant: number) => moveStart(store, instant).then(() => setBefore(undefined));
    return (
      <TimeQuestion
        label="Started at"
        action="Done"
        suggestion={before}
        hintFor={(instant) => describeMove((instant - before) / 1000)}
        onChange={(instant) => moveStart(store, instant)}
        onAccept={close}
        onCancel={() => (before === timer.startedAt ? setBefore(undefined) : reportFailure(close(before)))}
      />
    );
  }
  return (
    <Tappable
      accessibilityHint="Moves the start"
      onPress={() => setBefore(timer.startedAt)}
      style={styles.button}
    >
      <AppText variant="small" color={color.brandDark} centred style={styles.text}>
        Started {describeMoment(timer.startedAt, calendar)}
        {paused > 0 && ` · ${formatDuration(paused)} paused`}
      </AppText>
      <Icon name="pencil" size={13} color={color.brandDark} />
    </Tappable>
  );
}

function describeMove(seconds: number): string | undefined {
  return seconds ? `${formatDuration(Math.abs(seconds))} ${seconds < 0 ? 'earlier' : 'later'}` : undefined;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
