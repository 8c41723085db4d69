import { z } from 'zod';
import { toInstant } from '../time/instants';
import { properZoneName } from '../time/zones';

// What people and programs may send. Each rule is declared here once, for forms and for the server.

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const IN_CENTURY = 'Pick a date from 2000 to 2099.';
const inCentury = (value: string): boolean => value >= '2000' && value < '2100';

/** Text exactly as it was typed, which may be empty. */
export const verbatim = (max: number): z.ZodString =>
  z
    .string('Fill this in.')
    .max(max, { error: `Use at most ${max} characters.`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), 'Remove the characters that are not text.');

/** Text without its surrounding spaces, which may be empty. */
export const text = (max: number): z.ZodString => verbatim(max).trim();

export const requiredText = (max: number, whenEmpty: string): z.ZodString => text(max).min(1, whenEmpty);

export const name = requiredText(100, 'Enter a name.');
export const reason = requiredText(500, 'Give a reason.');
export const optionalReason = text(500).nullish();

/** A picker can only be left empty, so a format is named only to the program that got it wrong. */
const picked = (whenEmpty: string, whenMalformed: string): { error: z.core.$ZodErrorMap } => ({
  error: ({ input }) => (input === undefined || input === null ? whenEmpty : whenMalformed),
});

export const id = z.guid(picked('Pick one.', 'Must be a UUID.')).toLowerCase();

export const date = z.iso
  .date(picked('Pick a date.', 'Must be a real date (YYYY-MM-DD).'))
  .refine(inCentury, IN_CENTURY);

export const month = z
  .string('Pick a month (YYYY-MM).')
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Pick a month from 2000 to 2099 (YYYY-MM).');

export const time = z.iso.time({
  precision: -1,
  ...picked('Pick a time.', 'Must be a time of day (HH:mm).'),
});

export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Must be an ISO 8601 instant, such as 2027-01-31T08:00:00Z.',
  })
  .max(40, { abort: true })
  .overwrite((value) => toInstant(Date.parse(value)))
  .refine(inCentury, IN_CENTURY);

export const timezone = requiredText(64, 'Pick a time zone.')
  .refine((value) => properZoneName(value) !== null, 'Pick a time zone, such as Europe/Berlin.')
  .overwrite((value) => properZoneName(value) ?? value);

export function number(min: number, max: number): z.ZodNumber {
  const error = `Enter a number from ${min} to ${max}.`;
  return z.number(error).min(min, error).max(max, error);
}

export const integer = (min: number, max: number): z.ZodNumber =>
  number(min, max).int('Enter a whole number.');

/** A whole number in a query string. */
export function queryInteger(min: number, max: number): z.ZodCoercedNumber<number> {
  const error = `Must be a whole number from ${min} to ${max}.`;
  return z.coerce.number<number>(error).int(error).min(min, error).max(max, error);
}

export const year = queryInteger(2000, 2099);

export const list = <Item extends z.ZodType>(item: Item, max: number): z.ZodArray<Item> =>
  z.array(item).max(max, `Choose at most ${max}.`);

/** A list of ids, each kept once. */
export const ids = (max: number): z.ZodArray<typeof id> =>
  list(id, max).overwrite((all) => [...new Set(all)]);

export const weekdays = list(integer(1, 7), 7)
  .min(1, 'Pick at least one weekday.')
  .overwrite((days) => [...new Set(days)].sort());

/** The query fields of every paged list. */
export const paging = { cursor: text(2000).optional(), limit: queryInteger(1, 200).default(50) };

/** A reviewer's answer to anything that awaits approval. */
export const decision = z
  .object({ status: z.enum(['approved', 'rejected']), reason: optionalReason })
  .refine((body) => body.status === 'approved' || Boolean(body.reason), {
    path: ['reason'],
    error: 'Give a reason for rejecting it.',
  });
