import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon, type IconName } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { color, radius, space } from '@/constants/tokens';

import type { VerdictWording } from './figures/verdict-wording';

interface Props {
  testID?: string;
  icon: IconName;
  text: string;
  tint: string;
  headline: string;
  detail: string;
  /** It is inside a link, which is what a screen reader stops on. */
  linked?: boolean;
}

/** A tinted box with the one thing that a card has to say. */
export function Note({ testID, icon, text, tint, headline, detail, linked }: Props) {
  return (
    <Row accessible={!linked} testID={testID} style={[styles.box, { backgroundColor: tint }]}>
      <Icon name={icon} size={20} color={text} />
      <View style={styles.words}>
        <AppText variant="strong" color={text}>
          {headline}
        </AppText>
        <AppText variant="caption" color={color.secondaryOnGrey}>
          {detail}
        </AppText>
      </View>
      {linked && <Icon name="chevron-forward" size={14} color={text} />}
    </Row>
  );
}

const TONES = {
  good: { text: color.success, tint: color.successTint, icon: 'checkmark-circle' },
  behind: { text: color.caution, tint: color.cautionTint, icon: 'time' },
  neutral: { text: color.text, tint: color.greyFill, icon: 'flag' },
} as const;

export function VerdictLine({ tone, headline, detail }: VerdictWording) {
  return <Note testID="verdict" {...TONES[tone]} headline={headline} detail={detail} />;
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.field },
  words: { flex: 1 },
});
