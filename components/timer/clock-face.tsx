import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText, PinnedText } from '@/components/common/app-text';
import { color, phaseLook, size, space, typeScale } from '@/constants/tokens';
import { formatCount, formatStopwatch } from '@/domain/format';
import type { Phase } from '@/domain/phases';

const CENTRE = size.ring / 2;
const RADIUS = CENTRE - size.track;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface Props {
  seconds: number;
  phase: Phase;
  targetMinutes?: number | null;
  dimmed?: boolean;
}

/** The elapsed time, inside a ring where the task has target minutes. */
export function ClockFace({ seconds, phase, targetMinutes, dimmed }: Props) {
  const withHours = seconds >= 3600;
  const ringType = withHours ? typeScale.ringClockWithHours : typeScale.ringClock;
  const reading = (
    <AppText
      variant="clock"
      role="timer"
      color={dimmed ? color.secondary : undefined}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={targetMinutes ? ringType : withHours && typeScale.ringClock}
    >
      {formatStopwatch(seconds)}
    </AppText>
  );
  if (!targetMinutes) return <View style={styles.plain}>{reading}</View>;

  const share = Math.min(1, seconds / (targetMinutes * 60));
  const target = formatCount(targetMinutes, 'minute');
  const circle = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: size.track };
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size.ring} height={size.ring}>
          <Circle {...circle} stroke={color.border} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={phaseLook[phase].chart}
              strokeLinecap="round"
              strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <PinnedText>
        {reading}
        <AppText variant="small" color={share === 1 ? color.success : color.secondary} centred>
          {share === 1 ? `${target} reached` : `of ${target}`}
        </AppText>
      </PinnedText>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center', paddingTop: space.xl, paddingBottom: space.md },
  ring: {
    width: size.ring,
    height: size.ring,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  // A circle's stroke begins at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
