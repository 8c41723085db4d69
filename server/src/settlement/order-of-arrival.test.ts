import { addDays } from '@tam/core/time/dates';
import { addMinutes } from '@tam/core/time/instants';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { clock, createCompany, MILL_STREET } from '../../../test/api/company';
import { at } from '../../../test/api/server';
import { daysOf, recordsOf, takeLeave } from '../../../test/api/settled';
import { useServer } from '../../../test/api/use-server';
import { EVERY_DAY } from '../../../test/schedules';
import { transact } from '../platform/transaction';
import { settle } from './settle';

const server = useServer();

// A Thursday to the Tuesday after it: a weekend, the start of a week, and the night when the clocks go forward.
const START = at('2027-03-23 07:00');
const END = at('2027-03-31 23:00');
const dateOf = (day: number) => addDays('2027-03-25', day);
const day = fc.integer({ min: 0, max: 5 });

const facts = fc.record({
  checkIns: fc.uniqueArray(
    fc.record({
      quarterHour: fc.noBias(fc.integer({ min: 0, max: 6 * 96 })),
      type: fc.constantFrom('in', 'out'),
      decision: fc.constantFrom('approved', 'approved', 'approved', 'rejected', null),
    }),
    { minLength: 16, maxLength: 20, selector: ({ quarterHour }) => quarterHour },
  ),
  overrides: fc.uniqueArray(fc.record({ day, night: fc.boolean() }), {
    minLength: 2,
    maxLength: 3,
    selector: (each) => each.day,
  }),
  holiday: day,
  leave: fc.record({ day, halfEnd: fc.boolean() }),
  order: fc.shuffledSubarray([...Array(30).keys()], { minLength: 30 }),
});
type Facts = typeof facts extends fc.Arbitrary<infer Value> ? Value : never;

/** A new company, and each fact as the moment it happened and a way to deliver it. */
async function stage({ checkIns, overrides, holiday, leave }: Facts) {
  server.setClock(START);
  const { admin } = await createCompany(server);
  await admin.patch('/company', { overtimeWeeklyMin: 600 });
  await admin.post('/workplaces', MILL_STREET);
  await admin.post('/shifts', {
    name: 'Day',
    start: '09:00',
    end: '17:00',
    weekdays: EVERY_DAY,
    breakMin: 30,
  });
  const night = await admin.post('/shifts', {
    name: 'Night',
    start: '22:00',
    end: '06:00',
    weekdays: EVERY_DAY,
  });

  const events = checkIns.map(({ quarterHour, type, decision }) => {
    const moment = addMinutes(at(`${dateOf(0)} 00:00`), quarterHour * 15);
    async function deliver() {
      const times = { 'x-acted-at': moment, 'x-sent-at': server.clock.now() };
      const { id, status } = await clock(admin, type, { mockLocation: decision !== 'approved' }, times);
      if (decision && status !== 'accepted')
        await admin.post(`/check-ins/${id}/decision`, { status: decision, reason: 'Checked' });
    }
    return { moment, deliver };
  });
  const planned = overrides.map(
    (each) => () =>
      admin.put(`/day-overrides/${admin.id}/${dateOf(each.day)}`, { shiftId: each.night ? night.id : null }),
  );
  planned.push(() => admin.post('/holidays', { date: dateOf(holiday), name: 'Easter' }));
  // Leave on a day off is refused, so whether it became a fact would depend on the order.
  if (leave.day !== holiday && !overrides.some((each) => each.day === leave.day && !each.night)) {
    planned.push(() => takeLeave(admin, admin, dateOf(leave.day), { halfEnd: leave.halfEnd }));
  }

  async function outcome() {
    await server.goTo(END);
    return {
      days: (await daysOf(admin, '2027-03')).map((each) => ({ ...each, memberId: null })),
      records: (await recordsOf(admin))
        .flatMap(({ voidedAt, date, evidence }) => (voidedAt ? [] : `${date} ${evidence}`))
        .sort(),
      points: (await admin.get('/me')).member.points,
    };
  }
  return {
    companyId: admin.company.id,
    outcome,
    events: [...events, ...planned.map((deliver) => ({ moment: START, deliver }))],
  };
}

/** The transaction that last wrote each derived row, so that even a rewrite with equal values shows. */
async function lastWrites() {
  const tables = ['attendance_days', 'discipline_records', 'rewards', 'members', 'notifications'];
  const writes = tables.map(
    (table) => sql`select ctid::text, xmin::text from ${sql.table(table)} order by 1`,
  );
  return Promise.all(writes.map(async (query) => (await query.execute(server.db)).rows));
}

test('the same facts give the same days in any order of arrival, and settling again writes nothing', async () => {
  const property = fc.asyncProperty(facts, async (given) => {
    const prompt = await stage(given);
    for (const { moment, deliver } of prompt.events.toSorted((a, b) => a.moment.localeCompare(b.moment))) {
      await server.goTo(moment);
      await deliver();
    }
    const expected = await prompt.outcome();

    const belated = await stage(given);
    await server.goTo(END);
    for (const index of given.order) await belated.events[index]?.deliver();
    expect(await belated.outcome()).toEqual(expected);

    const before = await lastWrites();
    for (const { companyId } of [prompt, belated]) {
      await transact(server.runtime, { companyId, companyWide: true }, (tx) =>
        settle(tx, 'everyone', { from: '2027-01-01' }),
      );
    }
    expect(await lastWrites()).toEqual(before);
  });
  await fc.assert(property, { seed: 3, numRuns: 8, endOnFailure: true });
});
