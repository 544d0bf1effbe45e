import { Platform, StyleSheet, Switch, View } from 'react-native';

import { color, size } from '@/constants/tokens';

import { Copy } from './copy';
import { Row } from './row';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, onChange }: Props) {
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.words}>
        <Copy aria-hidden onPress={() => onChange(!value)}>
          {label}
        </Copy>
        {hint !== undefined && <Copy variant="caption">{hint}</Copy>}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: color.outline, true: color.brand }}
        thumbColor={color.card}
        {...WEB_LOOK}
      />
    </Row>
  );
}

const WEB_LOOK = Platform.select({ web: { activeThumbColor: color.card, style: { height: 24 } } });

const styles = StyleSheet.create({
  row: { minHeight: size.target },
  words: { flex: 1 },
});
