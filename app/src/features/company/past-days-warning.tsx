import type { ListedMember } from '@tam/core/company/entities';
import { firstDayAffected } from '@tam/core/company/membership';
import { dateInWords } from '@tam/core/time/words';
import { localDate } from '@tam/core/time/zones';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Notice } from '../../ui/notice';

type EmploymentDates = Pick<ListedMember, 'startDate' | 'endDate'>;

/** Renders a warning when saving `dates` would add or remove past days of `member`. */
export function PastDaysWarning({
  member,
  dates,
}: {
  member: ListedMember;
  dates: EmploymentDates;
}): ReactNode {
  const today = useDate();
  const { timezone } = useMe().company;
  if (!member.joinedAt || !member.startDate || !dates.startDate) return null;
  const firstDate = firstDayAffected(
    { startDate: member.startDate, endDate: member.endDate ?? null },
    { startDate: dates.startDate, endDate: dates.endDate ?? null },
    localDate(member.joinedAt, timezone),
  );
  if (!firstDate || firstDate > today) return null;
  return (
    <Notice
      tone="warn"
      text={`Their days from ${dateInWords(firstDate)} on are counted again, which can add or remove paid hours and penalties.`}
    />
  );
}
