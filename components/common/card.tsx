import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, line, radius, shadow, space } from '@/constants/tokens';

/** The white card that most content sits on. */
export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[cardStyle.card, style]} />;
}

/** Exported for cards that are pressed as a whole. */
export const cardStyle = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: line.thin,
    borderColor: color.greyFill,
    backgroundColor: color.card,
    boxShadow: shadow.card,
  },
});
