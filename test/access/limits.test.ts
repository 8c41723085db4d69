import { contract } from '@tam/core/contract';
import { expect, test } from 'vitest';
import { fieldsOf, ROUTES, valueAt, withValue, type Schema } from './fields';
import { useWorld, withFreshId } from './world';

const world = useWorld();
const USUAL_BODY_BYTES = 256 * 1024;

/** Anchored at both ends, with nothing in it that repeats without end. */
const isBounded = (pattern = '') => /^\^.*\$$/.test(pattern) && !/[+*]|,\}/.test(pattern.replace(/\\./g, ''));

function hasLimit(schema: Schema) {
  if (schema.enum ?? schema.const) return true;
  switch (schema.type) {
    case 'string':
      return schema.maxLength !== undefined || isBounded(schema.pattern);
    case 'array':
      return schema.maxItems !== undefined;
    case 'integer':
    case 'number':
      return [schema.minimum, schema.maximum].every((end) => Math.abs(end) < 2 ** 31);
    case 'object':
      return !schema.additionalProperties;
    default:
      return schema.type === 'boolean';
  }
}

test('every string, number and list in the contract states its limit', () => {
  const unlimited = ROUTES.flatMap((route) =>
    fieldsOf(route).flatMap(({ name, schema }) => (hasLimit(schema) ? [] : `${route.name}: ${name}`)),
  );
  expect(unlimited).toEqual([]);
});

function justPast({ format, maxLength, maxItems, minimum, maximum }: Schema, valid: unknown): unknown[] {
  const dates = ['1999-12-31', '2100-01-01'];
  if (format === 'date') return dates;
  if (format === 'date-time') return dates.map((date) => `${date}T12:00:00Z`);
  if (maxItems) return [Array(maxItems + 1).fill(valid?.[0])];
  if (maxLength < USUAL_BODY_BYTES) return ['x'.repeat(maxLength + 1)];
  return maximum === undefined ? [] : [minimum - 1, maximum + 1];
}

test('a value just past its limit is refused by the name of its field', async () => {
  for (const { route, input, actor } of world.rows) {
    for (const { name, path, schema } of fieldsOf(route)) {
      for (const value of justPast(schema, valueAt(input, path))) {
        const answer = await world.call(actor, route, withValue(input, path, value));
        expect
          .soft(answer.json(), route.name)
          .toMatchObject({ status: 400, errors: { [name]: expect.any(String) } });
      }
    }
  }
});

test('a date range of a hundred years is refused', async () => {
  // These may have no end at all, and only the days that have begun are ever worked out.
  const openEnded = ['updateMember', 'createShiftAssignment', 'updateShiftAssignment'];
  expect.hasAssertions();
  for (const { route, input, actor } of world.rows) {
    const [first, last] = fieldsOf(route).filter(({ schema }) => schema.format === 'date');
    if (!last || openEnded.includes(route.name)) continue;
    const century = { ...withFreshId(route, input), [first.name]: '2000-01-01', [last.name]: '2099-12-31' };
    expect.soft((await world.call(actor, route, century)).statusCode, route.name).toBe(400);
  }
});

test('a list of dates that spans a hundred years is refused', async () => {
  const holidays = ['2000-01-01', '2099-12-31'].map((date) => ({ date, name: 'Jubilee' }));
  expect((await world.call('admin', contract.importHolidays, { holidays })).statusCode).toBe(400);
});

test('a body past its limit is refused as too large', async () => {
  for (const { route, input, actor } of world.rows.filter((row) => row.route.method !== 'GET')) {
    const payload = '{}'.padEnd((route.bodyLimit ?? USUAL_BODY_BYTES) + 1);
    expect.soft((await world.call(actor, route, input, { payload })).statusCode, route.name).toBe(413);
  }
});

test('every list, read one item a page, gives the same items as one page does', async () => {
  for (const { route, input, actor } of world.rows.filter((row) => row.route.query?.shape.cursor)) {
    const pageOf = async (paging: object) => (await world.call(actor, route, { ...input, ...paging })).json();
    const pages = [await pageOf({ limit: 1 })];
    while (pages.at(-1).nextCursor) pages.push(await pageOf({ limit: 1, cursor: pages.at(-1).nextCursor }));
    expect
      .soft(
        pages.flatMap(({ items }) => items),
        route.name,
      )
      .toEqual((await pageOf({ limit: 200 })).items);
  }
});

test('the room for a photo cannot be filled with brackets', async () => {
  const payload = '['.repeat(1_000_000) + ']'.repeat(1_000_000);
  expect((await world.call('owner', contract.createCheckIn, {}, { payload })).statusCode).toBe(413);
});
