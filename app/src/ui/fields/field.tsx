import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Stack } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import { RADIUS, space, TARGET, useColors } from '../theme';

export interface FieldFrame {
  label: string;
  hint?: string;
  error?: string;
}

/** Every field takes these, so `{...form.field(name)}` fits them all. */
export interface FieldProps<Value> extends FieldFrame {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldFrame & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="small" tone="muted" style={{ fontWeight: '600' }}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function useBox(error?: string): ViewStyle {
  const { bad, outline, surface } = useColors();
  return {
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: error ? bad : outline,
    backgroundColor: surface,
  };
}

const MAX_LINE_COUNT = 4;

interface PickerProps extends FieldFrame {
  /** The chosen value in words. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: Glyph;
  dialog: (close: () => void) => ReactNode;
}

/** A field whose value is picked in a dialog. */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon = ChevronDown,
  dialog,
  ...frame
}: PickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Field {...frame}>
      <Tap
        label={`${frame.label}: ${text || placeholder}`}
        onPress={() => setOpen(true)}
        style={[useBox(frame.error), { flexDirection: 'row', alignItems: 'center', gap: space.sm }]}
      >
        <Text tone={text ? 'plain' : 'muted'} numberOfLines={MAX_LINE_COUNT} style={{ flex: 1, minWidth: 0 }}>
          {text || placeholder}
        </Text>
        <Icon glyph={icon} size={18} />
      </Tap>
      {open && dialog(() => setOpen(false))}
    </Field>
  );
}
