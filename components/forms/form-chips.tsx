import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import type { Choice } from '@/components/common/segmented-control';
import { Tappable } from '@/components/common/tappable';
import { color, radius, space } from '@/constants/tokens';

interface Props<T> {
  choices: readonly Choice<T>[];
  /** Marks the choice that is in force. */
  value?: T;
  onChange: (value: T) => void;
  tone?: 'caution';
  /** They scroll sideways instead of wrapping. */
  oneLine?: boolean;
}

/** Likely answers, one tap each. */
export function Chips<T>({ choices, value, onChange, tone, oneLine }: Props<T>) {
  if (choices.length === 0) return null;
  const chips = (
    <Row wrap={!oneLine} style={!oneLine && styles.row}>
      {choices.map((choice) => {
        const look = LOOKS[tone ?? (choice.value === value ? 'chosen' : 'plain')];
        return (
          <Tappable key={choice.label} onPress={() => onChange(choice.value)} style={styles.target}>
            <View style={[styles.chip, { backgroundColor: look.fill }]}>
              <AppText variant="small" color={look.text} numberOfLines={tone ? undefined : 1}>
                {choice.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </Row>
  );
  if (!oneLine) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const LOOKS = {
  plain: { fill: color.greyFill, text: color.text },
  chosen: { fill: color.brandTint, text: color.brandDark },
  caution: { fill: color.cautionTint, text: color.caution },
};

const styles = StyleSheet.create({
  // The targets are taller than the chips, and that room is not a gap.
  row: { marginVertical: -space.xs, rowGap: 0 },
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.round },
});
