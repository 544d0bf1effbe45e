import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { color, radius, space } from '@/constants/tokens';

import type { VerdictWording } from './figures/verdict-wording';

const TONES = {
  good: { ink: color.success, fill: color.successTint, icon: 'checkmark-circle' },
  behind: { ink: color.caution, fill: color.cautionTint, icon: 'time' },
  neutral: { ink: color.secondaryOnGrey, fill: color.greyFill, icon: 'flag' },
} as const;

export function VerdictLine({ tone, headline, detail }: VerdictWording) {
  const { ink, fill, icon } = TONES[tone];
  return (
    <Row accessible testID="verdict" style={[styles.box, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.words}>
        <AppText variant="strong" color={tone === 'neutral' ? color.text : ink}>
          {headline}
        </AppText>
        <AppText variant="caption" color={color.secondaryOnGrey}>
          {detail}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.field },
  words: { flex: 1 },
});
