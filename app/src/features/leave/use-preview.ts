import { remainingAfter } from '@tam/core/leave/balance';
import { requestProblem, withPendingReserved } from '@tam/core/leave/checks';
import { leaveRoutes } from '@tam/core/leave/contract';
import { countLeave } from '@tam/core/leave/count';
import type { LeaveSpan, LeaveType } from '@tam/core/leave/halves';
import { countInWords, remainingInWords } from '@tam/core/leave/words';
import { LOOK_AHEAD_DAYS } from '@tam/core/schedule/scheduled-day';
import { addDays, yearOf } from '@tam/core/time/dates';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import type { Tone } from '../../ui/theme';

/** What the picked dates would cost, or why they would be refused, by the functions that the server uses. */
export function usePreview(
  memberId: string,
  type: LeaveType,
  span: LeaveSpan | null,
): { tone: Tone; text: string } {
  const me = useMe();
  const today = useDate();
  const { data: facts, error } = useRead(leaveRoutes.getLeaveFacts, {
    memberId,
    year: yearOf(span?.start ?? today),
  });
  if (!span) return { tone: 'muted', text: 'Tap a day, or a first and a last day.' };

  // Offline there is only the schedule that the device keeps, which reaches a few weeks ahead.
  const isKept =
    memberId === me.member.id && span.start >= today && span.end <= addDays(today, LOOK_AHEAD_DAYS);
  const schedule = facts?.schedule ?? (isKept ? me.schedule : null);
  if (!schedule)
    return { tone: 'muted', text: error ? 'The days are counted once this is sent.' : 'Counting…' };

  const count = countLeave(schedule, span);
  const ledger = type === 'annual' && facts ? facts.ledger : null;
  const problem = requestProblem(span, count, facts?.booked ?? [], ledger);
  if (problem?.code === 'leave_balance')
    return { tone: 'bad', text: `${countInWords(count)}. ${problem.message}` };
  if (problem) return { tone: 'bad', text: problem.message };
  if (!ledger) return { tone: 'info', text: countInWords(count) };
  const remaining = remainingInWords(
    remainingAfter(withPendingReserved(ledger), count.charges),
    yearOf(today),
  );
  const besides = ledger.pending.length > 0 ? ' after the waiting requests' : '';
  return { tone: 'info', text: `${countInWords(count)}, leaves ${remaining}${besides}` };
}
