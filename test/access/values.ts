import fc from 'fast-check';
import { periodsOn, TODAY, YESTERDAY } from './company';
import type { Field } from './fields';

interface Values {
  /** At the rim of what the contract takes, so that they reach the handler. */
  extreme: unknown[];
  bad: unknown[];
}

const NO_ID = '00000000-0000-0000-0000-000000000000';
const ODD_TEXT = ['=%_\\\'";--,\r\n{}\u202e👩‍🍳\u0001\uffff', '__proto__', '\u0301'];
const BAD_TEXT = ['a\0b', 'a\ud800', '\udc00a', '', ' '];
export const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}];

const cursorOf = (...parts: string[]) =>
  parts.map((part) => Buffer.from(part).toString('base64url')).join('.');
const CURSORS = ['\0', '9'.repeat(30), '2027-02-30', 'infinity'].flatMap((part) =>
  [1, 2, 3, 4].map((length) => cursorOf(...Array(length).fill(part))),
);

/** The strings whose form matters, by their format or else by the field's name. */
const FORMS: Record<string, Values> = {
  uuid: { extreme: [NO_ID], bad: [`{${NO_ID}}`] },
  date: {
    extreme: ['2000-01-01', '2099-12-31', '2028-02-29', '2027-03-28', YESTERDAY, TODAY],
    bad: ['2027-02-30', '1999-12-31', '9999-12-31', '0000-01-01'],
  },
  'date-time': {
    extreme: [
      '2000-01-01T00:00:00Z',
      '2099-12-31T23:59:59.999999Z',
      `${TODAY}T00:00:00+23:59`,
      periodsOn(TODAY)[0].in,
    ],
    bad: [
      '2027-02-30T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
      '0000-01-01T00:00:00+23:59',
      `${TODAY}T23:59:60Z`,
    ],
  },
  time: { extreme: ['00:00', '23:59', '02:30'], bad: ['24:00', '09:00:00'] },
  month: { extreme: ['2000-01', '2099-12'], bad: ['2027-13', '9999-12'] },
  timezone: {
    extreme: ['Pacific/Kiritimati', 'Etc/GMT+12', 'Australia/Lord_Howe', 'utc'],
    bad: ['+01:00', 'Mars/Olympus'],
  },
  cursor: { extreme: [], bad: ['.', '%', ...CURSORS] },
};

function textValues({ name, schema: { format, pattern = '$.', maxLength = 10 } }: Field): Values {
  const form = FORMS[format ?? (new RegExp(pattern).test('09:00') ? 'time' : name)];
  const longest = Math.min(maxLength, 100_000);
  const emoji = '🍞'.repeat(Math.floor((longest - 1) / 2));
  // The first grows eighteenfold when normalised. Wherever the others are cut short, one splits a surrogate pair.
  const long = ['\ufdfa'.repeat(longest), emoji, `x${emoji}`];
  const { extreme, bad } = form ?? { extreme: [...ODD_TEXT, ...long], bad: ['x'.repeat(longest + 1)] };
  return { extreme, bad: [...bad, ...BAD_TEXT] };
}

/** What to try in a field, going by its schema and by its value in a valid request. */
export function valuesFor(field: Field, valid: unknown): Values {
  const { type, enum: choices, minimum = 0, maximum = 0, maxItems = 0 } = field.schema;
  if (choices) return { extreme: choices, bad: ['__proto__', ''] };
  switch (type) {
    case 'string':
      return textValues(field);
    case 'integer':
    case 'number':
      return {
        extreme: [minimum, maximum, ...(type === 'number' ? [5e-324, 1 / 3] : [])],
        bad: [minimum - 1, maximum + 1, 0.5, 2 ** 31, 2 ** 63, -1e308, 'NaN'],
      };
    case 'array': {
      const listOf = (length: number) => Array(length).fill(valid?.[0] ?? 1);
      return { extreme: [[], listOf(maxItems)], bad: [listOf(maxItems + 1), Array(20_000).fill(0)] };
    }
    default:
      return { extreme: type === 'boolean' ? [true, false] : [], bad: [] };
  }
}

/** Mostly values that the contract takes, so that several can be changed at once and still get through. */
export function anyValueFor(field: Field, valid: unknown, ids: string[]): fc.Arbitrary<unknown> {
  const { type, format, minimum: min, maximum: max, maxLength } = field.schema;
  const known = fc.constantFrom(valid, ...valuesFor(field, valid).extreme);
  const day = fc.date({ min: new Date('2026-12-01'), max: new Date('2027-04-01'), noInvalidDate: true });
  if (format === 'uuid') return fc.oneof(fc.constant(valid), fc.constantFrom(null, ...ids));
  if (format === 'date')
    return fc.oneof(
      known,
      day.map((date) => date.toISOString().slice(0, 10)),
    );
  if (type === 'integer') return fc.oneof(known, fc.integer({ min, max }));
  if (type === 'number') return fc.oneof(known, fc.double({ min, max }));
  return maxLength && !format ? fc.oneof(known, fc.string({ unit: 'binary' })) : known;
}
