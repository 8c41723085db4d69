import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Task } from '@tam/core/tasks/entities';
import type { LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { Notice } from '../../ui/notice';

/** Gives "Anna is off on Sat 6 Feb." for a member who is. With `memberId`, it asks about that member alone. */
export function useTimeOff(date: LocalDate, memberId?: string): (memberId: string) => string | undefined {
  const { member } = useMe();
  const nameOf = useNames();
  const { data } = useRead(scheduleRoutes.listDaysOff, { from: date, to: date, memberId });
  const parts = new Map(data?.items.map((off) => [off.memberId, off.part]));
  return (id) => {
    const part = parts.get(id);
    if (!part) return undefined;
    const who = id === member.id ? 'You are' : `${nameOf(id)} is`;
    return `${who} off on ${part === 'day' ? '' : `the ${part} of `}${dateInWords(date)}.`;
  };
}

export function TimeOffWarning({ assigneeId, dueDate }: Pick<Task, 'assigneeId' | 'dueDate'>): ReactNode {
  const text = useTimeOff(dueDate, assigneeId)(assigneeId);
  return text ? <Notice tone="warn" text={text} /> : null;
}
