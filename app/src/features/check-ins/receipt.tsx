import type { Clocking } from '@tam/core/attendance/check-in-dates';
import { awaitsDecision, LONGEST_DELAY_MIN } from '@tam/core/check-ins/verdict';
import { reasonsInWords } from '@tam/core/check-ins/words';
import type { ScheduledDay } from '@tam/core/schedule/scheduled-day';
import { dateInWords } from '@tam/core/time/words';
import { localDate, localTime } from '@tam/core/time/zones';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import type { Position } from '../../ports/location';
import { useMe } from '../../sync/context';
import { useReviewerName } from '../../sync/use-reviewers';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { NextStep } from './next-step';
import { PlaceLine } from './place-line';
import { StatusTag } from './status-tag';
import type { ShownCheckIn } from './use-recent-check-ins';
import { dayInWords, formatClockedTime, TITLES } from './words';

interface Props {
  checkIn: ShownCheckIn;
  day: ScheduledDay;
  /** All check-ins of `day`, including `checkIn`. */
  dayCheckIns: Clocking[];
  position: Position;
  sending: boolean;
}

const MARKS = {
  unsent: { glyph: Smartphone, tone: 'info' },
  waiting: { glyph: Hourglass, tone: 'warn' },
  counted: { glyph: CircleCheck, tone: 'good' },
  rejected: { glyph: CircleX, tone: 'bad' },
} as const;

function stateOf(checkIn: ShownCheckIn): keyof typeof MARKS {
  if (checkIn.unsent) return 'unsent';
  if (awaitsDecision(checkIn)) return 'waiting';
  return checkIn.status === 'rejected' ? 'rejected' : 'counted';
}

export function Receipt({ checkIn, day, dayCheckIns, position, sending }: Props): ReactNode {
  const { type, at, unsent, reasons } = checkIn;
  const { timezone } = useMe().company;
  const reviewer = useReviewerName();
  const state = stateOf(checkIn);
  const mark = MARKS[state];
  const backgroundColor = useColors()[`${mark.tone}Wash`];
  const captionParts = [
    dateInWords(localDate(at, timezone)),
    type === 'out' && formatClockedTime(dayCheckIns),
  ];

  return (
    <Screen
      title={TITLES[type]}
      subtitle={dayInWords(day)}
      footer={<NextStep after={type} date={day.date} />}
    >
      <Section>
        <Stack align="center" gap="sm" pad="xl" aria-live="polite" style={{ backgroundColor }}>
          <Icon {...mark} size={40} />
          <Text variant="heading" tone={mark.tone} center>
            Clocked {type} at{'\n'}
            <Text variant="stamp" maxFontSizeMultiplier={1.5}>
              {localTime(at, timezone)}
            </Text>
          </Text>
          <Text tone="muted" center>
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Stack pad="md">
          <PlaceLine position={position} />
          <Inline wrap>
            <Icon glyph={unsent ? CloudOff : CloudCheck} size={16} />
            <Text style={{ flexGrow: 1 }}>{!unsent ? 'Sent' : sending ? 'Sending…' : 'Not sent yet'}</Text>
            <StatusTag checkIn={checkIn} />
          </Inline>
        </Stack>
      </Section>
      {unsent && !sending && (
        <Notice
          text={`It is sent, with this time, once the app is open and online. If that takes over ${LONGEST_DELAY_MIN} min, ${reviewer} will check it.`}
        />
      )}
      {state === 'waiting' && (
        <Notice
          tone="warn"
          icon={Hourglass}
          title={`Waiting for ${reviewer}`}
          text={`${reasonsInWords(reasons)}. Once approved, it counts from this time.`}
        />
      )}
    </Screen>
  );
}
