import { formatEpochDay, type LocalDate } from './dates';
import { DAY_MIN, MINUTE_MS, toInstant, type Instant } from './instants';

// Offsets come from Intl, because dayjs's timezone plugin depends on the host's zone and on today's date.

/** A time of day, `HH:mm`. */
export type LocalTime = string;

const DAY_MS = DAY_MIN * MINUTE_MS;
const MOST_CACHED_DAYS = 5_000;

/** Hermes takes its zones from the phone, and an older one knows these clocks only by another name. */
const OLDER_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

function formatIn(zone: string, options?: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone: zone });
  } catch (error) {
    const older = OLDER_NAMES.get(zone);
    if (!older) throw error;
    return formatIn(older, options);
  }
}

const zones = new Map<string, { clock: Intl.DateTimeFormat; offsetByDay: Map<number, number> }>();

function zoneNamed(name: string): NonNullable<ReturnType<typeof zones.get>> {
  let zone = zones.get(name);
  if (!zone) {
    const two = '2-digit';
    const fields = { year: 'numeric', month: two, day: two, hour: two, minute: two } as const;
    const clock = formatIn(name, { hour12: false, ...fields });
    zone = { clock, offsetByDay: new Map() };
    zones.set(name, zone);
  }
  return zone;
}

/** Reads `format`, since `formatToParts` has faults on Hermes for iOS. */
function readOffset(epochMs: number, zone: string): number {
  const digits = zoneNamed(zone).clock.format(epochMs).match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

function offsetAtStartOf(epochDay: number, zone: string): number {
  const { offsetByDay } = zoneNamed(zone);
  let offset = offsetByDay.get(epochDay);
  if (offset === undefined) {
    if (offsetByDay.size > MOST_CACHED_DAYS) offsetByDay.clear();
    offset = readOffset(epochDay * DAY_MS, zone);
    offsetByDay.set(epochDay, offset);
  }
  return offset;
}

/** Intl is slow, so it is asked about a moment only on a day when the clocks change. */
function offsetAt(epochMs: number, zone: string): number {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offset = offsetAtStartOf(epochDay, zone);
  return offset === offsetAtStartOf(epochDay + 1, zone) ? offset : readOffset(epochMs, zone);
}

/** Returns the epoch milliseconds of `instant` plus the UTC offset of `zone`. */
function toLocalMs(instant: Instant, zone: string): number {
  const epochMs = Date.parse(instant);
  return epochMs + offsetAt(epochMs, zone);
}

export const localDate = (instant: Instant, zone: string): LocalDate =>
  formatEpochDay(Math.floor(toLocalMs(instant, zone) / DAY_MS));

export const localTime = (instant: Instant, zone: string): LocalTime =>
  toInstant(toLocalMs(instant, zone)).slice(11, 16);

/** A time that the clocks skip moves forward by the gap; one that they repeat means the first. */
export function instantAt(date: LocalDate, time: LocalTime, zone: string): Instant {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const byOldOffset = wall - offsetAt(wall - DAY_MS, zone);
  const byNewOffset = wall - offsetAt(wall + DAY_MS, zone);
  const fits = (epochMs: number): boolean => epochMs + offsetAt(epochMs, zone) === wall;
  return toInstant(fits(byOldOffset) || !fits(byNewOffset) ? byOldOffset : byNewOffset);
}

/** The zone's name in its proper letter case, or null where there is no such zone. */
export function properZoneName(name: string): string | null {
  try {
    const known = formatIn(name).resolvedOptions().timeZone;
    // Intl may answer with an older alias, such as Asia/Calcutta, which nobody asked for.
    return known.toLowerCase() === name.toLowerCase() ? known : name;
  } catch {
    return null;
  }
}
