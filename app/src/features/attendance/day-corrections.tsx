import type { Correction, DayDetail } from '@tam/core/attendance/entities';
import { periodsInWords } from '@tam/core/attendance/words';
import { momentInWords } from '@tam/core/time/words';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { isPending, type Unsent } from '../../sync/outbox-entries';
import { useDate } from '../../sync/use-now';
import { useReviewerName } from '../../sync/use-reviewers';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useSavedHere } from '../../ui/use-write';
import { CancelCorrection, CorrectionDecision } from './correction-decision';

const TONES = { pending: 'warn', approved: 'good', rejected: 'bad', cancelled: 'bad' } as const;

function CorrectionRow({ day, correction }: { day: DayDetail; correction: Correction }): ReactNode {
  const { status, reviewerId, selfApproved, decidedAt, createdAt, decisionReason } = correction;
  const { timezone } = day.terms;
  const nameOf = useNames();
  const asked = useReviewerName(day.memberId);
  const reviewer = reviewerId ? nameOf(reviewerId) : asked;
  const outcome = {
    pending: `Waiting for ${day.canReview ? 'you' : reviewer}`,
    approved: selfApproved ? 'Self-approved' : `Approved by ${reviewer}`,
    rejected: `Rejected by ${reviewer}`,
    cancelled: `Cancelled by ${reviewer}`,
  }[status];
  const detail = (
    <Stack gap="xs">
      <Text variant="small" tone="muted">
        {nameOf(correction.authorId)}: {correction.reason}
        {decisionReason ? `\n${reviewer}: ${decisionReason}` : ''}
      </Text>
      <Inline wrap>
        <Tag tone={TONES[status]} label={outcome} />
        <Text variant="small" tone="muted">
          {momentInWords(decidedAt ?? createdAt, timezone, useDate())}
        </Text>
      </Inline>
      {status === 'pending' && day.canReview && <CorrectionDecision correction={correction} />}
      {status === 'approved' && day.canReview && <CancelCorrection correction={correction} />}
    </Stack>
  );
  return <Row title={periodsInWords(correction.periods, timezone)} detail={detail} />;
}

/** Who changed or confirmed a day, when and why. Of the approved corrections, the one on top holds. */
export function DayCorrections({ day }: { day: DayDetail }): ReactNode {
  const nameOf = useNames();
  const today = useDate();
  if (day.corrections.length + day.confirmations.length === 0) return null;
  return (
    <Section title="Corrections and reviews">
      {[...day.corrections].reverse().map((correction) => (
        <CorrectionRow key={correction.id} day={day} correction={correction} />
      ))}
      {day.confirmations.map(({ reviewerId, reason, at }, index) => (
        <Row
          key={index}
          title={`Confirmed by ${nameOf(reviewerId)}`}
          detail={[momentInWords(at, day.terms.timezone, today), reason].filter(Boolean).join(' · ')}
        />
      ))}
    </Section>
  );
}

export function UnsentCorrection({ day, unsent }: { day: DayDetail; unsent: Unsent[] }): ReactNode {
  const savedHere = useSavedHere();
  const waiting = unsent
    .flatMap((write) => (write.route === 'createCorrection' && isPending(write) ? [write.input] : []))
    .findLast(({ date, memberId }) => date === day.date && memberId === day.memberId);
  if (!waiting) return null;
  const text = `${periodsInWords(waiting.periods, day.terms.timezone)}. ${savedHere}.`;
  return <Notice icon={CloudOff} title="Your correction is not sent yet" text={text} />;
}
