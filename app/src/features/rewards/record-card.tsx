import { isLockedOn } from '@tam/core/reports/lock';
import { rewardRoutes } from '@tam/core/rewards/contract';
import type { DisciplineRecord } from '@tam/core/rewards/entities';
import { DISCIPLINE_NAMES, recordInWords } from '@tam/core/rewards/words';
import { counted, dateInWords, momentInWords } from '@tam/core/time/words';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useCanReview, useReviewerName } from '../../sync/use-reviewers';
import { Inline, Stack } from '../../ui/layout';
import { ReasonButton } from '../../ui/reason-dialog';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useSend } from '../../ui/use-write';
import { ExcuseDayButton } from './excuse-day-button';

interface Props {
  record: DisciplineRecord;
  /** Whether a dispute or void of `record` is queued in the outbox. */
  unsent: boolean;
}

function Actions({ record, unsent }: Props): ReactNode {
  const { id, memberId, date, dispute } = record;
  const reviewer = useReviewerName(memberId);
  const canReview = useCanReview(memberId);
  const send = useSend();
  const subject = recordInWords(record);
  if (canReview) {
    return (
      <Inline wrap>
        <ReasonButton
          label="Void"
          disabled={unsent}
          spokenLabel={`Void: ${subject}`}
          title={`Void: ${subject}`}
          hint="The points come back. To mend the streak too, excuse the day instead."
          onSubmit={(reason) => send(rewardRoutes.voidDisciplineRecord, { id, reason }, `Void: ${subject}`)}
        />
        <ExcuseDayButton memberId={memberId} date={date} />
      </Inline>
    );
  }
  return (
    !dispute && (
      <Inline>
        <ReasonButton
          label="This is wrong"
          disabled={unsent}
          spokenLabel={`This is wrong: ${subject}`}
          title={subject}
          hint={`Say what happened. ${reviewer} will answer in writing.`}
          onSubmit={(reason) =>
            send(rewardRoutes.createDispute, { recordId: id, reason }, `Dispute: ${subject}`)
          }
        />
      </Inline>
    )
  );
}

/** What was said and decided about a record after it was made. */
function Aftermath({ record }: { record: DisciplineRecord }): ReactNode {
  const { memberId, dispute, voidedAt, voidedBy, voidReason } = record;
  const { timezone } = useMe().company;
  const nameOf = useNames();
  const reviewer = useReviewerName(memberId);
  const canReview = useCanReview(memberId);
  return (
    <>
      {dispute && <Text variant="small">Disputed: “{dispute.reason}”</Text>}
      {dispute?.status === 'pending' && !voidedAt && (
        <Inline>
          <Tag
            label={`Waiting for ${canReview ? 'you, in Approvals' : reviewer}`}
            tone="warn"
            icon={Hourglass}
          />
        </Inline>
      )}
      {dispute?.status === 'rejected' && dispute.reviewerId && (
        <Text variant="small">
          {nameOf(dispute.reviewerId)} kept it: “{dispute.answer}”
        </Text>
      )}
      {voidedAt && (
        <Text variant="small" tone="good">
          Voided {voidedBy ? `by ${nameOf(voidedBy)}` : 'automatically'} ({momentInWords(voidedAt, timezone)}
          ): {voidReason}
        </Text>
      )}
    </>
  );
}

export function RecordCard({ record, unsent }: Props): ReactNode {
  const { kind, date, points, evidence, voidedAt } = record;
  const { surface, line } = useColors();
  const today = useDate();
  const isLocked = isLockedOn(useMe().company, date);
  return (
    <Stack pad="md" gap="sm" style={{ backgroundColor: surface, borderBottomWidth: 1, borderColor: line }}>
      <Stack gap="xs">
        <Inline wrap gap="xs" justify="space-between">
          <Text variant="strong" tone={voidedAt ? 'muted' : 'plain'}>
            {DISCIPLINE_NAMES[kind]} · {dateInWords(date, today)}
          </Text>
          {voidedAt ? <Tag label="Voided" /> : <Tag label={counted(points, 'point')} tone="bad" />}
        </Inline>
        <Text variant="small" tone="muted">
          {evidence}
        </Text>
      </Stack>
      <Aftermath record={record} />
      {unsent && (
        <Inline>
          <Tag label="Not sent yet" tone="warn" />
        </Inline>
      )}
      {!voidedAt && !isLocked && <Actions record={record} unsent={unsent} />}
    </Stack>
  );
}
