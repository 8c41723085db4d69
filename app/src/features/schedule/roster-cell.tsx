import type { RosterDay } from '@tam/core/schedule/entities';
import { isOvernight } from '@tam/core/schedule/shift-rules';
import { dayInWords } from '@tam/core/schedule/words';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { RADIUS, TARGET, useColors, type Colors, type Ink } from '../../ui/theme';
import { lookOf } from './day-look';
import { useWideRoster } from './use-wide-roster';

const HALF_CLEAR = '80';

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 2,
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopWidth: 10,
    borderLeftWidth: 10,
    borderLeftColor: 'transparent',
  },
});

export function Lines({ lines, tone }: { lines: string[]; tone: Ink }): ReactNode {
  const wide = useWideRoster();
  return lines.map((line, index) => (
    <Text
      key={index}
      center
      variant={wide ? 'small' : 'tag'}
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit={!wide}
      style={{ fontWeight: index === 0 ? '600' : '400' }}
    >
      {line}
    </Text>
  ));
}

/** The later a shift, the stronger its shade, so that a week's pattern shows at a glance. */
function paintOf(day: RosterDay, colors: Colors): { backgroundColor?: string; ink: Ink } {
  const { tone } = lookOf(day);
  const shift = tone === 'plain' ? day.shift : null;
  if (shift && isOvernight(shift)) return { backgroundColor: colors.muted, ink: 'surface' };
  if (shift && shift.start >= '12:00')
    return { backgroundColor: `${colors.outline}${HALF_CLEAR}`, ink: 'plain' };
  return { backgroundColor: tone && colors[`${tone}Wash`], ink: tone ?? 'muted' };
}

export function DayCell({
  name,
  day,
  onPress,
}: {
  name: string;
  day: RosterDay;
  onPress?: () => void;
}): ReactNode {
  const colors = useColors();
  const { brief, full } = lookOf(day);
  const { backgroundColor, ink } = paintOf(day, colors);
  const label = `${name}, ${dateInWords(day.date)}: ${dayInWords(day)}${day.overridden ? ', set for this day' : ''}`;
  const style = [styles.day, { backgroundColor }];
  const content = (
    <>
      <Lines lines={useWideRoster() ? full : brief} tone={ink} />
      {day.overridden && <View style={[styles.corner, { borderTopColor: colors.fill }]} />}
    </>
  );
  return onPress ? (
    <Tap label={label} onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}
