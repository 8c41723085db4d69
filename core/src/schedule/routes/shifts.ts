import { z } from 'zod';
import * as input from '../../contract/input';
import * as output from '../../contract/output';
import { routes } from '../../contract/route';
import { shift, shiftAssignment } from '../entities';
import { CHANGES } from './changes';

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

export const shiftRoutes = routes({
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
    body: assignmentDates.extend({
      id: input.id.nullish(),
      memberId: input.id,
      shiftId: input.id,
      endsOthers: z.boolean().nullish().describe("Ends the member's other assignments the day before"),
    }),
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
});
