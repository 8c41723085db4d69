import { isLockedOn } from '@tam/core/reports/lock';
import type { RosterDay, RosterRow } from '@tam/core/schedule/entities';
import { canRoster, isWorked } from '@tam/core/schedule/roster';
import { spellDate, type LocalDate } from '@tam/core/time/dates';
import { durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { DayCell, Lines } from './roster-cell';
import { useWideRoster } from './use-wide-roster';

// On a phone the name takes a line of its own, which leaves each day a seventh of the width.
const styles = StyleSheet.create({
  line: { padding: space.xs, borderBottomWidth: 1 },
  nameBeside: { width: 190, paddingHorizontal: space.sm, justifyContent: 'center' },
  nameAbove: {
    width: '100%',
    padding: space.xs,
    gap: space.sm,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  column: { flex: 1, minWidth: 0, padding: 1 },
});

interface HeadProps {
  dates: LocalDate[];
  /** Given every row, it also counts who works on each day. */
  rows?: RosterRow[];
  shiftId?: string;
}

export function RosterHead({ dates, rows, shiftId }: HeadProps): ReactNode {
  const wide = useWideRoster();
  const today = useDate();
  const { line } = useColors();
  function linesOf(date: LocalDate, index: number): string[] {
    const title = spellDate(date, wide ? 'ddd D MMM' : 'ddd D');
    if (!rows) return [title];
    const { length } = rows.filter(({ days }) => days[index] && isWorked(days[index], shiftId));
    return [title, `${length} ${wide ? 'working' : 'on'}`];
  }
  return (
    <Inline role="row" gap="none" style={[styles.line, { marginHorizontal: space.md, borderColor: line }]}>
      {wide && (
        <View role="columnheader" style={styles.nameBeside}>
          <Text variant="label" tone="muted">
            Person
          </Text>
        </View>
      )}
      {dates.map((date, index) => (
        <View key={date} role="columnheader" style={styles.column}>
          <Lines lines={linesOf(date, index)} tone={date === today ? 'accent' : 'muted'} />
        </View>
      ))}
    </Inline>
  );
}

export function RosterLine({ row, onPick }: { row: RosterRow; onPick: (day: RosterDay) => void }): ReactNode {
  const wide = useWideRoster();
  const { surface, line } = useColors();
  const { member: me, colleagues, company } = useMe();
  const member = colleagues.find(({ id }) => id === row.memberId);
  const canChange = (day: RosterDay): boolean =>
    member !== undefined && canRoster(me, member) && day.employed && !isLockedOn(company, day.date);
  const isFixed = !row.days.some(canChange);
  const isLocked = row.days.every(({ date }) => isLockedOn(company, date));
  const plannedMin = row.days.reduce((sum, day) => sum + day.plannedMin, 0);
  const notes = [
    member?.active === false && 'Left',
    isFixed && (isLocked ? 'Locked' : 'View only'),
    plannedMin > 0 && durationInWords(plannedMin),
  ];
  return (
    <Inline
      role="row"
      // With no day to tap, the keyboard still needs a way down the list.
      tabIndex={isFixed ? 0 : undefined}
      wrap={!wide}
      gap="none"
      align="stretch"
      style={[styles.line, { backgroundColor: surface, borderColor: line }]}
    >
      <View role="rowheader" style={wide ? styles.nameBeside : styles.nameAbove}>
        <Text variant="strong" numberOfLines={2}>
          {row.name}
        </Text>
        <Text variant="small" tone="muted" style={{ flexShrink: 0 }}>
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {row.days.map((day) => (
        <View key={day.date} role="cell" style={styles.column}>
          <DayCell name={row.name} day={day} onPress={canChange(day) ? () => onPick(day) : undefined} />
        </View>
      ))}
    </Inline>
  );
}
