import { datesIn, monthRange, weekdayOf, type LocalDate, type Month } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors, type Tone } from '../../ui/theme';

interface Props<Day> {
  title: string;
  month: Month;
  days: Day[];
  amountOf: (day: Day) => number;
  inWords: (day: Day) => string;
  tone: Tone;
  /** Of the tallest bar that fits. */
  height: number;
}

const MARGIN = { top: 8, left: 36, bottom: 18 };
const BAR_SHARE = 0.7;

/** The first round number that holds `most`, and whose half is whole. */
function scaleFor(most: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(most, 1)));
  const step = power === 1 ? 2 : power;
  return Math.max(step, Math.ceil(most / step) * step);
}

/** One bar for each date of a month. It names the highest, or whichever was tapped. */
export function DayChart<Day extends { date: LocalDate }>({
  title,
  month,
  days,
  amountOf,
  inWords,
  tone,
  height,
}: Props<Day>): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [tappedDate, setTappedDate] = useState<LocalDate>();

  const dates = datesIn(monthRange(month));
  const most = Math.max(0, ...days.map(amountOf));
  const scale = scaleFor(most);
  const slot = Math.max(0, width - MARGIN.left) / dates.length;
  const middleOf = (date: LocalDate): number => MARGIN.left + (dates.indexOf(date) + 0.5) * slot;
  const topOf = (amount: number): number => MARGIN.top + height * (1 - amount / scale);

  const tapped = days.find(({ date }) => date === tappedDate);
  const named = tapped ?? days.find((day) => most > 0 && amountOf(day) === most);
  const caption = named ? `${tapped ? '' : 'Most on '}${dateInWords(named.date)}: ${inWords(named)}` : 'None';
  const axis = { fill: colors.muted, fontSize: 11, fontFamily: 'sans-serif' };

  const heading = (
    <Inline wrap justify="space-between">
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="muted">
        {caption}
      </Text>
    </Inline>
  );
  if (most === 0) return heading;

  return (
    <Stack gap="xs">
      {heading}
      <View
        accessible
        role="img"
        aria-label={`${title} by day. ${caption}`}
        style={{ height: MARGIN.top + height + MARGIN.bottom }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          setTappedDate(dates[Math.floor((nativeEvent.locationX - MARGIN.left) / slot)])
        }
      >
        <Svg width="100%" height="100%" style={{ pointerEvents: 'none' }}>
          {[0, scale / 2, scale].map((amount) => (
            <G key={amount}>
              <Line x1={MARGIN.left} x2={width} y1={topOf(amount)} y2={topOf(amount)} stroke={colors.line} />
              <SvgText {...axis} x={MARGIN.left - 4} y={topOf(amount) + 4} textAnchor="end">
                {amount}
              </SvgText>
            </G>
          ))}
          {days.map((day) => (
            <Rect
              key={day.date}
              x={middleOf(day.date) - (slot * BAR_SHARE) / 2}
              y={topOf(amountOf(day))}
              width={slot * BAR_SHARE}
              height={topOf(0) - topOf(amountOf(day))}
              fill={day === tapped ? colors.fill : colors[tone]}
            />
          ))}
          {dates
            .filter((date) => weekdayOf(date) === 1)
            .map((monday) => (
              <SvgText key={monday} {...axis} x={middleOf(monday)} y={topOf(0) + 14} textAnchor="middle">
                {Number(monday.slice(8))}
              </SvgText>
            ))}
        </Svg>
      </View>
    </Stack>
  );
}
