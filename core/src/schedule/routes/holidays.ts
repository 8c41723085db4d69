import { z } from 'zod';
import * as input from '../../contract/input';
import * as output from '../../contract/output';
import { routes } from '../../contract/route';
import { yearOf } from '../../time/dates';
import { holiday, holidaySuggestion } from '../entities';
import { CHANGES } from './changes';

const holidayFields = z.object({ date: input.date, name: input.name });

const holidayList = input
  .list(holidayFields, 200)
  .min(1, 'Choose at least one holiday.')
  .refine(
    (holidays) => {
      const years = holidays.map(({ date }) => yearOf(date));
      return Math.max(...years) - Math.min(...years) < 3;
    },
    {
      error: 'Add the holidays of at most three years in a row at a time.',
      when: ({ issues }) => issues.length === 0,
    },
  );

/** A country, a state in it and a region in that, such as `DE`, `DE.BY` or `DE.BY.A`. */
const place = input.requiredText(60, 'Pick a country.');

export const holidayRoutes = routes({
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
    body: z.object({ holidays: holidayList }),
    output: z.object({ items: z.array(holiday) }),
  },
  listHolidayPlaces: {
    method: 'GET',
    path: '/holidays/places',
    summary: 'The countries whose holidays are known, or the parts of one place that have their own',
    role: 'admin',
    topics: [],
    query: z.object({ within: place.optional() }),
    output: z.object({ items: z.array(z.object({ place: z.string(), name: z.string() })) }),
  },
  suggestHolidays: {
    method: 'GET',
    path: '/holidays/suggestions',
    summary: "A place's holidays in a year, from the date-holidays project (CC BY-SA 4.0). Adds nothing",
    role: 'admin',
    topics: [],
    query: z.object({ place, year: input.year }),
    output: z.object({ items: z.array(holidaySuggestion) }),
  },
});
