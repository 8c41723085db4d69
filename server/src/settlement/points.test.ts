import type { Reward } from '@tam/core/rewards/entities';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { waited } from '../../../test/api/caller';
import { createCompany, type TestMember } from '../../../test/api/company';
import { planOneTask, recordsOf, takeLeave, weekdaysIn } from '../../../test/api/settled';
import { useServer } from '../../../test/api/use-server';

const server = useServer();

/** Longer than settlement replays in one pass. */
const DATES = weekdaysIn('2027-02-01', '2027-03-19');
const COSTS = { done: 0, late: -2, unfinished: 0, unreported: -2, nothing: -4, offline: -4 };

const oneIn = <Value>(usual: Value, weight: number, others: Value[]) =>
  fc.noBias(fc.oneof({ weight, arbitrary: fc.constant(usual) }, fc.constantFrom(...others)));

const stories = fc.array(
  fc.record({
    conduct: oneIn<keyof typeof COSTS>('done', 2, ['late', 'unfinished', 'unreported', 'nothing', 'offline']),
    outage: fc.boolean(),
    repair: oneIn('sync', 2, ['none', 'leave', 'excuse', 'void', 'bonus']),
    turn: fc.nat(),
  }),
  { minLength: DATES.length, maxLength: DATES.length },
);
type Story = (typeof stories extends fc.Arbitrary<(infer Day)[]> ? Day : never) & { date: string };

async function live(member: TestMember, { date, conduct, outage }: Story) {
  if (conduct === 'offline') {
    await server.goTo(`${date} 22:00`);
    await (
      await planOneTask(member, date, waited(13 * 60))
    )(true, waited(5 * 60));
  } else if (conduct !== 'nothing') {
    server.setClock(`${date} ${conduct === 'late' ? '19:00' : '09:00'}`);
    const report = await planOneTask(member, date);
    if (conduct !== 'unreported') await report(conduct !== 'unfinished');
  }
  if (!outage) await server.goTo(`${date} 23:00`);
}

async function mend(member: TestMember, admin: TestMember, { date, conduct, repair }: Story) {
  const why = { memberId: member.id, reason: 'Agreed' };
  if (repair === 'leave') await takeLeave(member, admin, date);
  if (repair === 'excuse') await admin.put(`/excused-days/${date}`, why);
  if (repair === 'bonus') await admin.post('/rewards', { ...why, points: 3 });
  if (repair === 'void') {
    const records = (await recordsOf(member)).filter((record) => record.date === date);
    for (const { id } of records) await admin.post(`/discipline-records/${id}/void`, why);
  }
  if (repair === 'sync' && conduct === 'offline') {
    const syncs = (await admin.get('/approvals')).lateSyncs.filter((sync: Story) => sync.date === date);
    for (const { id } of syncs)
      await admin.send('POST', `/late-syncs/${id}/decision`, { status: 'approved' });
  }
}

/** The default rules, worked out from the stories alone. */
function expectedOf(days: Story[]) {
  const standing = { points: 0, currentStreak: 0, bestStreak: 0 };
  const badgeDates: string[] = [];
  for (const { date, repair, ...day } of days) {
    if (repair === 'leave' || repair === 'excuse') continue;
    const conduct = day.conduct === 'offline' && repair === 'sync' ? 'done' : day.conduct;
    standing.currentStreak = conduct === 'done' || conduct === 'late' ? standing.currentStreak + 1 : 0;
    standing.bestStreak = Math.max(standing.bestStreak, standing.currentStreak);
    const earnsBadge = standing.currentStreak > 0 && standing.currentStreak % 5 === 0;
    if (earnsBadge) badgeDates.push(date);
    standing.points +=
      (repair === 'void' ? 0 : COSTS[conduct]) + (repair === 'bonus' ? 3 : 0) + (earnsBadge ? 10 : 0);
  }
  return { standing, badgeDates };
}

async function checkBooks(member: TestMember) {
  const rewards: Reward[] = (await member.get('/rewards?limit=200')).items;
  const records = (await recordsOf(member)).filter((record) => !record.voidedAt);
  const standing = await member.get('/standing');
  expect(standing.points).toBe([...rewards, ...records].reduce((sum, { points }) => sum + points, 0));
  return {
    standing,
    badgeDates: rewards.flatMap(({ kind, date }) => (kind === 'streak_badge' ? date : [])).sort(),
  };
}

test('points always equal the rewards plus the records that stand, and no badge is paid twice', async () => {
  const property = fc.asyncProperty(stories, async (given) => {
    const days = given.map((day, index) => ({ ...day, date: DATES[index] }));
    server.resetClock();
    const { admin, join } = await createCompany(server);
    const member = await join('Anna Baker');
    for (const day of days) {
      await live(member, day);
      await checkBooks(member);
    }
    await server.goTo('2027-03-21 12:00');
    for (const day of days.toSorted((a, b) => a.turn - b.turn)) {
      await mend(member, admin, day);
      await checkBooks(member);
    }
    expect(await checkBooks(member)).toMatchObject(expectedOf(days));
  });
  await fc.assert(property, { seed: 4, numRuns: 4, endOnFailure: true });
});
