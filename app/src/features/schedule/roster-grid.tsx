import type { RosterDay, RosterRow } from '@tam/core/schedule/entities';
import { partOff } from '@tam/core/schedule/part-off';
import { canRoster } from '@tam/core/schedule/roster';
import { dayInWords } from '@tam/core/schedule/words';
import { spellDate, type LocalDate } from '@tam/core/time/dates';
import { dateInWords, durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Inline } from '../../ui/layout';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { RADIUS, space, TARGET, useColors, useWide, type Ink } from '../../ui/theme';
import { lookOf } from './day-look';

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
  day: {
    flexGrow: 1,
    minWidth: 0,
    minHeight: TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
  },
});

/** Seven columns leave a phone no room for larger text. Tapping a day spells it out at any size. */
function Lines({ lines, tone }: { lines: string[]; tone: Ink }): ReactNode {
  const wide = useWide();
  return lines.map((line, index) => (
    <Text
      key={index}
      center
      variant={wide ? 'small' : 'tag'}
      tone={tone}
      numberOfLines={wide ? 2 : 1}
      adjustsFontSizeToFit={!wide}
      style={{ fontWeight: index === 0 ? '600' : '400' }}
    >
      {line}
    </Text>
  ));
}

/** Given every row, it also counts who works on each day. */
export function RosterHead({ dates, rows }: { dates: LocalDate[]; rows?: RosterRow[] }): ReactNode {
  const wide = useWide();
  const today = useDate();
  const { line } = useColors();
  function linesOf(date: LocalDate, index: number): string[] {
    const working = rows?.filter(({ days }) => days[index] && partOff(days[index]) !== 'day').length;
    const title = (wide ? ['ddd D MMM'] : ['ddd', 'D']).map((pattern) => spellDate(date, pattern));
    return wide && working !== undefined ? [...title, `${working} working`] : title;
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

function DayCell({ name, day, onPress }: { name: string; day: RosterDay; onPress?: () => void }): ReactNode {
  const colors = useColors();
  const { tone, brief, full } = lookOf(day);
  const label = `${name}, ${dateInWords(day.date)}: ${dayInWords(day)}${day.overridden ? ', set for this day' : ''}`;
  const paint = {
    backgroundColor: tone && colors[`${tone}Wash`],
    borderColor: day.overridden ? colors.plain : 'transparent',
  };
  const lines = <Lines lines={useWide() ? full : brief} tone={tone ?? 'muted'} />;
  return (
    <View role="cell" style={styles.column}>
      {onPress ? (
        <Tap label={label} onPress={onPress} style={[styles.day, paint]}>
          {lines}
        </Tap>
      ) : (
        <View accessible role="group" aria-label={label} style={[styles.day, paint]}>
          {lines}
        </View>
      )}
    </View>
  );
}

export function RosterLine({ row, onPick }: { row: RosterRow; onPick: (day: RosterDay) => void }): ReactNode {
  const wide = useWide();
  const { surface, line } = useColors();
  const { member: me, colleagues } = useMe();
  const editable = colleagues.some((colleague) => colleague.id === row.memberId && canRoster(me, colleague));
  const plannedMin = row.days.reduce((sum, day) => sum + day.plannedMin, 0);
  const notes = [!editable && 'View only', plannedMin > 0 && durationInWords(plannedMin)];
  return (
    <Inline
      role="row"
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
        <DayCell
          key={day.date}
          name={row.name}
          day={day}
          onPress={editable && day.employed ? () => onPick(day) : undefined}
        />
      ))}
    </Inline>
  );
}
