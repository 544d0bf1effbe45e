import { ActivityIndicator, StyleSheet } from 'react-native';

import { color, radius, size, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

const TONES = {
  primary: { fill: color.brand, textColor: color.onFill },
  soft: { fill: color.brandTint, textColor: color.brandDark },
  quiet: { fill: color.greyFill, textColor: color.text },
  plain: { fill: color.clear, textColor: color.brandDark },
  danger: { fill: color.clear, textColor: color.danger },
  destructive: { fill: color.danger, textColor: color.onFill },
};

interface Props extends TappableProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Button({ label, tone = 'primary', icon, busy, style, ...props }: Props & { busy?: boolean }) {
  const { fill, textColor } = TONES[tone];
  return (
    <Tappable disabled={busy} {...props} style={[styles.button, { backgroundColor: fill }, style]}>
      {busy ? (
        <ActivityIndicator color={textColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={17} color={textColor} />
      )}
      <AppText variant="strong" color={textColor} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** A square button whose label is only spoken. */
export function IconButton({ label, tone = 'quiet', icon, style, ...props }: Props & { icon: IconName }) {
  const { fill, textColor } = TONES[tone];
  return (
    <Tappable aria-label={label} {...props} style={[styles.square, { backgroundColor: fill }, style]}>
      <Icon name={icon} size={22} color={textColor} />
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
