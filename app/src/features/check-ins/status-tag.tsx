import type { CheckInStatus } from '@tam/core/check-ins/entities';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag';
import type { Tone } from '../../ui/theme';
import { useSavedHere } from '../../ui/use-write';
import type { ShownCheckIn } from './use-recent-check-ins';

const LOOKS: Record<CheckInStatus, { label: string; tone: Tone }> = {
  accepted: { label: 'Accepted', tone: 'good' },
  out_of_range: { label: 'Out of range', tone: 'warn' },
  flagged: { label: 'Flagged', tone: 'warn' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
};

export function StatusTag({ checkIn }: { checkIn: Pick<ShownCheckIn, 'status' | 'unsent'> }): ReactNode {
  const savedHere = useSavedHere();
  return checkIn.unsent ? <Tag label={savedHere} tone="info" /> : <Tag {...LOOKS[checkIn.status]} />;
}
