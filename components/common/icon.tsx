import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { color as colors, radius } from '@/constants/tokens';

import { Text } from './elements';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** An icon. It is decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, color = colors.text }: Props) {
  // The library's component would check, for every icon, on a font that the app has loaded before any screen.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
    </Text>
  );
}

/** An icon on a tinted square. */
export function IconBadge({
  name,
  size = 28,
  color = colors.brandDark,
  tint = colors.brandTint,
}: Props & { tint?: string }) {
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: tint }, size > 40 && styles.large]}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  large: { borderRadius: radius.tile },
});
