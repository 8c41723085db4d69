import { expect, test } from 'vitest';
import type { Colleague } from './entities';
import { firstDayAffected, possibleManagers } from './membership';

const everyone = (
  [
    ['owner', 'admin', null, true],
    ['head', 'manager', 'owner', true],
    ['deputy', 'manager', 'head', true],
    ['leaver', 'manager', null, false],
    ['baker', 'employee', 'deputy', true],
  ] as const
).map(([id, role, managerId, active]): Colleague => ({ id, name: id, role, managerId, active }));

test.each([
  ['baker', ['owner', 'head', 'deputy']],
  ['head', ['owner']],
  ['owner', []],
])('the %s can be managed by %j', (id, managers) => {
  expect(possibleManagers(everyone, id).map((manager) => manager.id)).toEqual(managers);
});

test.each([
  [{}, null],
  [{ startDate: '2020-01-01' }, null],
  [{ startDate: '2027-02-10' }, '2027-02-01'],
  [{ endDate: '2027-03-15' }, '2027-03-16'],
  [{ endDate: '2027-05-01' }, '2027-04-01'],
  [{ endDate: null }, '2027-04-01'],
])('for someone employed through February and March, %o first affects %s', (edit, date) => {
  const before = { startDate: '2027-02-01', endDate: '2027-03-31' };
  expect(firstDayAffected(before, { ...before, ...edit }, '2027-02-01')).toBe(date);
});
