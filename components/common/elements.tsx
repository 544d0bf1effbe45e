import type { ComponentType } from 'react';
import { Pressable as NativePressable, Text as NativeText, StyleSheet } from 'react-native';

import { opacity } from '@/constants/tokens';

import type { PressableProps, TextProps } from './element-props';

export const Text: ComponentType<TextProps> = NativeText;

export function Pressable({ style, ...props }: PressableProps) {
  return <NativePressable {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
});
