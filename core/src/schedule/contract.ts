import { z } from 'zod';
import * as input from '../contract/input';
import * as output from '../contract/output';
import { routes } from '../contract/route';
import { daysBetween } from '../time/dates';
import { dayOff, holiday, shift, shiftAssignment } from './entities';

const MOST_DAYS_OFF_DAYS = 42;

/** Who works when decides what leave costs and how each day is judged. */
const CHANGES = ['schedule', 'leave', 'attendance', 'rewards', 'reports'] as const;

const shiftFields = z.object({
  name: input.name,
  start: input.time,
  end: input.time,
  weekdays: input.weekdays,
  forEveryone: z.boolean().nullish(),
  worksOnHolidays: z.boolean().nullish(),
  breakMin: input.integer(0, 720).nullish(),
  planDeadline: input.time.nullish(),
  reportDeadline: input.time.nullish(),
});

const assignmentDates = z.object({ from: input.date, to: input.date.nullish() });

const holidayFields = z.object({ date: input.date, name: input.name });

export const scheduleRoutes = routes({
  listShifts: {
    method: 'GET',
    path: '/shifts',
    summary: "The company's shifts, with their latest terms",
    role: 'employee',
    topics: ['schedule'],
    query: z.object(input.paging),
    output: output.page(shift),
  },
  createShift: {
    method: 'POST',
    path: '/shifts',
    summary: 'Add a shift. One for everyone applies from tomorrow',
    role: 'admin',
    topics: CHANGES,
    body: shiftFields.extend({ id: input.id.nullish() }),
    output: shift,
    status: 201,
  },
  updateShift: {
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Change a shift from tomorrow',
    role: 'admin',
    topics: CHANGES,
    body: shiftFields.partial(),
    output: shift,
  },
  deleteShift: {
    method: 'DELETE',
    path: '/shifts/:id',
    summary: 'Remove a shift from tomorrow',
    role: 'admin',
    topics: CHANGES,
  },
  listShiftAssignments: {
    method: 'GET',
    path: '/shift-assignments',
    summary: "A member's assignments, or those of a shift that the caller may see, newest first",
    role: 'employee',
    topics: ['schedule'],
    query: z.object({ memberId: input.id.optional(), shiftId: input.id.optional(), ...input.paging }),
    output: output.page(shiftAssignment),
  },
  createShiftAssignment: {
    method: 'POST',
    path: '/shift-assignments',
    summary: 'Put a member on a shift. On a date that two assignments share, the newer one holds',
    role: 'admin',
    topics: CHANGES,
    body: assignmentDates.extend({ id: input.id.nullish(), memberId: input.id, shiftId: input.id }),
    output: shiftAssignment,
    status: 201,
  },
  updateShiftAssignment: {
    method: 'PATCH',
    path: '/shift-assignments/:id',
    summary: "Change an assignment's dates",
    role: 'admin',
    topics: CHANGES,
    body: assignmentDates.partial(),
    output: shiftAssignment,
  },
  deleteShiftAssignment: {
    method: 'DELETE',
    path: '/shift-assignments/:id',
    summary: 'Remove an assignment from all its dates, past ones included',
    role: 'admin',
    topics: CHANGES,
  },
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: "The company's holidays, by date",
    role: 'employee',
    topics: ['schedule'],
    query: z.object({ year: input.year.optional(), ...input.paging }),
    output: output.page(holiday),
  },
  createHoliday: {
    method: 'POST',
    path: '/holidays',
    summary: 'Add a holiday. A date has at most one',
    role: 'admin',
    topics: CHANGES,
    body: holidayFields.extend({ id: input.id.nullish() }),
    output: holiday,
    status: 201,
  },
  updateHoliday: {
    method: 'PATCH',
    path: '/holidays/:id',
    summary: 'Rename or move a holiday',
    role: 'admin',
    topics: CHANGES,
    body: holidayFields.partial(),
    output: holiday,
  },
  deleteHoliday: {
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Remove a holiday',
    role: 'admin',
    topics: CHANGES,
  },
  importHolidays: {
    method: 'POST',
    path: '/holidays/import',
    summary: 'Add several holidays, skipping the dates that have one. Gives those that were added',
    role: 'admin',
    topics: CHANGES,
    body: z.object({ holidays: input.list(holidayFields, 200).min(1, 'Choose at least one holiday.') }),
    output: z.object({ items: z.array(holiday) }),
  },
  listDaysOff: {
    method: 'GET',
    path: '/days-off',
    summary: 'When a colleague, or each active colleague, is off. Never why',
    role: 'employee',
    topics: ['schedule', 'leave'],
    query: z
      .object({ from: input.date, to: input.date, memberId: input.id.optional() })
      .refine(({ from, to }) => from <= to && daysBetween(from, to) < MOST_DAYS_OFF_DAYS, {
        path: ['to'],
        error: `Ask for 1 to ${MOST_DAYS_OFF_DAYS} days.`,
      }),
    output: z.object({ items: z.array(dayOff) }),
  },
});
