import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, size } from '@/constants/tokens';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Tappable({ style, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.off]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: opacity.pressed },
  off: { opacity: opacity.disabled },
});
