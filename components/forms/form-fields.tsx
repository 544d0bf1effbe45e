import { useController } from 'react-hook-form';

import { ChoiceField } from './choice-field';
import type { ChoiceFieldProps } from './choice-props';
import { DateField, type DateFieldProps } from './date-field';
import { TextField, type TextFieldProps } from './text-field';
import { Toggle } from './toggle';

/** A field that takes its value and error from the surrounding `FormProvider`. */
type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function useBoundField(name: string) {
  const { field, fieldState } = useController({ name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

interface FormTextProps extends Bound<TextFieldProps> {
  /** Shown as the value while the field's own is null. */
  untyped?: string;
}

export function FormText({ name, untyped, ...props }: FormTextProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? untyped}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormCount(props: FormTextProps) {
  return <FormText inputMode="numeric" autoComplete="off" selectTextOnFocus {...props} />;
}

export function FormChoice<T extends string>({ name, ...props }: Bound<ChoiceFieldProps<T>>) {
  return <ChoiceField {...props} {...useBoundField(name)} />;
}

export function FormDate({ name, ...props }: Bound<DateFieldProps>) {
  return <DateField {...props} {...useBoundField(name)} />;
}

export function FormToggle({ name, ...props }: { name: string; label: string; hint?: string }) {
  return <Toggle {...props} {...useBoundField(name)} />;
}
