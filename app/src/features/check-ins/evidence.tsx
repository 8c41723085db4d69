import type { CheckInToReview } from '@tam/core/check-ins/entities';
import { delayMinOf } from '@tam/core/check-ins/verdict';
import { distanceInWords, REASON_WORDS, WARNING_WORDS } from '@tam/core/check-ins/words';
import { minutesBetween } from '@tam/core/time/instants';
import { durationInWords, momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Inline, Stack } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Photo } from './photo';
import { TITLES } from './words';

interface Props {
  checkIn: CheckInToReview;
}

const CLIENT_WORDS = { phone: 'Phone app', browser: 'Browser', other: 'Another program' };

/** "Clock-in · Today, 09:14". */
export const useHeadline = ({ type, at }: CheckInToReview): string =>
  `${TITLES[type]} · ${momentInWords(at, useMe().company.timezone, useDate())}`;

/** A check-in's photo beside the member's reference photo. */
export function PhotoPair({ checkIn, full }: Props & { full?: boolean }): ReactNode {
  const { id, photoPath, referenceId, memberName } = checkIn;
  const photos = { 'This photo': photoPath ? id : null, Reference: referenceId };
  return (
    <Inline gap="xs" align="flex-start" style={{ maxWidth: 480 }}>
      {Object.entries(photos).map(([caption, checkInId]) => (
        <Stack key={caption} grow gap="none">
          <Photo checkInId={checkInId} label={`${caption} of ${memberName}`} full={full} />
          <Text variant="tag" tone="muted" center maxFontSizeMultiplier={1.1} style={{ fontWeight: '400' }}>
            {caption}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

/** Where and how a check-in was made, and its other times where they differ from the one that counts. */
export function Facts({ checkIn }: Props): ReactNode {
  const { at, deviceAt, receivedAt, accuracyM, client, distanceM, radiusM, workplaceName } = checkIn;
  const { timezone } = useMe().company;
  const today = useDate();
  const delayMin = delayMinOf(checkIn);
  const details = [
    `Allowed ${distanceInWords(radiusM)}`,
    accuracyM !== null && `GPS ±${distanceInWords(accuracyM)}`,
    CLIENT_WORDS[client ?? 'other'],
    delayMin > 0 &&
      `Arrived ${durationInWords(delayMin)} later: ${momentInWords(receivedAt, timezone, today)}`,
    deviceAt &&
      Math.abs(minutesBetween(at, deviceAt)) > 1 &&
      `Device's clock: ${momentInWords(deviceAt, timezone, today)}`,
  ];
  return (
    <Stack gap="xs">
      <Text>
        {distanceInWords(distanceM)} from {workplaceName}
      </Text>
      <Text variant="small" tone="muted">
        {details.filter(Boolean).join('\n')}
      </Text>
    </Stack>
  );
}

/** Why it waits, and the member's note. Only reviewers are shown warnings, so that nobody feels accused. */
export function Remarks({ checkIn, forReviewer }: Props & { forReviewer: boolean }): ReactNode {
  const { reasons, warnings, note } = checkIn;
  const labels = [
    ...reasons.map((reason) => REASON_WORDS[reason]),
    ...(forReviewer ? warnings.map((warning) => WARNING_WORDS[warning]) : []),
  ];
  return (
    <>
      {labels.length > 0 && (
        <Inline wrap gap="xs">
          {labels.map((label) => (
            <Tag key={label} label={label} tone="warn" />
          ))}
        </Inline>
      )}
      {note ? <Text>“{note}”</Text> : null}
    </>
  );
}
