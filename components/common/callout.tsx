import { StyleSheet } from 'react-native';

import { color, radius, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './row';
import { Tappable } from './tappable';

const TONES = {
  info: { textColor: color.brandDark, fill: color.brandTint, icon: 'information-circle' },
  success: { textColor: color.success, fill: color.successTint, icon: 'checkmark-circle' },
  caution: { textColor: color.caution, fill: color.cautionTint, icon: 'help-circle' },
  error: { textColor: color.dangerDark, fill: color.dangerTint, icon: 'alert-circle' },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  message: string;
  /** A change of the message is spoken. An error always is. */
  live?: boolean;
  onPress?: () => void;
}

export function Callout({ tone = 'info', message, live, onPress }: Props) {
  const { textColor, fill, icon } = TONES[tone];
  const body = (
    <Row style={[styles.box, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={textColor} />
      <AppText
        variant="small"
        color={textColor}
        role={tone === 'error' && !onPress ? 'alert' : undefined}
        aria-live={live ? 'polite' : undefined}
        fill
      >
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color={textColor} />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{body}</Tappable> : body;
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.field },
});
