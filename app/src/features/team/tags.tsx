import type { Presence, SubmissionState } from '@tam/core/team/entities';
import { PRESENCE_NAMES } from '@tam/core/team/words';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag';
import type { Tone } from '../../ui/theme';

const PRESENCE_TONES: Partial<Record<Presence, Tone>> = {
  absent: 'bad',
  not_in: 'bad',
  late: 'warn',
  waiting: 'info',
  in: 'good',
};

const SUBMISSIONS: Record<SubmissionState, { label: string; tone?: Tone }> = {
  not_owed: { label: 'Not needed' },
  due: { label: 'Due later' },
  overdue: { label: 'Overdue', tone: 'warn' },
  on_time: { label: 'Sent', tone: 'good' },
  late: { label: 'Sent late', tone: 'warn' },
  missing: { label: 'Missed', tone: 'bad' },
};

export const PresenceTag = ({ presence }: { presence: Presence }): ReactNode => (
  <Tag label={PRESENCE_NAMES[presence]} tone={PRESENCE_TONES[presence]} />
);

/** "Sent late", or with a subject, "Report sent late". */
export function SubmissionTag({ state, subject }: { state: SubmissionState; subject?: string }): ReactNode {
  const { label, tone } = SUBMISSIONS[state];
  return <Tag label={subject ? `${subject} ${label.toLowerCase()}` : label} tone={tone} />;
}
