import { StyleSheet } from 'react-native';

import { color, radius, space } from '@/constants/tokens';

import { Copy } from './copy';
import { Glyph } from './glyph';
import { Row } from './row';
import { Tappable } from './tappable';

const TONES = {
  info: { ink: color.brandDark, fill: color.brandTint, icon: 'information-circle' },
  success: { ink: color.success, fill: color.successTint, icon: 'checkmark-circle' },
  caution: { ink: color.caution, fill: color.cautionTint, icon: 'help-circle' },
  error: { ink: color.dangerDark, fill: color.dangerTint, icon: 'alert-circle' },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  message: string;
  onPress?: () => void;
}

export function Callout({ tone = 'info', message, onPress }: Props) {
  const { ink, fill, icon } = TONES[tone];
  const body = (
    <Row
      role={tone === 'error' && !onPress ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: fill }]}
    >
      <Glyph name={icon} size={18} color={ink} />
      <Copy variant="small" color={ink} fill>
        {message}
      </Copy>
      {onPress && <Glyph name="chevron-forward" size={16} color={ink} />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{body}</Tappable> : body;
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.field },
});
