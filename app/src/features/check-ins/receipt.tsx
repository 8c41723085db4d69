import { StackActions, useNavigation } from '@react-navigation/native';
import { awaitsDecision, LONGEST_DELAY_MIN } from '@tam/core/check-ins/verdict';
import { reasonsInWords } from '@tam/core/check-ins/words';
import { owedTaskIds } from '@tam/core/daily/planned-tasks';
import { localTime } from '@tam/core/time/zones';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import type { Position } from '../../ports/location';
import { useMe } from '../../sync/context';
import { useReviewerName } from '../../sync/use-reviewers';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useRoutine } from '../daily/use-routine';
import { PlaceLine } from './place-line';
import { StatusTag } from './status-tag';
import type { ShownCheckIn } from './use-recent-check-ins';
import { TITLES } from './words';

interface Props {
  checkIn: ShownCheckIn;
  position: Position;
  sending: boolean;
}

const MARKS = {
  unsent: { glyph: Smartphone, tone: 'info' },
  waiting: { glyph: Hourglass, tone: 'warn' },
  sent: { glyph: CircleCheck, tone: 'good' },
} as const;

function useReportIsOpen(): boolean {
  const { plan, report } = useRoutine().data ?? {};
  return !report && !!plan && owedTaskIds(plan).length > 0;
}

export function Receipt({ checkIn, position, sending }: Props): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useMe().company;
  const reviewer = useReviewerName();
  const suggestReport = useReportIsOpen() && checkIn.type === 'out';
  const state = checkIn.unsent ? 'unsent' : awaitsDecision(checkIn) ? 'waiting' : 'sent';

  const buttons = (
    <>
      {suggestReport && (
        <Button
          large
          kind="primary"
          label="Write daily report"
          onPress={() => navigation.dispatch(StackActions.replace('Report'))}
        />
      )}
      <Button
        large={!suggestReport}
        kind={suggestReport ? 'secondary' : 'primary'}
        label="Done"
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <Screen title={TITLES[checkIn.type]} footer={buttons}>
      <Section padded>
        <Stack align="center" aria-live="polite" style={{ paddingVertical: space.xl }}>
          <Icon {...MARKS[state]} size={56} />
          <Text variant="figure" center>
            Clocked {checkIn.type} at {localTime(checkIn.at, timezone)}
          </Text>
          <StatusTag checkIn={checkIn} />
          <PlaceLine position={position} />
          <Text tone="muted">{state !== 'unsent' ? 'Sent' : sending ? 'Sending…' : 'Not sent yet'}</Text>
        </Stack>
      </Section>
      {state === 'unsent' && !sending && (
        <Notice
          text={`It is sent, with this time, once the app is open and online. If that takes over ${LONGEST_DELAY_MIN} min, ${reviewer} will check it.`}
        />
      )}
      {state === 'waiting' && (
        <Notice
          tone="warn"
          icon={Hourglass}
          title={`Waiting for ${reviewer}`}
          text={`${reasonsInWords(checkIn.reasons)}. Once approved, it counts from this time.`}
        />
      )}
    </Screen>
  );
}
