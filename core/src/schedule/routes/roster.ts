import { z } from 'zod';
import * as input from '../../contract/input';
import * as output from '../../contract/output';
import { routes } from '../../contract/route';
import { daysBetween } from '../../time/dates';
import { dayOff, dayOverride, rosterRow } from '../entities';
import { CHANGES } from './changes';

const MOST_DAYS = { ofOne: 42, ofEveryone: 7 };

export const rosterRoutes = routes({
  getRoster: {
    method: 'GET',
    path: '/roster',
    summary: 'The week, Monday to Sunday, that holds a date, for everyone the caller may see',
    role: 'manager',
    topics: ['schedule', 'leave', 'company'],
    query: z.object({ week: input.date, ...input.paging }),
    output: output.page(rosterRow),
  },
  setDayOverride: {
    method: 'PUT',
    path: '/day-overrides/:memberId/:date',
    summary: 'Give a member a shift on one date, or with a null shift the day off',
    role: 'manager',
    topics: CHANGES,
    body: z.object({ shiftId: input.id.nullable() }),
    output: dayOverride,
  },
  clearDayOverride: {
    method: 'DELETE',
    path: '/day-overrides/:memberId/:date',
    summary: "Return a date to the member's usual schedule",
    role: 'manager',
    topics: CHANGES,
  },
  copyLastWeek: {
    method: 'POST',
    path: '/roster/copy',
    summary:
      'Make the week that holds a date like the one before it, from today on, for all whom the caller rosters',
    role: 'manager',
    topics: CHANGES,
    body: z.object({ week: input.date }),
    output: z.object({ daysChanged: z.number(), peopleChanged: z.number() }),
  },
  listDaysOff: {
    method: 'GET',
    path: '/days-off',
    summary: 'When a colleague, or each active colleague, is off. Never why',
    role: 'employee',
    topics: ['schedule', 'leave'],
    query: z
      .object({ from: input.date, to: input.date, memberId: input.id.optional() })
      .refine(
        ({ from, to, memberId }) =>
          from <= to && daysBetween(from, to) < (memberId ? MOST_DAYS.ofOne : MOST_DAYS.ofEveryone),
        {
          path: ['to'],
          error: `Ask for 1 to ${MOST_DAYS.ofOne} days of one member, or up to ${MOST_DAYS.ofEveryone} of everyone.`,
        },
      ),
    output: z.object({ items: z.array(dayOff) }),
  },
});
