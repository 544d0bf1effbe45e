import { Platform, StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { color, size } from '@/constants/tokens';

import { useHeldValue } from './held-value';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, onChange }: Props) {
  const [shown, choose] = useHeldValue(value, onChange);
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.words}>
        <AppText aria-hidden onPress={() => choose(!shown)}>
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" aria-live="polite">
            {hint}
          </AppText>
        )}
      </View>
      <Switch
        // The native switch does not read `aria-label`.
        accessibilityLabel={label}
        value={shown}
        onValueChange={choose}
        trackColor={{ false: color.outline, true: color.brand }}
        thumbColor={color.card}
        {...WEB_LOOK}
      />
    </Row>
  );
}

const WEB_LOOK = Platform.select({ web: { activeThumbColor: color.card, style: { height: size.toggle } } });

const styles = StyleSheet.create({
  row: { minHeight: size.target },
  words: { flex: 1 },
});
