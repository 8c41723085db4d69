import { useNavigation } from '@react-navigation/native';
import { attendanceRoutes } from '@tam/core/attendance/contract';
import { confirmable } from '@tam/core/attendance/corrections';
import type { DayDetail } from '@tam/core/attendance/entities';
import { reviewCausesInWords } from '@tam/core/attendance/words';
import * as input from '@tam/core/contract/input';
import { isLockedOn } from '@tam/core/reports/lock';
import { DISCIPLINE_NAMES } from '@tam/core/rewards/words';
import { monthOf, spellDate } from '@tam/core/time/dates';
import { counted, monthInWords } from '@tam/core/time/words';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { useReviewerName } from '../../sync/use-reviewers';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { CheckInRow } from '../check-ins/check-in-row';
import { Refusals } from '../outbox/refusals';
import { DayArithmetic } from './day-arithmetic';
import { DayCorrections, UnsentCorrection } from './day-corrections';
import { DayDecision } from './day-decision';
import { useShownMember } from './use-shown-member';

function checkInsNote({ checkIns, corrected }: DayDetail): string | undefined {
  if (corrected) return 'Kept as they were made. The correction counts in place of those before it.';
  return checkIns.some(({ stray }) => stray) ? 'A clock-out with no clock-in counts for nothing.' : undefined;
}

function Records({ day: { records, memberId } }: { day: DayDetail }): ReactNode {
  const navigation = useNavigation();
  if (records.length === 0) return null;
  return (
    <Section title="Points">
      {records.map(({ id, kind, points, evidence, voidedAt, voidReason }) => (
        <Row
          key={id}
          title={DISCIPLINE_NAMES[kind]}
          detail={voidReason ?? evidence}
          value={voidedAt ? <Tag label="Voided" /> : <Tag tone="bad" label={counted(points, 'point')} />}
          onPress={() => navigation.navigate('Rewards', { memberId })}
        />
      ))}
    </Section>
  );
}

const awaitsCorrection = (day: DayDetail): boolean =>
  day.corrections.some(({ status }) => status === 'pending');

function ReviewNotice({ day }: { day: DayDetail }): ReactNode {
  const reviewer = useReviewerName(day.memberId);
  if (!day.needsReview || awaitsCorrection(day)) return null;
  const text = day.canReview
    ? 'The figures below may be wrong until you decide.'
    : `Waiting for ${reviewer}. If the times are wrong, fix this day.`;
  return <Notice tone="warn" title={reviewCausesInWords(day.reviewCauses)} text={text} />;
}

function DayActions({ day, onFix }: { day: DayDetail; onFix: () => void }): ReactNode {
  const waiting = awaitsCorrection(day);
  if (day.canReview && !waiting && confirmable(day.reviewCauses).length > 0) return <DayDecision day={day} />;
  const looksWrong = !waiting && (day.needsReview || day.status === 'absent');
  return <Button kind={looksWrong ? 'primary' : 'secondary'} label="Fix this day" onPress={onFix} />;
}

export default function DayScreen(): ReactNode {
  const navigation = useNavigation();
  const params = useParams<'Day'>();
  const { date } = params;
  const { memberId, name } = useShownMember();
  const locked = isLockedOn(useMe().company, date);
  const reading = useRead(attendanceRoutes.getAttendanceDay, { date, memberId });
  const fix = (): void => navigation.navigate('FixDay', params);
  return (
    <Screen
      title={input.date.safeParse(date).success ? spellDate(date, 'dddd D MMMM') : 'Day'}
      subtitle={name}
      footer={reading.data && !locked && <DayActions day={reading.data} onFix={fix} />}
    >
      <Loaded reading={reading}>
        {(day) => (
          <>
            {locked ? (
              <Notice
                icon={Lock}
                text={`${monthInWords(monthOf(date))} is locked for payroll. An admin can reopen it.`}
              />
            ) : (
              <ReviewNotice day={day} />
            )}
            <Refusals
              about={(write) =>
                write.route === 'createCorrection' &&
                write.input.date === date &&
                write.input.memberId === memberId
              }
            />
            <UnsentCorrection day={day} unsent={reading.unsent} />
            {awaitsCorrection(day) && <DayCorrections day={day} />}
            <DayArithmetic day={day} />
            {!awaitsCorrection(day) && <DayCorrections day={day} />}
            {day.checkIns.length > 0 && (
              <Section title="Check-ins" note={checkInsNote(day)}>
                {day.checkIns.map((checkIn) => (
                  <CheckInRow key={checkIn.id} checkIn={checkIn} />
                ))}
              </Section>
            )}
            <Records day={day} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
