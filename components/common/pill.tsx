import { StyleSheet } from 'react-native';

import { phaseLook, radius, space } from '@/constants/tokens';
import { PHASE_NAMES, type Phase } from '@/domain/phases';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './row';

interface Props {
  label: string;
  text: string;
  tint: string;
  icon?: IconName;
}

export function Pill({ label, text, tint, icon }: Props) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="tag" color={text}>
        {label}
      </AppText>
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
