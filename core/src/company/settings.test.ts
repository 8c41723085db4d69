import { expect, test } from 'vitest';
import { DEFAULT_RULES } from './rules';
import { rulesValidFrom } from './settings';

test.each([
  ['just before midnight', '2027-02-08T22:59:00.000Z', '2027-02-01', 'Europe/Berlin', '2027-02-09'],
  ['at midnight', '2027-02-08T23:00:00.000Z', '2027-02-01', 'Europe/Berlin', '2027-02-10'],
  [
    'to a zone where it is tomorrow',
    '2027-02-08T21:00:00.000Z',
    '2027-02-01',
    'Pacific/Auckland',
    '2027-02-10',
  ],
  [
    'to a zone where it is yesterday',
    '2027-02-08T01:00:00.000Z',
    '2027-02-01',
    'America/Denver',
    '2027-02-09',
  ],
  ['while a later version waits', '2027-02-08T21:00:00.000Z', '2027-02-10', 'Europe/Berlin', '2027-02-10'],
])('a change in Berlin %s reaches no day that has begun', (_, now, validFrom, zone, expected) => {
  const latest = { validFrom, rules: { ...DEFAULT_RULES, timezone: 'Europe/Berlin' } };
  expect(rulesValidFrom(now, latest, zone)).toBe(expected);
});
