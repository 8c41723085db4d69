import {
  addDays,
  datesIn,
  mondayOf,
  monthOf,
  monthRange,
  spellDate,
  weekdayOf,
  type LocalDate,
  type Month,
} from '@tam/core/time/dates';
import { WEEKDAY_NAMES } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { RADIUS, useColors, type Tone } from './theme';

export interface DayLook {
  tone?: Tone;
  /** A letter or a count under the number, so that colour never stands alone. */
  mark?: string;
  /** What the mark means, for screen readers. */
  meaning?: string;
  selected?: boolean;
  disabled?: boolean;
}

interface Props {
  month: Month;
  today: LocalDate;
  lookOf: (date: LocalDate) => DayLook;
  onPress: (date: LocalDate) => void;
}

/** The one month grid, behind every date picker and calendar. Weeks start on Monday. */
export function MonthGrid({ month, today, lookOf, onPress }: Props): ReactNode {
  const colors = useColors();
  const { from, to } = monthRange(month);
  const mondays = datesIn({ from: mondayOf(from), to }).filter((date) => weekdayOf(date) === 1);

  function day(date: LocalDate): ReactNode {
    if (monthOf(date) !== month) return <View key={date} style={{ flex: 1 }} />;
    const { tone, mark, meaning, selected, disabled } = lookOf(date);
    const ink = selected ? 'onFill' : tone;
    const paint = {
      backgroundColor: selected ? colors.fill : tone && colors[`${tone}Wash`],
      borderColor: date === today ? colors.plain : 'transparent',
    };
    const label = [spellDate(date, 'dddd D MMMM'), meaning, selected && 'chosen'].filter(Boolean).join(', ');
    return (
      <Tap
        key={date}
        label={label}
        disabled={disabled}
        onPress={() => onPress(date)}
        style={{ flex: 1, minWidth: 0 }}
      >
        <View
          style={[
            {
              flexGrow: 1,
              margin: 1,
              alignItems: 'center',
              justifyContent: 'center',
              borderRadius: RADIUS,
              borderWidth: 2,
            },
            paint,
          ]}
        >
          <Text tone={ink} maxFontSizeMultiplier={1.5}>
            {Number(date.slice(8))}
          </Text>
          {mark ? (
            <Text variant="tag" tone={ink} maxFontSizeMultiplier={1.5}>
              {mark}
            </Text>
          ) : null}
        </View>
      </Tap>
    );
  }

  return (
    <View>
      <Inline aria-hidden gap="none" style={{ minHeight: 28 }}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="tag" tone="muted" center maxFontSizeMultiplier={1.5} style={{ flex: 1 }}>
            {name}
          </Text>
        ))}
      </Inline>
      {mondays.map((monday) => (
        <Inline key={monday} gap="none" align="stretch">
          {datesIn({ from: monday, to: addDays(monday, 6) }).map(day)}
        </Inline>
      ))}
    </View>
  );
}
