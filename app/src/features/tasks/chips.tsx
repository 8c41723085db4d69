import { PRIORITIES } from '@tam/core/tasks/entities';
import { PRIORITY_NAMES } from '@tam/core/tasks/words';
import { addDays, type LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import Calendar from 'lucide-react-native/icons/calendar';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { IconButton } from '../../ui/button';
import { Chip, Chips } from '../../ui/chip';
import { DateDialog } from '../../ui/fields/date-field';
import { usePeopleOptions } from '../../ui/fields/person-field';
import { SelectDialog } from '../../ui/fields/select-field';
import { Inline } from '../../ui/layout';
import { useRecentColleagues } from './use-new-task';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_NAMES[value] }));

const MAX_NAME_CHIP_WIDTH = 180;

/** One line that scrolls sideways, since the keyboard leaves a small phone no room for more. */
export function AssigneeChips({ value, onChange }: Props<string>): ReactNode {
  const { member } = useMe();
  const nameOf = useNames();
  const everyone = usePeopleOptions();
  const [picking, setPicking] = useState(false);
  const recentIds = useRecentColleagues().map(({ id }) => id);
  // The initial `value`, or the last one selected in the dialog, comes first so that its chip is visible.
  const [leadingId, setLeadingId] = useState(value);
  const chipIds = new Set([member.id, leadingId, ...recentIds, value]);

  function selectFromDialog(id: string): void {
    setLeadingId(id);
    onChange(id);
  }

  return (
    <Inline gap="none">
      <ScrollView
        key={leadingId}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <Inline>
          {[...chipIds].map((id) => (
            <View key={id} style={{ maxWidth: MAX_NAME_CHIP_WIDTH }}>
              <Chip
                label={id === member.id ? 'Me' : nameOf(id)}
                selected={id === value}
                onPress={() => onChange(id)}
              />
            </View>
          ))}
        </Inline>
      </ScrollView>
      {recentIds.length > 1 && (
        <IconButton label="Someone else" icon={UserSearch} onPress={() => setPicking(true)} />
      )}
      {picking && (
        <SelectDialog
          title="Assign to"
          options={everyone}
          chosen={[value]}
          onPick={selectFromDialog}
          onClose={() => setPicking(false)}
        />
      )}
    </Inline>
  );
}

export function DueDateChips({ value, onChange }: Props<LocalDate>): ReactNode {
  const today = useDate();
  const [picking, setPicking] = useState(false);
  const near = [today, addDays(today, 1)];
  const isFar = !near.includes(value);
  return (
    <Chips>
      {near.map((date) => (
        <Chip
          key={date}
          label={dateInWords(date, today)}
          selected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <Chip
        label={isFar ? dateInWords(value, today) : 'Pick a date'}
        icon={Calendar}
        selected={isFar}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateDialog label="Due date" value={value} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </Chips>
  );
}
