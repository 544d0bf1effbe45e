import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { useKeyboardHeight } from '@/components/common/keyboard';
import { color, space } from '@/constants/tokens';

const SHARE_ABOVE_KEYBOARD = 0.3;

/** With the keyboard up on a small phone it scrolls, showing its end, so that the field stays in view. */
export function SummaryArea({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardHeight();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={keyboard > 0 ? () => scroller.current?.scrollToEnd() : undefined}
      style={keyboard > 0 && { maxHeight: (height - keyboard) * SHARE_ABOVE_KEYBOARD }}
      contentContainerStyle={styles.area}
    >
      {children}
    </ScrollView>
  );
}

/** A figure in a form's foot. */
export function SummaryFigure({ label, id, value }: { label: string; id: string; value: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="strong" color={color.textStrong} testID={`preview-${id}`}>
        {value}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

/** A sentence in a form's foot. */
export function SummaryRemark({ message, mistake }: { message: string; mistake?: boolean }) {
  return (
    <AppText
      variant="caption"
      color={mistake ? color.danger : color.caution}
      role={mistake ? 'alert' : 'status'}
      aria-live={mistake ? undefined : 'polite'}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.sm, paddingBottom: space.xs },
  figure: { flexShrink: 1 },
});
