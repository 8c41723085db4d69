import { badInput } from '@tam/core/contract/problem';
import type { InputOf, OutputOf } from '@tam/core/contract/route';
import type { scheduleRoutes } from '@tam/core/schedule/contract';
import type { HolidaySuggestion } from '@tam/core/schedule/entities';
import { datesIn } from '@tam/core/time/dates';
import { instantAt, localDate } from '@tam/core/time/zones';
import type { default as Holidays, HolidaysTypes } from 'date-holidays';

type Routes = typeof scheduleRoutes;

/** The library is asked in UTC, so that its instants read as the place's own wall clock. */
const ZONE = 'UTC';
const LANGUAGE = 'en';

/** Its data takes a third of a second to load, and most servers need it once a year. */
const loadCalendar = async (): Promise<Holidays> => new (await import('date-holidays')).default();

/** The names, by code, of the countries, of a country's states or of a state's regions. */
function partsOf(calendar: Holidays, [country, state, region]: string[]): Record<string, string> {
  if (!country) return calendar.getCountries(LANGUAGE);
  if (region) return {};
  return (
    (state ? calendar.getRegions(country, state, LANGUAGE) : calendar.getStates(country, LANGUAGE)) ?? {}
  );
}

function codesOf(calendar: Holidays, place: string, field: string): string[] {
  const codes = place.split('.');
  if (!codes.every((code, depth) => Object.hasOwn(partsOf(calendar, codes.slice(0, depth)), code))) {
    throw badInput(field, 'Pick a country or region from the list.');
  }
  return codes;
}

export async function listHolidayPlaces({
  within,
}: InputOf<Routes['listHolidayPlaces']>): Promise<OutputOf<Routes['listHolidayPlaces']>> {
  const calendar = await loadCalendar();
  const codes = within ? codesOf(calendar, within, 'within') : [];
  const items = Object.entries(partsOf(calendar, codes))
    .map(([code, name]) => ({ place: [...codes, code].join('.'), name }))
    .sort((one, other) => one.name.localeCompare(other.name, LANGUAGE));
  return { items };
}

/** An entry can span several days, begin the evening before, or take only part of a day. */
function daysOf(entry: HolidaysTypes.Holiday): HolidaySuggestion[] {
  const [start, end] = [entry.start.toISOString(), entry.end.toISOString()];
  return datesIn({ from: localDate(start, ZONE), to: localDate(end, ZONE) }).flatMap((date) => {
    const [opening, closing] = [instantAt(date, '09:00', ZONE), instantAt(date, '17:00', ZONE)];
    if (end <= opening || start >= closing) return [];
    return { date, name: entry.name, usual: entry.type === 'public' && start <= opening && end >= closing };
  });
}

export async function suggestHolidays({
  place,
  year,
}: InputOf<Routes['suggestHolidays']>): Promise<OutputOf<Routes['suggestHolidays']>> {
  const calendar = await loadCalendar();
  const [country = '', state, region] = codesOf(calendar, place, 'place');
  calendar.init({ country, state, region }, { timezone: ZONE, types: ['public', 'bank', 'optional'] });
  const days = calendar
    .getHolidays(year, LANGUAGE)
    .flatMap(daysOf)
    .sort((one, other) => one.date.localeCompare(other.date) || Number(other.usual) - Number(one.usual));
  return { items: days.filter((day, index) => day.date !== days[index - 1]?.date) };
}
