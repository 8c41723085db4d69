import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Checkbox } from '../../ui/checkbox';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';

interface Props {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** A line under the title. */
  detail?: ReactNode;
  action?: ReactNode;
  /** Controls of their own, under the row. */
  children?: ReactNode;
}

/** A task to pick or to mark. A tap on its title counts too, though screen readers get only the checkbox. */
export function CheckRow({ title, value, onChange, disabled, detail, action, children }: Props): ReactNode {
  const { surface, line } = useColors();
  return (
    <View style={{ backgroundColor: surface, borderBottomWidth: 1, borderColor: line }}>
      <Inline gap="none">
        <Checkbox label={title} value={value} onChange={onChange} disabled={disabled} />
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={{
            flex: 1,
            gap: 2,
            minHeight: 52,
            justifyContent: 'center',
            paddingVertical: 6,
            paddingRight: space.sm,
          }}
        >
          <Text>{title}</Text>
          {detail}
        </Pressable>
        {action}
      </Inline>
      {children ? (
        <Stack gap="xs" pad="md" style={{ paddingTop: 0 }}>
          {children}
        </Stack>
      ) : null}
    </View>
  );
}
