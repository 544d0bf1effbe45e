import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, radius, shadow, space } from '@/constants/tokens';

/** The white card that most content sits on. */
export function Panel({ style, ...props }: ViewProps) {
  return <View {...props} style={[surface.panel, style]} />;
}

/** Exported for cards that are pressed as a whole. */
export const surface = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.well,
    backgroundColor: color.card,
    boxShadow: shadow.card,
  },
});
