import { randomUUID } from 'node:crypto';
import type { InputOf } from '@tam/core/contract/route';
import { requestProblem } from '@tam/core/leave/checks';
import type { LeaveRoutes } from '@tam/core/leave/contract';
import { countLeave } from '@tam/core/leave/count';
import type { LeaveRequest } from '@tam/core/leave/entities';
import { spanOf } from '@tam/core/leave/halves';
import { spanInWords } from '@tam/core/leave/words';
import { counted } from '@tam/core/time/words';
import { assertMonthOpen } from '../../access/month-lock';
import { lockPerson, type Person } from '../../access/people';
import { assertCanSee, circleOf } from '../../access/review';
import type { Write } from '../../platform/context';
import { insertOf } from '../../platform/database/statement';
import { loadSchedule } from '../../settlement/load-schedules';
import { notifyReviewers } from '../notifications/notify-reviewers';
import { loadBooked } from './booked';
import { loadLedger } from './ledger';

const UNDECIDED = {
  status: 'pending',
  approverId: null,
  decidedAt: null,
  decisionReason: null,
  selfApproved: false,
  cancelledBy: null,
  cancelledAt: null,
  cancelReason: null,
} as const;

function announce(write: Write, person: Person, request: LeaveRequest): void {
  const about = { refId: request.id, body: `${spanInWords(request)}, ${counted(request.days, 'day')}` };
  const title = `${person.name} asks for leave`;
  notifyReviewers(write, person, { ...about, title });
  if (person.id !== write.actor.id) {
    const entered = `${write.actor.name} entered leave for you`;
    write.notify({ ...about, memberId: person.id, kind: 'leave-changed', title: entered, link: '/leave' });
  }
  write.hint('leave', request.id, circleOf(person));
}

/** A reviewer may enter a request for a member, such as one who rang in sick. It still awaits a decision. */
export async function requestLeave(
  write: Write,
  input: InputOf<LeaveRoutes['requestLeave']>,
): Promise<LeaveRequest> {
  const { type, start, end } = input;
  const memberId = input.memberId ?? write.actor.id;
  const dates = { from: start, to: end };
  // One round trip: the lock is first in it, so all that follows is read under the lock.
  const [person, schedule, booked, ledger] = await Promise.all([
    lockPerson(write, memberId),
    loadSchedule(write, memberId, dates),
    loadBooked(write, memberId, dates),
    type === 'annual' ? loadLedger(write, memberId) : null,
    assertMonthOpen(write, start),
  ]);
  assertCanSee(write.actor, person);

  const span = spanOf(input);
  const count = countLeave(schedule, span);
  const problem = requestProblem(span, count, booked, ledger);
  if (problem) throw problem;

  const request = {
    ...span,
    id: input.id ?? randomUUID(),
    memberId,
    type,
    days: count.days,
    reason: input.reason ?? '',
    authorId: write.actor.id,
    createdAt: write.actedAt,
    ...UNDECIDED,
  };
  write.send(
    insertOf('leave_requests', {
      ...request,
      companyId: write.companyId,
      charges: JSON.stringify(count.charges),
    }),
  );
  announce(write, person, request);
  return request;
}
