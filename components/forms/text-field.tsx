import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { color, size, space, typeScale } from '@/constants/tokens';

import { Field, fieldBox, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Whatever is typed can be cleared in one tap. */
  clearable?: boolean;
}

export function TextField({ label, labelHidden, hint, error, clearable, ...input }: TextFieldProps) {
  const canClear = clearable && Boolean(input.value);
  const box = (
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
        canClear && styles.beforeClear,
        error !== undefined && fieldBox.invalid,
      ]}
    />
  );
  return (
    <Field label={label} labelHidden={labelHidden} hint={hint} error={error}>
      {clearable ? (
        <View>
          {box}
          {canClear && (
            <Tappable
              aria-label={`Clear ${label.toLowerCase()}`}
              onPress={() => input.onChangeText?.('')}
              style={styles.clear}
            >
              <Icon name="close-circle" size={18} color={color.secondary} />
            </Tappable>
          )}
        </View>
      ) : (
        box
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...typeScale.input, outlineColor: color.brand },
  beforeClear: { paddingRight: space.xxl },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.sm,
  },
  lines: { minHeight: size.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
});
