import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { color } from '@/constants/tokens';

/** A figure in a form's foot. */
export function SummaryFigure({ label, id, value }: { label: string; id: string; value: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="tag">{label}</AppText>
      <AppText variant="strong" color={color.textStrong} testID={`preview-${id}`}>
        {value}
      </AppText>
    </View>
  );
}

/** A sentence in a form's foot. */
export function SummaryRemark({ message, mistake }: { message: string; mistake?: boolean }) {
  return (
    <AppText
      variant="caption"
      color={mistake ? color.danger : color.caution}
      role="status"
      aria-live="polite"
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
