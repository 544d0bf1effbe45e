import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { color, phaseLook } from '@/constants/tokens';
import { PHASE_NAMES, type Phase } from '@/domain/phases';

/** Each kind of line has its own pattern, so that none depends on its colour. */
export const STROKES = {
  total: { fill: 'none', stroke: color.brand, strokeWidth: 2.5, strokeLinejoin: 'round' },
  projection: {
    fill: 'none',
    stroke: color.brand,
    strokeWidth: 2.5,
    strokeDasharray: [0.1, 5],
    strokeLinecap: 'round',
  },
  pace: { fill: 'none', stroke: color.secondary, strokeWidth: 1 },
  goal: { fill: 'none', stroke: color.text, strokeWidth: 1, strokeDasharray: [4, 3] },
} satisfies Record<string, React.ComponentProps<typeof Path>>;

export function LineKey({ line, label }: { line: keyof typeof STROKES; label: string }) {
  return (
    <Row gap="xs" style={styles.wraps}>
      <Svg width={20} height={9} aria-hidden style={styles.sample}>
        <Path d="M2 4.5h18" {...STROKES[line]} />
      </Svg>
      <AppText variant="caption" style={styles.wraps}>
        {label}
      </AppText>
    </Row>
  );
}

export function PhaseMark({ phase }: { phase: Phase }) {
  return <Icon name={phaseLook[phase].icon} size={14} color={phaseLook[phase].chart} />;
}

export function PhaseKey({ phase }: { phase: Phase }) {
  return (
    <Row gap="xs">
      <PhaseMark phase={phase} />
      <AppText variant="caption">{PHASE_NAMES[phase]}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  sample: { flexShrink: 0 },
});
