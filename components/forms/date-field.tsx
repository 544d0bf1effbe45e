import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { IconButton } from '@/components/common/button';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { color } from '@/constants/tokens';

import { DateControl } from './date-control';
import type { DateControlProps } from './date-props';
import { Field, fieldBox, type FieldProps } from './field';

export interface DateFieldProps extends FieldProps, Omit<DateControlProps, 'value' | 'onChange'> {
  value: string | null;
  onChange: (value: string | null) => void;
  /** Makes the date optional, and is where a new one starts. */
  suggestion?: string;
  /** What holds while an optional date is not given, such as "Now". */
  unset?: string;
}

export function DateField({ mode, value, onChange, suggestion, unset, ...field }: DateFieldProps) {
  const name = field.label.toLowerCase();
  const box = [fieldBox.box, fieldBox.row, field.error !== undefined && fieldBox.invalid];
  return (
    <Field {...field}>
      {value === null ? (
        <Tappable
          aria-label={unset && `${field.label}: ${unset}`}
          onPress={() => onChange(suggestion ?? null)}
          style={box}
        >
          <Icon name="calendar-outline" size={18} color={color.brandDark} />
          <AppText variant="input" color={color.brandDark} fill>
            {unset ?? `Add a ${name}`}
          </AppText>
        </Tappable>
      ) : (
        <View style={[box, suggestion !== undefined && styles.clearable]}>
          <DateControl label={field.label} mode={mode} value={value} onChange={onChange} />
          {suggestion !== undefined && (
            <IconButton
              label={unset ? `Back to “${unset}”` : `Remove the ${name}`}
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
