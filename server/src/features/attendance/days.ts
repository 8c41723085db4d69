import { dateCheckIns, withNeighbours } from '@tam/core/attendance/check-in-dates';
import type { attendanceRoutes as routes } from '@tam/core/attendance/contract';
import type { AttendanceDay, DayDetail } from '@tam/core/attendance/entities';
import type { Page } from '@tam/core/contract/output';
import { notFound } from '@tam/core/contract/problem';
import type { InputOf } from '@tam/core/contract/route';
import type { Schedule } from '@tam/core/schedule/schedule';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import { dueInAt } from '@tam/core/settlement/attendance';
import type { Tally } from '@tam/core/settlement/tally';
import { monthRange, type LocalDate } from '@tam/core/time/dates';
import { loadPerson } from '../../access/people';
import { assertCanSee, canReview, visibleMemberId } from '../../access/review';
import type { Read, Scope } from '../../platform/context';
import { paged } from '../../platform/database/paging';
import { loadSchedule } from '../../settlement/load-schedules';

export async function listDays(
  read: Read,
  input: InputOf<typeof routes.listAttendanceDays>,
): Promise<Page<AttendanceDay>> {
  const memberId = await visibleMemberId(read, input.memberId);
  const { from, to } = monthRange(input.month);
  const days = read.db
    .selectFrom('attendance_days')
    .selectAll()
    .where('memberId', '=', memberId)
    .where((row) => row.between('date', from, to))
    .where((row) => row('date', '<=', read.today).or('firstIn', '<=', read.now));
  return paged(days, input, ['date']);
}

export const loadDay = ({ db }: Scope, memberId: string, date: LocalDate): Promise<AttendanceDay & Tally> =>
  db
    .selectFrom('attendance_days')
    .selectAll()
    .where((row) => row.and({ memberId, date }))
    .executeTakeFirstOrThrow(() => notFound('day'));

function termsOn(schedule: Schedule, date: LocalDate): DayDetail['terms'] {
  const day = scheduledDay(schedule, date);
  const [shiftName, breakMin] = [day.shift?.name ?? null, day.hours?.breakMin ?? 0];
  return { ...day, ...day.rules, shiftName, breakMin, dueInAt: dueInAt({ schedule, day }) };
}

export async function getDay(
  read: Read,
  { date, memberId = read.actor.id }: InputOf<typeof routes.getAttendanceDay>,
): Promise<DayDetail> {
  const { db, actor } = read;
  const person = await loadPerson(read, memberId);
  assertCanSee(actor, person);

  const thatDay = { memberId, date };
  const around = withNeighbours({ from: date, to: date });
  const [day, schedule, checkIns, corrections, confirmations, records] = await Promise.all([
    loadDay(read, memberId, date),
    loadSchedule(read, memberId, around),
    db
      .selectFrom('check_ins')
      .select(['id', 'type', 'at', 'status', 'reasons'])
      .where('memberId', '=', memberId)
      .where((row) => row.between('at', around.from, around.to))
      .orderBy('seq')
      .execute(),
    db
      .selectFrom('corrections')
      .selectAll()
      .where((row) => row.and(thatDay))
      .orderBy('seq')
      .execute(),
    db
      .selectFrom('day_confirmations')
      .selectAll()
      .where((row) => row.and(thatDay))
      .orderBy('seq')
      .execute(),
    db
      .selectFrom('discipline_records')
      .selectAll()
      .where((row) => row.and(thatDay))
      .orderBy('seq')
      .execute(),
  ]);
  return {
    ...day,
    terms: termsOn(schedule, date),
    checkIns: dateCheckIns(schedule, checkIns).filter((checkIn) => checkIn.date === date),
    corrections,
    confirmations,
    records,
    canReview: canReview(actor, person),
  };
}
