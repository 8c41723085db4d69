import { getClockState, type ClockState } from '@tam/core/check-ins/clock';
import { awaitsDecision } from '@tam/core/check-ins/verdict';
import { durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { useReviewerName } from '../../sync/use-reviewers';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors, type Tone } from '../../ui/theme';
import { useSavedHere } from '../../ui/use-write';
import { ClockButton } from './clock-button';
import { ShiftProgress } from './shift-progress';
import { EMPTY_ATTENDANCE, useRecentCheckIns, type ShownCheckIn } from './use-recent-check-ins';
import { dayInWords, presenceInWords } from './words';

/** Under the time: where the last check-in stands while that is open, and otherwise the shift. */
function Detail({ clock }: { clock: ClockState<ShownCheckIn> }): ReactNode {
  const { day, last, checkIns, lateMin, isDue } = clock;
  const hasWorkplace = useMe().workplaces.length > 0;
  const savedHere = useSavedHere();
  const reviewer = useReviewerName();
  const line = (text: string, tone: Tone): ReactNode => (
    <Text variant="small" tone={tone}>
      {text}
    </Text>
  );
  if (!hasWorkplace) return line('No workplace yet', 'muted');
  if (checkIns.at(-1)?.unsent) return line(savedHere, 'info');
  if (checkIns.at(-1)?.status === 'rejected') return line('Your last check-in was rejected', 'bad');
  if (last && awaitsDecision(last)) return line(`Waiting for ${reviewer}`, 'warn');
  if (isDue && lateMin !== null) return line(`${dayInWords(day)} · ${durationInWords(lateMin)} late`, 'warn');
  return line(dayInWords(day), 'muted');
}

/** Today's slim line with the shift and the clock button. */
export function ShiftStrip(): ReactNode {
  const backgroundColor = useColors().surface;
  const now = useNow();
  const clock = getClockState(useMe().schedule, useRecentCheckIns().data ?? EMPTY_ATTENDANCE, now);
  if (!clock.day.clocksIn && clock.next === 'in') return null;

  return (
    <View style={{ backgroundColor }}>
      <Inline wrap pad="sm" style={{ paddingLeft: space.md }}>
        {/* With large text, the button no longer fits beside this basis and wraps to its own row. */}
        <Stack gap="none" style={{ flexGrow: 1, flexBasis: '55%' }}>
          <Text variant="heading">{presenceInWords(clock, now)}</Text>
          <Detail clock={clock} />
        </Stack>
        <ClockButton clock={clock} kind={clock.isDue ? 'primary' : 'secondary'} />
      </Inline>
      <ShiftProgress clock={clock} />
    </View>
  );
}
