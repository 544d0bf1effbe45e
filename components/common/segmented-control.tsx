import { StyleSheet, View } from 'react-native';

import { color, line, radius, shadow, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Tappable } from './tappable';

export interface Choice<T> {
  value: T;
  label: string;
}

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A switch between a few choices that are all in view. */
export function SegmentedControl<T>({ label, choices, value, onChange }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <AppText variant="small" color={chosen ? color.textStrong : color.secondaryOnGrey} centred>
                {choice.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: color.greyFill,
  },
  segment: { flexGrow: 1, padding: line.thick },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.field - line.thick,
  },
  chosen: { backgroundColor: color.card, boxShadow: shadow.card },
});
