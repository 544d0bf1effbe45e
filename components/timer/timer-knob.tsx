import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/copy';
import { Glyph } from '@/components/common/glyph';
import { color, phaseLook, radius, shadow } from '@/constants/tokens';
import { formatStopwatch } from '@/domain/format';
import { elapsedSeconds, type ActiveTimer } from '@/domain/timer';
import { useSetting } from '@/hooks/records';
import { useNow } from '@/hooks/use-now';
import { TIMER } from '@/services/timer';

/** The raised middle tab. While a session is timed it takes the phase's colour, and shows the clock. */
export function TimerKnob({ ink }: { ink: string }) {
  const timer = useSetting(TIMER);
  const idle = timer.status === 'idle';
  return (
    <>
      <View style={[styles.knob, !idle && { backgroundColor: phaseLook[timer.phase].text }]}>
        <Glyph name={timer.status === 'paused' ? 'pause' : 'stopwatch'} size={26} color={color.onFill} />
      </View>
      {idle ? (
        <Copy variant="tag" color={ink} numberOfLines={1} adjustsFontSizeToFit>
          Timer
        </Copy>
      ) : (
        <SmallClock timer={timer} />
      )}
    </>
  );
}

function SmallClock({ timer }: { timer: ActiveTimer }) {
  const reading = formatStopwatch(elapsedSeconds(timer, useNow()));
  return (
    <Copy
      variant="tag"
      aria-label={`Timer, ${timer.status}, ${reading}`}
      role="img"
      color={phaseLook[timer.phase].text}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {reading}
    </Copy>
  );
}

const styles = StyleSheet.create({
  knob: {
    width: 56,
    height: 56,
    marginTop: -24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: color.card,
    backgroundColor: color.brand,
    boxShadow: shadow.raised,
  },
});
