import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { instantAt, properZoneName } from './zones';

/** Clocks that change by an hour, by half of one, by two, at midnight, for Ramadan and by a whole day. */
const ZONES = [
  'Europe/Berlin',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Antarctica/Troll',
  'America/Santiago',
  'America/Havana',
  'Africa/Casablanca',
  'Pacific/Apia',
];

function clockChanges(zone: string) {
  const changes = [];
  let change = Temporal.Instant.from('2011-01-01T00:00Z').toZonedDateTimeISO(zone);
  while ((change = change.getTimeZoneTransition('next')) && change.year <= 2030) changes.push(change);
  return changes;
}

const nearChange = fc.tuple(
  fc.constantFrom(...ZONES.flatMap(clockChanges)),
  fc.oneof(fc.integer({ min: -130, max: 130 }), fc.integer({ min: -2000, max: 2000 })),
);

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['UTC', 1],
  ['America/Los_Angeles', 2],
  ['Pacific/Kiritimati', 3],
  ['America/Santiago', 4],
])('agrees with Temporal around clock changes on a host in %s', async (host, seed) => {
  vi.stubEnv('TZ', host);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(host);
  // Loaded afresh, so that no offset is remembered from another host.
  vi.resetModules();
  const [zones, dates] = await Promise.all([import('./zones'), import('./dates')]);

  fc.assert(
    fc.property(nearChange, ([change, minutes]) => {
      const zone = change.timeZoneId;
      const toInstant = (moment) => new Date(moment.epochMilliseconds).toISOString();
      const toParts = (moment) => moment.toString().slice(0, 16).split('T');

      const moment = change.add({ minutes });
      const instant = toInstant(moment);
      expect([zones.localDate(instant, zone), zones.localTime(instant, zone)]).toEqual(toParts(moment));

      const wall = change.toPlainDateTime().add({ minutes });
      const [date, time] = toParts(wall);
      expect(zones.instantAt(date, time, zone)).toBe(toInstant(wall.toZonedDateTime(zone)));
      expect(dates.weekdayOf(date)).toBe(wall.dayOfWeek);
      expect(dates.addDays(date, 1)).toBe(toParts(wall.add({ days: 1 }))[0]);
    }),
    { seed, numRuns: 1500 },
  );
});

test.each([
  ['a skipped time moves forward by the gap', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30'],
  ['a repeated time means the first', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30'],
  ['a skipped date moves to the next', '2011-12-30', '09:00', 'Pacific/Apia', '2011-12-30T19:00'],
  ['an offset may hold minutes', '2027-04-06', '09:00', 'Asia/Kathmandu', '2027-04-06T03:15'],
])('%s', (_name, date, time, zone, utc) => {
  expect(instantAt(date, time, zone)).toBe(`${utc}:00.000Z`);
});

test.each([
  ['europe/berlin', 'Europe/Berlin'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['Mars/Olympus', null],
])('the proper name of %s is %s', (name, proper) => {
  expect(properZoneName(name)).toBe(proper);
});

test('a renamed zone works on a phone that knows only its older name', () => {
  const { DateTimeFormat } = Intl;
  const olderPhone = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  onTestFinished(() => olderPhone.mockRestore());
  expect(properZoneName('Europe/Kyiv')).toBe('Europe/Kyiv');
  expect(instantAt('2027-07-01', '09:00', 'Europe/Kyiv')).toBe('2027-07-01T06:00:00.000Z');
});
