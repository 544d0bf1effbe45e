import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { color, phaseLook } from '@/constants/tokens';
import { PHASE_NAMES, type Phase } from '@/domain/phases';

/** The opacity of bars that let others stand out. */
export const FADED = 0.35;

/** Each kind of line has its own pattern, so that none depends on its colour. */
export const STROKES = {
  total: { fill: 'none', stroke: color.brand, strokeWidth: 2.5, strokeLinejoin: 'round' },
  likely: {
    fill: 'none',
    stroke: color.brand,
    strokeWidth: 2.5,
    strokeDasharray: [0.1, 5],
    strokeLinecap: 'round',
  },
  deadline: { fill: 'none', stroke: color.cautionMark, strokeWidth: 2 },
  divider: { fill: 'none', stroke: color.secondary, strokeWidth: 1, strokeDasharray: [2, 3] },
  range: { fill: color.brand, fillOpacity: 0.16 },
  trend: { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' },
  evenPace: { fill: 'none', stroke: color.outline, strokeWidth: 1.5 },
  goal: { fill: 'none', stroke: color.text, strokeWidth: 1, strokeDasharray: [4, 3] },
} satisfies Record<string, React.ComponentProps<typeof Path>>;

/** The two that are not drawn as a line across the chart. */
const SAMPLES: Partial<Record<keyof typeof STROKES, string>> = {
  deadline: 'M11 0v13',
  range: 'M2 11L10 2h10z',
};

export function LineKey({
  line,
  label,
  stroke,
}: {
  line: keyof typeof STROKES;
  label: string;
  stroke?: string;
}) {
  return (
    <Row gap="xs" style={styles.wraps}>
      <Svg width={20} height={13} aria-hidden style={styles.sample}>
        <Path d={SAMPLES[line] ?? 'M2 6.5h17'} stroke={stroke} {...STROKES[line]} />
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

export function PhaseKey({ phase, note }: { phase: Phase; note?: string }) {
  return (
    <Row gap="xs">
      <PhaseMark phase={phase} />
      <AppText variant="caption" style={styles.wraps}>
        {PHASE_NAMES[phase] + (note ? ` · ${note}` : '')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  sample: { flexShrink: 0 },
});
