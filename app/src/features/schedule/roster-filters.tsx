import type { Shift } from '@tam/core/schedule/entities';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSetParams } from '../../navigation/use-set-params';
import { Choices } from '../../ui/fields/choice-field';
import { Inline } from '../../ui/layout';
import { space } from '../../ui/theme';

const SEARCH_WIDTH = 132;

interface Props {
  searchInput: ReactNode;
  shifts: Shift[];
  shiftId?: string;
}

/** The name search and the shift filter, on one horizontally scrolling line. */
export function RosterFilters({ searchInput, shifts, shiftId }: Props): ReactNode {
  const setParams = useSetParams();
  const { fontScale } = useWindowDimensions();
  const options = [
    { value: undefined, label: 'All shifts' },
    ...shifts.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={{ marginHorizontal: space.md }}>
      <Inline>
        {searchInput && <View style={{ width: SEARCH_WIDTH * fontScale }}>{searchInput}</View>}
        {(shifts.length > 1 || shiftId !== undefined) && (
          <Choices options={options} value={shiftId} onChange={(shift) => setParams({ shift })} />
        )}
      </Inline>
    </ScrollView>
  );
}
