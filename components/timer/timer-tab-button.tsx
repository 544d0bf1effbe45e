import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { color, line, phaseLook, radius, shadow, size, space } from '@/constants/tokens';
import { formatStopwatch } from '@/domain/format';
import type { ActiveTimer } from '@/domain/timer/state';
import { useSetting } from '@/hooks/records';
import { useElapsedSeconds } from '@/hooks/use-timer-clock';
import { TIMER } from '@/services/timer/timer';

/** The raised middle tab. While a session is timed it takes the phase's colour, and shows the clock. */
export function TimerTabButton({ textColor }: { textColor: string }) {
  const timer = useSetting(TIMER);
  const idle = timer.status === 'idle';
  return (
    <>
      <View style={[styles.button, !idle && { backgroundColor: phaseLook[timer.phase].text }]}>
        <Icon name={timer.status === 'paused' ? 'pause' : 'stopwatch'} size={26} color={color.onFill} />
      </View>
      {idle ? (
        <AppText variant="tag" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
          Timer
        </AppText>
      ) : (
        <SmallClock timer={timer} />
      )}
    </>
  );
}

function SmallClock({ timer }: { timer: ActiveTimer }) {
  const reading = formatStopwatch(useElapsedSeconds(timer));
  return (
    <AppText
      variant="tag"
      aria-label={`Timer, ${timer.status}, ${reading}`}
      role="img"
      color={phaseLook[timer.phase].text}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {reading}
    </AppText>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.raisedTab,
    height: size.raisedTab,
    marginTop: -space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: line.heavy,
    borderColor: color.card,
    backgroundColor: color.brand,
    boxShadow: shadow.raised,
  },
});
