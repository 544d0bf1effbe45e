import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { color, phaseLook } from '@/constants/tokens';
import { HOLE_SHARE, layOutRing, sliceAt } from '@/domain/charts/ring';
import { PHASES, type Phase, type PhaseFilter } from '@/domain/phases';

interface Props {
  diameter: number;
  sizeOf: (phase: Phase) => number;
  standsOut: PhaseFilter;
  summary: string;
  onPress: (phase: Phase) => void;
  /** Shown in the hole. */
  children: ReactNode;
}

export function PhaseRing({ diameter, sizeOf, standsOut, summary, onPress, children }: Props) {
  const radius = diameter / 2;
  const slices = layOutRing(PHASES, sizeOf, radius);
  const thickness = radius * (1 - HOLE_SHARE);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart((touch) => {
      const phase = sliceAt(touch, slices, radius);
      if (phase) onPress(phase);
    });
  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View accessible role="img" aria-label={summary}>
        <Svg
          aria-hidden
          width={diameter}
          height={diameter}
          viewBox={`${-radius} ${-radius} ${diameter} ${diameter}`}
        >
          {slices.length === 0 && (
            <Circle r={radius - thickness / 2} fill="none" stroke={color.greyFill} strokeWidth={thickness} />
          )}
          {slices.map(({ key, path }) => (
            <Path
              key={key}
              d={path}
              fill={phaseLook[key].chart}
              opacity={standsOut === 'all' || standsOut === key ? 1 : 0.25}
            />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.hole]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hole: { alignItems: 'center', justifyContent: 'center' },
});
