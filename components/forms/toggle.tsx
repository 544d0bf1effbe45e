import { Platform, StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { color, size } from '@/constants/tokens';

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
        <AppText aria-hidden onPress={() => onChange(!value)}>
          {label}
        </AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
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
