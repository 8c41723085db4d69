import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Tap } from '../tap';
import { Text } from '../text';
import { space, useColors } from '../theme';

interface Props {
  label: string;
  detail?: string;
  selected: boolean;
  /** Others can be chosen with it. */
  several?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One line of a list to pick from. */
export function OptionRow({ label, detail, selected, several, ...tap }: Props): ReactNode {
  const glyph = several ? (selected ? SquareCheck : Square) : selected && Check;
  return (
    <Tap
      {...tap}
      label={null}
      aria-pressed={selected}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: 48,
        paddingVertical: space.sm,
        borderTopWidth: 1,
        borderColor: useColors().line,
      }}
    >
      <Stack grow gap="none">
        <Text variant={selected ? 'strong' : 'body'}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {glyph && <Icon glyph={glyph} tone={selected ? 'accent' : 'muted'} />}
    </Tap>
  );
}
