import { remainingAfter } from '@tam/core/leave/balance';
import { requestProblem, withPendingReserved } from '@tam/core/leave/checks';
import { countLeave } from '@tam/core/leave/count';
import type { LeaveSpan, LeaveType } from '@tam/core/leave/halves';
import { countInWords, remainingInWords } from '@tam/core/leave/words';
import { yearOf } from '@tam/core/time/dates';
import { useDate } from '../../sync/use-now';
import type { Tone } from '../../ui/theme';
import { useLeaveFacts } from './use-leave-facts';

/** What the picked dates would cost, or why they would be refused, by the functions that the server uses. */
export function usePreview(
  memberId: string,
  type: LeaveType,
  span: LeaveSpan | null,
): { tone: Tone; text: string } {
  const today = useDate();
  const { data: facts, error, getSchedule } = useLeaveFacts(memberId, yearOf(span?.start ?? today));
  if (!span) return { tone: 'muted', text: 'Tap a day, or a first and a last day.' };

  const schedule = getSchedule({ from: span.start, to: span.end });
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
