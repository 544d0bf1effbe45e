import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { typeScale } from '@/constants/tokens';

import type { ChoiceFieldProps } from './choice-props';
import { Field, fieldBox } from './field';
import { useHeldValue } from './held-value';

/** The iOS picker is a tall wheel, so it unfolds on a tap. */
export function ChoiceField<T extends string>({
  choices,
  value,
  onChange,
  badge,
  ...field
}: ChoiceFieldProps<T>) {
  const [open, setOpen] = useState(false);
  const [shown, choose] = useHeldValue(value, onChange);
  const chosen = choices.find((choice) => choice.value === value)?.label;
  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        aria-valuetext={chosen}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        style={[fieldBox.box, fieldBox.row, field.error !== undefined && fieldBox.invalid]}
      >
        {badge}
        <AppText variant="input" fill>
          {chosen}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tappable>
      {open && (
        <Picker
          accessibilityLabel={field.label}
          selectedValue={shown}
          onValueChange={choose}
          itemStyle={typeScale.input}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
          ))}
        </Picker>
      )}
    </Field>
  );
}
