import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Field } from '../../ui/fields/field';
import { TextBox, TextField, type TextFieldProps } from '../../ui/fields/text-field';
import { TARGET } from '../../ui/theme';

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EmailField = (props: Omit<TextFieldProps, 'label'>): ReactNode => (
  <TextField
    label="E-mail address"
    keyboardType="email-address"
    autoComplete="email"
    {...AS_TYPED}
    {...props}
  />
);

export function PasswordField({ isNew, ...box }: TextFieldProps & { isNew?: boolean }): ReactNode {
  const [shown, setShown] = useState(false);
  const hint = isNew ? 'At least 8 characters, such as a few words.' : undefined;
  return (
    <Field label={box.label} hint={hint} error={box.error}>
      <View style={{ justifyContent: 'center' }}>
        <TextBox
          style={{ paddingRight: TARGET }}
          secureTextEntry={!shown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          {...AS_TYPED}
          {...box}
        />
        <View style={{ position: 'absolute', right: 0 }}>
          <IconButton
            label={`${shown ? 'Hide' : 'Show'} ${box.label.toLowerCase()}`}
            icon={shown ? EyeOff : Eye}
            tone="muted"
            onPress={() => setShown(!shown)}
          />
        </View>
      </View>
    </Field>
  );
}
