import { StyleSheet } from 'react-native';

import { phaseLook, radius, space } from '@/constants/tokens';
import { PHASE_NAMES, type Phase } from '@/domain/phases';

import { Copy } from './copy';
import { Glyph, type GlyphName } from './glyph';
import { Row } from './row';

interface Props {
  label: string;
  text: string;
  tint: string;
  icon?: GlyphName;
}

export function Pill({ label, text, tint, icon }: Props) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Glyph name={icon} size={12} color={text} />}
      <Copy variant="tag" color={text}>
        {label}
      </Copy>
    </Row>
  );
}

export function PhaseChip({ phase }: { phase: Phase }) {
  const { text, tint, icon } = phaseLook[phase];
  return <Pill label={PHASE_NAMES[phase]} text={text} tint={tint} icon={icon} />;
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.round },
});
