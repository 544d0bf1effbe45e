import { StyleSheet } from 'react-native';

import { opacity, size } from '@/constants/tokens';

import type { PressableProps } from './element-props';
import { Pressable } from './elements';
import { shieldTap } from './tap-shield';

export interface TappableProps extends PressableProps {
  /** For a button that is meant to be tapped quickly again. Any other takes a double tap as one. */
  repeatable?: boolean;
}

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Tappable({ role = 'button', repeatable, onPress, style, ...props }: TappableProps) {
  return (
    <Pressable
      role={role}
      {...props}
      onPress={(event) => {
        if (role === 'button' && !repeatable) shieldTap(event);
        onPress?.(event);
      }}
      style={[styles.target, style, props.disabled && styles.off]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  off: { opacity: opacity.disabled },
});
