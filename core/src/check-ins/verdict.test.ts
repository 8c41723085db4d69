import { describe, expect, it } from 'vitest';
import { metresBetween, nearestWorkplace } from './distance';
import { delayMinOf, judgeCheckIn, type Reading } from './verdict';
import { distanceInWords } from './words';

const GOOD: Reading = {
  accuracyM: 20,
  mockLocation: false,
  client: 'phone',
  warnings: [],
  delayMin: 0,
  monthLocked: false,
};

describe('judgeCheckIn', () => {
  it.each<[string, number, Partial<Reading>, string, string[]]>([
    ['on every limit at once', 100, { accuracyM: 100, delayMin: 15 }, 'accepted', []],
    ['with a warning', 40, { warnings: ['new_device'] }, 'accepted', []],
    ['just past the radius', 100.01, {}, 'out_of_range', ['out_of_range']],
    ['with weak accuracy', 40, { accuracyM: 100.5 }, 'flagged', ['weak_accuracy']],
    ['with no accuracy', 40, { accuracyM: null }, 'flagged', ['unknown_accuracy']],
    ['sent late', 40, { delayMin: 16 }, 'flagged', ['delayed']],
    ['for a locked month', 40, { monthLocked: true }, 'flagged', ['month_locked']],
    ['mocked and far away', 500, { mockLocation: true }, 'flagged', ['mocked', 'out_of_range']],
  ])('judges one %s', (_, distanceM, changes, status, reasons) => {
    const nearest = { workplaceId: 'mill', workplaceName: 'Mill Street', radiusM: 100, distanceM };
    const verdict = judgeCheckIn({ ...GOOD, ...changes }, nearest, {
      warningsFlag: false,
      browserCheckIns: 'allow',
    });
    expect(verdict).toMatchObject({ status, reasons });
  });

  it('counts a delay in whole minutes', () => {
    expect(delayMinOf({ at: '2027-02-01T08:00:30.000Z', receivedAt: '2027-02-01T08:16:29.000Z' })).toBe(15);
  });
});

describe('distance', () => {
  it.each([
    ['a degree along a meridian', { lat: 52, lng: 13 }, { lat: 53, lng: 13 }, 111_195],
    ['a degree across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
    ['a short step east at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 10.01 }, 556],
    ['half the globe', { lat: 10, lng: 0 }, { lat: -10, lng: 180 }, 20_015_087],
  ])('measures %s', (_, from, to, metres) => {
    expect(Math.round(metresBetween(from, to))).toBe(metres);
  });

  it('picks the nearest workplace, whatever its radius', () => {
    const sites = [
      { id: 'wide', name: 'Farm', lat: 0.01, lng: 0, radiusM: 5000 },
      { id: 'near', name: 'Shop', lat: 0.002, lng: 0, radiusM: 50 },
    ];
    expect(nearestWorkplace({ lat: 0, lng: 0 }, sites)).toMatchObject({
      workplaceId: 'near',
      distanceM: 222.39,
    });
  });

  it('spells distances for people', () => {
    expect([39.6, 999.7, 1240, 504_400].map(distanceInWords)).toEqual(['40 m', '1 km', '1.2 km', '504 km']);
  });
});
