import { useNavigation } from '@react-navigation/native';
import { checkInRoutes } from '@tam/core/check-ins/contract';
import type { CheckInToReview } from '@tam/core/check-ins/entities';
import { awaitsDecision } from '@tam/core/check-ins/verdict';
import { monthOf } from '@tam/core/time/dates';
import { momentInWords } from '@tam/core/time/words';
import { localDate } from '@tam/core/time/zones';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useCanReview, useReviewerName } from '../../sync/use-reviewers';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAction, useSend } from '../../ui/use-write';
import { Facts, PhotoPair, Remarks, useHeadline } from './evidence';
import { ReviewButtons } from './review-buttons';
import { StatusTag } from './status-tag';

interface Props {
  checkIn: CheckInToReview;
}

function Decision({ checkIn }: Props): ReactNode {
  const { status, reviewerId, decidedAt, decisionReason, selfApproved } = checkIn;
  const { timezone } = useMe().company;
  const nameOf = useNames();
  if (!reviewerId || !decidedAt) return null;
  const verb = status === 'rejected' ? 'Rejected' : selfApproved ? 'Self-approved' : 'Approved';
  return (
    <Notice
      tone={status === 'rejected' ? 'bad' : 'good'}
      title={`${verb} by ${nameOf(reviewerId)}`}
      text={`${momentInWords(decidedAt, timezone)}${decisionReason ? `: ${decisionReason}` : ''}`}
    />
  );
}

function PickReference({ checkIn: { id, memberName, photoPath, referenceId, status } }: Props): ReactNode {
  const send = useSend();
  const pick = useAction(() =>
    send(checkInRoutes.pickReferencePhoto, { id }, `${memberName}'s reference photo`),
  );
  if (!photoPath || id === referenceId || status === 'rejected') return null;
  return <Button kind="quiet" label="Use as reference photo" {...pick} />;
}

/** Explains a pending or rejected `checkIn` to its member. Renders nothing for any other status. */
function MemberNotice({ checkIn }: Props): ReactNode {
  const navigation = useNavigation();
  const reviewer = useReviewerName(checkIn.memberId);
  const month = monthOf(localDate(checkIn.at, useMe().company.timezone));
  if (awaitsDecision(checkIn))
    return (
      <Notice
        tone="warn"
        title={`Waiting for ${reviewer}`}
        text="Once approved, it counts from its own time."
      />
    );
  if (checkIn.status !== 'rejected') return null;
  return (
    <>
      <Text>It does not count. If you were at work, pick the day in your history and fix it.</Text>
      <Button label="Open attendance history" onPress={() => navigation.navigate('History', { month })} />
    </>
  );
}

/** All that is known of a check-in. Its reviewers also get the photos and the buttons. */
export function CheckInRecord({ checkIn }: Props): ReactNode {
  const canReview = useCanReview(checkIn.memberId);
  return (
    <>
      <Inline wrap justify="space-between">
        <Text variant="strong">{useHeadline(checkIn)}</Text>
        <StatusTag checkIn={checkIn} />
      </Inline>
      {canReview && <PhotoPair full checkIn={checkIn} />}
      <Facts checkIn={checkIn} />
      <Remarks checkIn={checkIn} forReviewer={canReview} />
      <Decision checkIn={checkIn} />
      {canReview ? (
        <>
          <ReviewButtons checkIn={checkIn} />
          <PickReference checkIn={checkIn} />
        </>
      ) : (
        <MemberNotice checkIn={checkIn} />
      )}
    </>
  );
}
