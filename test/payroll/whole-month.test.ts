import { expect, test } from 'vitest';
import { clock, createCompany, type TestMember } from '../api/company';
import { grantLeave, leaveFrom } from '../api/leave';
import { at } from '../api/server';
import { readCsv, readWorkbook } from '../api/sheets';
import { useServer } from '../api/use-server';
import { HOLIDAY, NOTHING, SHIFTS, SITES, WEEKLY_HOURS, WORKERS, type Worker } from './bakery';

const server = useServer();

/** Day 0 is the last of February, and day 32 the first of April. */
const march = (day: number) => new Date(Date.UTC(2027, 2, day)).toISOString().slice(0, 10);

function clockTimes({ shift, unusual }: Worker, day: number) {
  const { start, end, weekdays, worksOnHolidays } = SHIFTS[shift];
  const works = weekdays.includes(((day - 1) % 7) + 1) && (day !== HOLIDAY || worksOnHolidays);
  return unusual?.[day] ?? (works ? [start, end] : []);
}

/** Gathers what happens at each moment, then plays it in order. What shares a moment happens at once. */
function timeline() {
  const events = new Map<string, (() => Promise<unknown>)[]>();
  return {
    on(day: number, time: string, event: () => Promise<unknown>) {
      const moment = `${march(day)} ${time}`;
      events.set(moment, [...(events.get(moment) ?? []), event]);
    },
    async play() {
      for (const moment of [...events.keys()].sort()) {
        await server.goTo(moment);
        await Promise.all((events.get(moment) ?? []).map((event) => event()));
      }
    },
  };
}

async function liveThroughMarch() {
  server.setClock(`${march(0)} 10:00`);
  const { admin, join } = await createCompany(server);
  await admin.patch('/company', { overtimeWeeklyMin: WEEKLY_HOURS * 60 });
  await admin.patch(`/members/${admin.id}`, { clocksIn: false, plansDaily: false });
  await admin.post('/holidays', { date: march(HOLIDAY), name: 'Good Friday' });
  for (const site of SITES) await admin.post('/workplaces', site);
  const shiftIds: Record<string, string> = {};
  for (const [name, terms] of Object.entries(SHIFTS)) {
    shiftIds[name] = (await admin.post('/shifts', { name, ...terms, forEveryone: false })).id;
  }

  const members = new Map<string, TestMember>();
  const named = (name: string) => members.get(name) ?? expect.unreachable(`${name} has not joined`);
  const { on, play } = timeline();
  for (const [index, worker] of WORKERS.entries()) {
    const { name, shift, firstDay = 1, lastDay = 31 } = worker;
    on(firstDay - 1, '12:00', async () => {
      members.set(name, await join(name, { plansDaily: false }));
      await admin.post('/shift-assignments', {
        memberId: named(name).id,
        shiftId: shiftIds[shift],
        from: march(firstDay),
      });
    });
    const site = SITES[index % SITES.length];
    for (let day = firstDay; day <= lastDay; day++) {
      const [start, end] = clockTimes(worker, day);
      if (start) on(day, start, () => clock(named(name), 'in', site));
      if (start && end) on(end < start ? day + 1 : day, end, () => clock(named(name), 'out', site));
    }
  }

  on(5, '12:00', async () => {
    await admin.put(`/day-overrides/${named('Sam Swap').id}/${march(10)}`, { shiftId: shiftIds.late });
    await admin.put(`/day-overrides/${named('Sue Swap').id}/${march(10)}`, { shiftId: shiftIds.early });
    await grantLeave(named('Lena Leave'), admin, leaveFrom(march(8), march(11), { halfEnd: true }));
  });
  on(13, '23:00', () => admin.patch(`/members/${named('Leo Leaver').id}`, { active: false }));
  on(17, '12:00', async () => {
    const periods = [{ in: at(`${march(16)} 06:00`), out: at(`${march(16)} 15:30`) }];
    await admin.post('/corrections', {
      memberId: named('Flo Flat').id,
      date: march(16),
      periods,
      reason: 'Flat phone',
    });
    await grantLeave(named('Lena Leave'), admin, leaveFrom(march(16), march(17), { type: 'sick' }));
    await grantLeave(named('Lena Leave'), admin, leaveFrom(march(18), march(18), { type: 'unpaid' }));
  });
  await play();
  return admin;
}

test('a whole month for 45 people exports the figures worked out apart from the product', async () => {
  const admin = await liveThroughMarch();
  expect((await admin.send('PUT', '/month-locks/2027-03')).body.code).toBe('month_not_closed');
  await server.goTo('2027-04-01 09:00');
  expect((await admin.get('/month-locks/2027-03')).unresolved).toMatchObject([
    { name: 'Finn Forgets', date: march(5) },
  ]);
  await admin.put('/month-locks/2027-03');

  const { Summary = [], Daily = [] } = await readWorkbook(
    await admin.get('/reports/payroll.xlsx?month=2027-03'),
  );
  const csv = readCsv(await admin.get('/reports/payroll.csv?month=2027-03'));
  expect([Summary.length, csv.length]).toEqual([45, 45]);
  for (const { name, figures } of [...WORKERS, { name: admin.name, figures: NOTHING }]) {
    const asText = Object.fromEntries(
      Object.entries(figures).map(([header, value]) => [header, String(value)]),
    );
    expect
      .soft(
        Summary.find((row) => row.Name === name),
        name,
      )
      .toMatchObject(figures);
    expect
      .soft(
        csv.find((row) => row.Name === name),
        name,
      )
      .toMatchObject(asText);
  }

  const daysOf = (name: string) => Daily.filter((row) => row.Name === name);
  // The joiner has days from the 14th, when she signed up, and the leaver has them up to the 13th.
  expect(Daily).toHaveLength(43 * 31 + 18 + 13);
  expect(daysOf('Crew night 1')[26]).toMatchObject({
    Date: new Date(march(27)),
    Status: 'Present',
    In: '22:00',
    Out: '06:00',
    'Worked hours': 7,
    'Paid hours': 6.25,
  });
  expect(
    daysOf('Crew late 1')
      .slice(0, 7)
      .map((row) => row['Overtime hours']),
  ).toEqual([0, 0, 0, 0, 0, 5, 0]);
  expect(daysOf('Flo Flat')[15]).toMatchObject({ 'Paid hours': 9, Note: 'Corrected' });
}, 300_000);
