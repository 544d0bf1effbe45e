import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { color, line, size, space, typeScale } from '@/constants/tokens';

import type { ChoiceFieldProps } from './choice-props';
import { Field, fieldBox } from './field';
import { useHeldValue } from './held-value';

export function ChoiceField<T extends string>({
  choices,
  value,
  onChange,
  badge,
  ...field
}: ChoiceFieldProps<T>) {
  const [shown, choose] = useHeldValue(value, onChange);
  return (
    <Field {...field}>
      <View style={[fieldBox.box, fieldBox.row, styles.box, field.error !== undefined && fieldBox.invalid]}>
        {badge}
        <Picker
          accessibilityLabel={field.label}
          mode="dropdown"
          dropdownIconColor={color.page}
          selectedValue={shown}
          onValueChange={choose}
          style={styles.picker}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
          ))}
        </Picker>
        <View style={styles.chevron}>
          <Icon name="chevron-down" size={18} />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  picker: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2 * line.thin,
    borderWidth: 0,
    backgroundColor: color.clear,
    ...Platform.select({
      web: {
        appearance: 'none',
        textOverflow: 'ellipsis',
        paddingRight: size.target,
        outlineColor: color.brand,
      },
    }),
  },
  chevron: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
