import type { Submission } from '@tam/core/daily/entities';
import { isAllDone, owedTasks, wasDone } from '@tam/core/daily/planned-tasks';
import { timeOn } from '@tam/core/daily/stakes';
import { dueAt, timeliness } from '@tam/core/daily/timeliness';
import { isClosed, isOwed } from '@tam/core/settlement/routine';
import type { LocalDate } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import type { Tone } from '../../ui/theme';
import type { ShownRoutine } from './use-routine';

export interface State {
  text: string;
  tone: Tone;
}

/** Past midnight, a night shift is not yesterday's to the one who works it, nor is the next one today's. */
export function workDateInWords(date: LocalDate, workDate: LocalDate, today: LocalDate): string {
  if (workDate === today) return dateInWords(date, today);
  return date === workDate ? 'This shift' : 'Next shift';
}

function awaited(routine: ShownRoutine, kind: Submission, isNext: boolean): State {
  const { day, now } = routine;
  if (routine.excused) return { text: 'Excused', tone: 'muted' };
  if (!isOwed(routine, kind)) return { text: 'Not needed', tone: 'muted' };
  const deadline = timeOn(day, dueAt(day, kind));
  const states = {
    on_time: { text: `Due by ${deadline}`, tone: isNext ? 'accent' : 'muted' },
    late: { text: `Was due ${deadline}`, tone: 'bad' },
    missing: { text: 'Missed', tone: 'bad' },
  } as const;
  return states[timeliness(day, kind, now)];
}

const sent = ({ late }: { late: boolean }): State =>
  late ? { text: 'Sent late', tone: 'warn' } : { text: 'Sent', tone: 'good' };

/** Where a plan or a report stands, in a few words. */
export function stateOf(routine: ShownRoutine, kind: Submission, savedHere: string): State {
  const { day, today, plan, report } = routine;
  if (routine[kind]?.unsent) return { text: savedHere, tone: 'info' };
  const owed = plan ? owedTasks(plan) : [];
  const done = owed.filter(wasDone).length;
  if (kind === 'plan') {
    if (!plan) return awaited(routine, kind, day.date <= today.date);
    return done > 0 ? { ...sent(plan), text: `${done} of ${owed.length} done` } : sent(plan);
  }
  const isShiftOver = day.endsAt !== null && routine.now >= day.endsAt;
  const finished = done > 0 && done === owed.length;
  if (!plan || !report) return awaited(routine, kind, finished || (!!plan && isShiftOver));
  if (report.submittedAt >= day.closesAt) return { text: 'Sent after close', tone: 'warn' };
  const isBehind = finished && !isAllDone(plan, report.items) && !isClosed(routine);
  return isBehind ? { text: 'Needs an update', tone: 'accent' } : sent(report);
}
