import { notFound, refused } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import { balanceProblem, overlapProblem } from '@tam/core/leave/checks';
import type { LeaveRoutes } from '@tam/core/leave/contract';
import type { YearDays } from '@tam/core/leave/count';
import { BOOKED, type LeaveRequest } from '@tam/core/leave/entities';
import { spanInWords } from '@tam/core/leave/words';
import type { NotificationKind } from '@tam/core/notifications/kinds';
import { assertMonthOpen } from '../../access/month-lock';
import { lockRowOwner, type Person } from '../../access/people';
import { assertCanReview, assertCanSee, canReview, circleOf } from '../../access/review';
import { audit } from '../../platform/audit';
import type { Write } from '../../platform/context';
import { scheduleChanged } from '../schedule/changed';
import { loadBooked } from './booked';
import { loadLedger } from './ledger';

type Stored = LeaveRequest & { charges: YearDays[] };

const lockRequest = (write: Write, id: string): Promise<[Person, Stored]> =>
  lockRowOwner(write, () =>
    write.db
      .selectFrom('leave_requests')
      .selectAll()
      .where('companyId', '=', write.companyId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('leave request')),
  );

function save(write: Write, person: Person, id: string, changes: Partial<LeaveRequest>): Promise<Stored> {
  write.hint('leave', id, circleOf(person));
  return write.db
    .updateTable('leave_requests')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function tellMember(write: Write, request: Stored, kind: NotificationKind, reason: string | null): void {
  write.notify({
    memberId: request.memberId,
    kind,
    refId: request.id,
    title: `${write.actor.name} ${request.status} your leave`,
    body: spanInWords(request) + (reason ? `: ${reason}` : ''),
    link: '/leave',
  });
}

/** Approved leave is part of a member's schedule, so their days and reminders follow it. */
const approvedLeaveChanged = (write: Write, { memberId, start, end }: Stored): Promise<void> =>
  scheduleChanged(write, [memberId], { from: start, to: end });

async function assertStillFits(write: Write, request: Stored): Promise<void> {
  const [booked, ledger] = await Promise.all([
    loadBooked(write, request.memberId, { from: request.start, to: request.end }),
    request.type === 'annual' ? loadLedger(write, request.memberId) : null,
    assertMonthOpen(write, request.start),
  ]);
  const others = booked.filter(({ id }) => id !== request.id);
  const problem = overlapProblem(request, others) ?? (ledger && balanceProblem(ledger, request.charges));
  if (problem) throw problem;
}

export async function decideLeave(
  write: Write,
  { id, status, reason }: InputOf<LeaveRoutes['decideLeave']>,
): Promise<LeaveRequest> {
  const [person, request] = await lockRequest(write, id);
  assertCanReview(write.actor, person);
  if (request.status !== 'pending')
    throw refused('already_decided', `This request is already ${request.status}.`);
  if (status === 'approved') await assertStillFits(write, request);

  const decided = await save(write, person, id, {
    status,
    approverId: write.actor.id,
    decidedAt: write.actedAt,
    decisionReason: reason || null,
    selfApproved: status === 'approved' && person.id === write.actor.id,
  });
  tellMember(write, decided, 'leave-decided', decided.decisionReason);
  if (status === 'approved') await approvedLeaveChanged(write, decided);
  return decided;
}

function assertCanCancel({ actor }: Write, person: Person, { status }: Stored): void {
  assertCanSee(actor, person);
  if (!BOOKED.includes(status)) throw refused('already_decided', `This request is already ${status}.`);
  if (status === 'pending' && actor.id !== person.id) {
    throw refused('leave_pending', `Only ${person.name} can withdraw this request. Reject it instead.`);
  }
  if (status === 'approved' && !canReview(actor, person)) {
    throw refused('already_decided', 'This leave is already approved. Ask your manager to cancel it.');
  }
}

export async function cancelLeave(
  write: Write,
  { id, reason }: InputOf<LeaveRoutes['cancelLeave']>,
): Promise<LeaveRequest> {
  const [person, request] = await lockRequest(write, id);
  assertCanCancel(write, person, request);
  const wasApproved = request.status === 'approved';
  if (wasApproved) await assertMonthOpen(write, request.start);

  const cancelled = await save(write, person, id, {
    status: 'cancelled',
    cancelledBy: write.actor.id,
    cancelledAt: write.actedAt,
    cancelReason: reason || null,
  });
  if (wasApproved) {
    tellMember(write, cancelled, 'leave-changed', cancelled.cancelReason);
    const summary = `Cancelled approved leave for ${spanInWords(request)}`;
    await audit(write, { kind: 'leave', summary, memberId: person.id, reason: cancelled.cancelReason });
    await approvedLeaveChanged(write, cancelled);
  }
  return cancelled;
}
