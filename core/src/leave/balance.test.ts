import { describe, expect, test } from 'vitest';
import { balanceIn, proRata, type LeaveLedger } from './balance';
import { balanceProblem, withPendingReserved } from './checks';

const ledgerOf = (changes: Partial<LeaveLedger>, carryOverMaxDays = 0): LeaveLedger => ({
  firstYear: 2027,
  terms: { leaveDaysPerYear: 12, carryOverMaxDays },
  pastTerms: [],
  ownAllowances: [],
  adjustments: [],
  taken: [],
  pending: [],
  ...changes,
});
const days = (year: number, count: number) => [{ year, days: count }];

test('pending days are reserved, but still remain', () => {
  const ledger = ledgerOf({ adjustments: days(2027, -1.1), taken: days(2027, 3), pending: days(2027, 7) });
  expect(balanceIn(ledger, 2027)).toMatchObject({ allowance: 12, taken: 3, pending: 7, remaining: 7.9 });
  expect(balanceProblem(withPendingReserved(ledger), days(2027, 0.5))).toBeNull();
  expect(balanceProblem(withPendingReserved(ledger), days(2027, 1))?.message).toContain(
    '0.9 days free in 2027',
  );
});

describe('carry-over', () => {
  test.each([
    ['is nothing until a cap is set', 0, 2, 0],
    ['stops at the cap', 5, 2, 5],
    ['is what was left', 5, 10.5, 1.5],
    ['never carries a debt', 5, 13, 0],
  ])('%s', (_, cap, taken, carriedOver) => {
    const balance = balanceIn(ledgerOf({ taken: days(2027, taken) }, cap), 2028);
    expect(balance).toMatchObject({ carriedOver, remaining: 12 + carriedOver });
  });

  test('brings nothing into the year of joining', () => {
    expect(balanceIn(ledgerOf({}, 5), 2027).carriedOver).toBe(0);
  });

  test('cannot be spent in both years', () => {
    const ledger = ledgerOf({ taken: days(2028, 15) }, 5);
    expect(balanceProblem(ledger, days(2027, 9))).toBeNull();
    expect(balanceProblem(ledger, days(2027, 10))?.message).toContain('already booked in 2028');
  });
});

test('an overdrawn year does not block leave in another', () => {
  expect(balanceProblem(ledgerOf({ taken: days(2027, 14) }), days(2028, 12))).toBeNull();
});

test.each([
  ['2027-07-01', null, 6.5],
  ['2027-12-31', null, 0.5],
  ['2020-01-01', '2027-03-31', 3],
  ['2027-01-01', null, null],
  ['2028-02-01', null, null],
])('from %s to %s, the share of 12 days in 2027 is %s', (startDate, endDate, share) => {
  expect(proRata(12, 2027, { startDate, endDate })).toBe(share);
});
