import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { color, line, radius, size, space } from '@/constants/tokens';

import { useErrorAnchor } from './use-error-anchor';

export interface FieldProps {
  label: string;
  /** For a control whose value says what it is. The label is still spoken. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, labelHidden, hint, error, children }: FieldProps & { children: ReactNode }) {
  const anchor = useErrorAnchor(error);
  return (
    <View ref={anchor} collapsable={false} style={styles.field}>
      {!labelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined ? (
        <AppText variant="caption" color={color.danger} role="alert">
          {error}
        </AppText>
      ) : (
        hint !== undefined && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

/** Two fields side by side, or stacked where each cannot have `least` points. */
export function FieldPair({ least = 120, children }: { least?: number; children: [ReactNode, ReactNode] }) {
  return (
    <View style={styles.pair}>
      <View style={[styles.half, { flexBasis: least }]}>{children[0]}</View>
      <View style={[styles.half, { flexBasis: least }]}>{children[1]}</View>
    </View>
  );
}

export const fieldBox = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderWidth: line.thin,
    borderColor: color.border,
    borderRadius: radius.field,
    backgroundColor: color.page,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: color.danger },
});

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1 },
});
