import type { Page } from '@tam/core/contract/output';
import type { InputOf } from '@tam/core/contract/route';
import { balanceIn, ownAllowanceIn, proRata, termsIn } from '@tam/core/leave/balance';
import type { LeaveFacts } from '@tam/core/leave/checks';
import type { LeaveRoutes } from '@tam/core/leave/contract';
import type { LeaveAdjustment, LeaveBalance, LeaveEntitlement, LeaveRequest } from '@tam/core/leave/entities';
import { yearOf } from '@tam/core/time/dates';
import { visibleMemberId } from '../../access/review';
import type { Read } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import { loadSchedule } from '../../settlement/load-schedules';
import { loadBooked } from './booked';
import { loadLedger, loadLedgers } from './ledger';

export async function listLeaveRequests(
  read: Read,
  input: InputOf<LeaveRoutes['listLeaveRequests']>,
): Promise<Page<LeaveRequest>> {
  const requests = read.db
    .selectFrom('leave_requests')
    .selectAll()
    .where('companyId', '=', read.companyId)
    .where('memberId', '=', await visibleMemberId(read, input.memberId));
  return paged(requests, input, ['end', 'seq'], 'desc');
}

export async function getLeaveBalance(
  read: Read,
  { memberId, year = yearOf(read.today) }: InputOf<LeaveRoutes['getLeaveBalance']>,
): Promise<LeaveBalance> {
  return balanceIn(await loadLedger(read, await visibleMemberId(read, memberId)), year);
}

export async function getLeaveFacts(
  read: Read,
  { year = yearOf(read.today), ...input }: InputOf<LeaveRoutes['getLeaveFacts']>,
): Promise<LeaveFacts> {
  const memberId = await visibleMemberId(read, input.memberId);
  const dates = { from: `${year}-01-01`, to: `${year + 1}-12-31` };
  const [schedule, ledger, booked] = await Promise.all([
    loadSchedule(read, memberId, dates),
    loadLedger(read, memberId),
    loadBooked(read, memberId, dates),
  ]);
  return { schedule, ledger, booked };
}

export async function listLeaveAdjustments(
  read: Read,
  input: InputOf<LeaveRoutes['listLeaveAdjustments']>,
): Promise<Page<LeaveAdjustment>> {
  const adjustments = read.db
    .selectFrom('leave_adjustments')
    .selectAll()
    .where('companyId', '=', read.companyId)
    .where('memberId', '=', await visibleMemberId(read, input.memberId))
    .where('year', '=', input.year ?? yearOf(read.today));
  return paged(adjustments, input, ['seq'], 'desc');
}

export async function listLeaveEntitlements(
  read: Read,
  { year = yearOf(read.today), memberId, ...paging }: InputOf<LeaveRoutes['listLeaveEntitlements']>,
): Promise<Page<LeaveEntitlement>> {
  const members = read.db
    .selectFrom('members')
    .select(['id as memberId', 'name', 'startDate', 'endDate'])
    .where('companyId', '=', read.companyId);
  const wanted = memberId
    ? members.where('id', '=', await visibleMemberId(read, memberId))
    : members.where('active', '=', true);
  const page = await paged(wanted, paging, ['name', 'id']);
  const ledgerOf = await loadLedgers(
    read,
    page.items.map(({ memberId }) => memberId),
  );
  const items = page.items.map((member) => {
    const ledger = ledgerOf(member.memberId);
    return {
      ...member,
      ...balanceIn(ledger, year),
      ownAllowance: ownAllowanceIn(ledger, year),
      proRata: proRata(termsIn(ledger, year).leaveDaysPerYear, year, member),
    };
  });
  return { ...page, items };
}
