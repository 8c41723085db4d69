import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Stack } from '../layout';
import { Text } from '../text';
import type { Option } from './choice-field';
import { OptionRow } from './option-row';
import { useSearch } from './use-search';

const MAX_ROW_COUNT = 60;

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  chosen: readonly unknown[];
  onPick: (value: Value) => void;
  /** Enables multiple selection. */
  several?: boolean;
}

/** A list of selectable options, with a search input when the list is long. */
export function OptionList<Value>({ options, chosen, onPick, several }: OptionListProps<Value>): ReactNode {
  const windowHeight = useWindowDimensions().height;
  // Keeps the unfiltered height, so that a sheet and its search input do not move while the user types.
  const [minHeight, setMinHeight] = useState(0);
  const { found, box } = useSearch(options, ({ label, detail, keywords }) =>
    [label, detail, keywords].join(' '),
  );
  return (
    <Stack
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.min(nativeEvent.layout.height, windowHeight))}
    >
      {box}
      <Stack gap="none">
        {found.slice(0, MAX_ROW_COUNT).map(({ value, label, detail }) => (
          <OptionRow
            key={String(value)}
            label={label}
            detail={detail}
            several={several}
            selected={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </Stack>
      {found.length === 0 && (
        <Text tone="muted">
          {options.length > 0 ? 'Nothing matches.' : 'There is nothing to choose from yet.'}
        </Text>
      )}
      {found.length > MAX_ROW_COUNT && (
        <Text tone="muted">Search to find the other {found.length - MAX_ROW_COUNT}.</Text>
      )}
    </Stack>
  );
}
