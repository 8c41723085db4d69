import type { ReactNode, Ref, RefObject } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useColors } from '../theme';
import { Field, useBox, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  ref?: Ref<TextInput>;
  /** The input that the return key focuses. The keyboard stays open. */
  nextRef?: RefObject<TextInput | null>;
}

/** The input alone, where a placeholder says enough: a search, or a line that adds an item. */
export function TextBox({
  label,
  error,
  value,
  onChange,
  grow,
  multiline,
  nextRef,
  style,
  ...rest
}: TextFieldProps & { grow?: boolean }): ReactNode {
  const { plain, muted } = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      onChangeText={onChange}
      multiline={multiline}
      // iOS lifts a multiline field above the keyboard only if the field itself does not scroll.
      scrollEnabled={false}
      placeholderTextColor={muted}
      style={[
        useBox(error) as TextStyle,
        // Safari zooms the page in on any input whose text is under 16 px.
        { color: plain, fontSize: 16, minWidth: 0 },
        grow && { flex: 1 },
        multiline && { minHeight: 88, textAlignVertical: 'top' },
        style,
      ]}
      {...(nextRef && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => nextRef.current?.focus(),
      })}
      {...rest}
    />
  );
}

export function TextField({ hint, ...box }: TextFieldProps): ReactNode {
  return (
    <Field label={box.label} hint={hint} error={box.error}>
      <TextBox {...box} />
    </Field>
  );
}
