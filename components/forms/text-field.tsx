import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { color, size, space, typeScale } from '@/constants/tokens';

import { Field, fieldBox, type FieldProps } from './field';

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, labelHidden, hint, error, ...input }: TextFieldProps) {
  return (
    <Field label={label} labelHidden={labelHidden} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        maxFontSizeMultiplier={2}
        placeholderTextColor={color.secondary}
        {...input}
        style={[
          fieldBox.box,
          styles.input,
          input.multiline && styles.lines,
          error !== undefined && fieldBox.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...typeScale.input, outlineColor: color.brand },
  lines: { minHeight: size.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
});
