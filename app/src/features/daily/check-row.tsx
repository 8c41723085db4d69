import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Checkbox, type CheckboxProps } from '../../ui/checkbox';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, TARGET, useColors } from '../../ui/theme';

interface Props extends Omit<CheckboxProps, 'label'> {
  title: string;
  /** The checkbox's accessible name. Defaults to `title`. */
  spokenLabel?: string;
  /** A line under the title. */
  detail?: ReactNode;
  action?: ReactNode;
  /** Controls of their own, under the row. */
  children?: ReactNode;
}

/** A task to pick or to mark. A tap on its title counts too, though screen readers get only the checkbox. */
export function CheckRow({ title, spokenLabel = title, detail, action, children, ...box }: Props): ReactNode {
  const { surface, line } = useColors();
  return (
    <View style={{ backgroundColor: surface, borderBottomWidth: 1, borderColor: line }}>
      <Inline gap="none">
        <Checkbox label={spokenLabel} {...box} />
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={box.disabled}
          onPress={() => box.onChange(!box.value)}
          style={({ pressed }) => ({
            flex: 1,
            gap: 3,
            minHeight: 52,
            justifyContent: 'center',
            paddingVertical: space.sm,
            paddingRight: space.sm,
            opacity: pressed ? 0.6 : 1,
          })}
        >
          <Text>{title}</Text>
          {detail}
        </Pressable>
        {action}
      </Inline>
      {children ? (
        <Stack gap="xs" pad="sm" style={{ paddingTop: 0, paddingLeft: TARGET }}>
          {children}
        </Stack>
      ) : null}
    </View>
  );
}
