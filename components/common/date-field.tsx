import { StyleSheet, View } from 'react-native';

import { color } from '@/constants/tokens';

import { GlyphButton } from './button';
import { Copy } from './copy';
import { DateControl } from './date-control';
import type { DateControlProps } from './date-props';
import { Field, fieldBox, type FieldProps } from './field';
import { Glyph } from './glyph';
import { Tappable } from './tappable';

export interface DateFieldProps extends FieldProps, Omit<DateControlProps, 'value' | 'onChange'> {
  value: string | null;
  onChange: (value: string | null) => void;
  /** Makes the date optional, and is where a new one starts. */
  suggestion?: string;
}

export function DateField({ mode, value, onChange, suggestion, ...field }: DateFieldProps) {
  const name = field.label.toLowerCase();
  const box = [fieldBox.box, fieldBox.row, field.error !== undefined && fieldBox.invalid];
  return (
    <Field {...field}>
      {value === null ? (
        <Tappable onPress={() => onChange(suggestion ?? null)} style={box}>
          <Glyph name="calendar-outline" size={18} color={color.brandDark} />
          <Copy variant="input" color={color.brandDark} fill>
            Add a {name}
          </Copy>
        </Tappable>
      ) : (
        <View style={[box, suggestion !== undefined && styles.clearable]}>
          <DateControl label={field.label} mode={mode} value={value} onChange={onChange} />
          {suggestion !== undefined && (
            <GlyphButton
              label={`Remove the ${name}`}
              icon="close"
              tone="plain"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  clearable: { justifyContent: 'space-between', paddingRight: 0 },
});
