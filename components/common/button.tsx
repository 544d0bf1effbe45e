import { ActivityIndicator, StyleSheet } from 'react-native';

import { color, radius, size, space } from '@/constants/tokens';

import { Copy } from './copy';
import { Glyph, type GlyphName } from './glyph';
import { Tappable, type TappableProps } from './tappable';

const TONES = {
  primary: { fill: color.brand, ink: color.onFill },
  soft: { fill: color.brandTint, ink: color.brandDark },
  quiet: { fill: color.well, ink: color.text },
  plain: { fill: color.clear, ink: color.brandDark },
  danger: { fill: color.clear, ink: color.danger },
  destructive: { fill: color.danger, ink: color.onFill },
};

interface Props extends TappableProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: GlyphName;
}

export function Button({ label, tone = 'primary', icon, busy, style, ...props }: Props & { busy?: boolean }) {
  const { fill, ink } = TONES[tone];
  return (
    <Tappable disabled={busy} {...props} style={[styles.button, { backgroundColor: fill }, style]}>
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={17} color={ink} />
      )}
      <Copy variant="strong" color={ink} centred style={styles.label}>
        {label}
      </Copy>
    </Tappable>
  );
}

/** A square button whose label is only spoken. */
export function GlyphButton({ label, tone = 'quiet', icon, style, ...props }: Props & { icon: GlyphName }) {
  const { fill, ink } = TONES[tone];
  return (
    <Tappable aria-label={label} {...props} style={[styles.square, { backgroundColor: fill }, style]}>
      <Glyph name={icon} size={22} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
