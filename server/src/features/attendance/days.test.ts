import { describe, expect, test } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { clock, createOffice, metresAway } from '../../../../test/api/company';
import { at } from '../../../../test/api/server';
import {
  dayOf,
  daysOf,
  penaltiesOn,
  planOneTask,
  recordsOf,
  takeLeave,
  weekdaysIn,
  work,
} from '../../../../test/api/settled';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
type Office = Awaited<ReturnType<typeof createOffice>>;

async function assign({ admin, employee }: Office, start: string, end: string, date: string) {
  const shift = await admin.post('/shifts', { name: start, start, end, weekdays: [1, 2, 3, 4, 5, 6, 7] });
  await admin.post('/shift-assignments', { memberId: employee.id, shiftId: shift.id, from: date, to: date });
}

describe('shifts and clocks', () => {
  test('a night belongs to the date it starts on, and is not judged before it has begun', async () => {
    server.setClock('2027-03-08 07:00');
    const office = await createOffice(server);
    const { employee } = office;
    await assign(office, '22:00', '06:00', '2027-03-09');
    await assign(office, '14:00', '20:00', '2027-03-10');

    await server.goTo('2027-03-09 19:00');
    expect(await dayOf(employee, '2027-03-09')).toMatchObject({ status: null });
    expect(await penaltiesOn(employee, '2027-03-09')).toEqual([]);

    await work(
      server,
      employee,
      '2027-03-09 22:00',
      '2027-03-10 06:10',
      '2027-03-10 14:00',
      '2027-03-10 20:00',
    );
    expect(await dayOf(employee, '2027-03-09')).toMatchObject({ status: 'present', workedMin: 490 });
    expect(await dayOf(employee, '2027-03-10')).toMatchObject({ status: 'present', workedMin: 360 });
    expect(await penaltiesOn(employee, '2027-03-09')).toEqual(['missing_plan', 'missing_report']);
  });

  test('a shift just after midnight begins with its clock-in on the evening before', async () => {
    const office = await createOffice(server);
    await assign(office, '00:30', '08:00', '2027-02-07');
    await work(server, office.employee, '2027-02-06 23:50');
    expect(await dayOf(office.employee, '2027-02-06')).toMatchObject({ status: 'weekend' });
    expect(await dayOf(office.employee, '2027-02-07')).toMatchObject({ status: 'present', lateMin: 0 });
  });

  test('lateness follows daylight saving', async () => {
    const { employee } = await createOffice(server);
    await work(server, employee, '2027-03-26T08:00Z');
    await work(server, employee, '2027-03-31T08:00Z');
    expect(await dayOf(employee, '2027-03-26')).toMatchObject({ lateMin: 0 });
    expect(await dayOf(employee, '2027-03-31')).toMatchObject({ lateMin: 60 });
  });

  test.each([
    ['2027-03-27', '2027-03-28', 420],
    ['2027-10-30', '2027-10-31', 540],
  ])('a night across the clock change of %s counts the time that passed', async (date, next, workedMin) => {
    const office = await createOffice(server);
    await assign(office, '22:00', '06:00', date);
    await work(server, office.employee, `${date} 22:00`, `${next} 06:00`);
    expect(await dayOf(office.employee, date)).toMatchObject({ workedMin, needsReview: false });
  });

  test("a phone in another zone is judged in the company's", async () => {
    const { employee } = await createOffice(server, 'Asia/Kolkata');
    const phone = '2027-04-06T07:45:00+04:00';
    server.setClock(phone);
    await clock(employee, 'in', {}, { 'x-acted-at': phone, 'x-sent-at': phone });
    await server.goTo('2027-04-06 19:00', 'Asia/Kolkata');
    expect(await dayOf(employee, '2027-04-06')).toMatchObject({ status: 'late', lateMin: 15 });
    expect((await recordsOf(employee)).filter(({ kind }) => kind === 'late_checkin')).toMatchObject([
      { points: -1, evidence: 'Shift 09:00. In 09:15. 15 min late, grace 10.' },
    ]);
  });

  test('a phone whose clock is set back gains nothing', async () => {
    const { employee } = await createOffice(server);
    server.setClock('2027-02-02 09:14');
    const phone = at('2027-02-02 09:00');
    await clock(employee, 'in', {}, { 'x-acted-at': phone, 'x-sent-at': phone });
    expect(await dayOf(employee, '2027-02-02')).toMatchObject({ lateMin: 14 });
  });

  test('moving a shift leaves the days before it alone, also when they are settled again', async () => {
    const { admin, employee, shift } = await createOffice(server);
    for (const date of weekdaysIn('2027-02-01', '2027-02-28')) await work(server, employee, `${date} 09:00`);
    server.setClock('2027-02-28 12:00');
    await admin.patch(`/shifts/${shift.id}`, { start: '08:00' });
    await work(server, employee, '2027-03-01 09:00');
    await admin.post('/shift-assignments', { memberId: employee.id, shiftId: shift.id, from: '2027-02-01' });

    const february = await daysOf(employee, '2027-02');
    expect(february.filter(({ status, lateMin }) => status === 'present' && lateMin === 0)).toHaveLength(20);
    expect(await dayOf(employee, '2027-03-01')).toMatchObject({ status: 'late', lateMin: 60 });
  });
});

describe('check-ins', () => {
  test('three clock-ins at once count as one', async () => {
    const { employee } = await createOffice(server);
    server.setClock('2027-02-08 08:58');
    await Promise.all([1, 2, 3].map(() => clock(employee, 'in')));
    server.setClock('2027-02-08 17:00');
    await clock(employee, 'out');
    await server.goTo('2027-02-09 08:55');
    expect(await dayOf(employee, '2027-02-08')).toMatchObject({
      workedMin: 482,
      paidMin: 482,
      needsReview: false,
    });
  });

  test('a forgotten clock-out runs to the end of the shift, until a real one replaces it', async () => {
    const { employee, manager } = await createOffice(server);
    await work(server, employee, '2027-02-08 09:00');
    await server.goTo('2027-02-09 08:55');
    expect(await dayOf(employee, '2027-02-08')).toMatchObject({
      lastOut: null,
      workedMin: 480,
      needsReview: true,
    });

    const { id } = await clock(employee, 'out', {}, waited(15 * 60));
    await manager.post(`/check-ins/${id}/decision`, { status: 'approved' });
    expect(await dayOf(employee, '2027-02-08')).toMatchObject({
      lastOut: at('2027-02-08 17:55'),
      needsReview: false,
    });
  });

  test.each([
    ['approved', 'late', ['late_checkin']],
    ['rejected', 'absent', []],
  ])(
    'a day waits for its only clock-in, and once that is %s it is %s',
    async (decision, status, penalties) => {
      const { admin, employee, manager } = await createOffice(server);
      await admin.patch(`/members/${employee.id}`, { plansDaily: false });
      server.setClock('2027-02-02 09:30');
      const { id } = await clock(employee, 'in', metresAway(500));
      server.setClock('2027-02-02 17:00');
      await clock(employee, 'out');
      await server.goTo('2027-02-04 12:00');
      expect(await dayOf(employee, '2027-02-02')).toMatchObject({ status: null, needsReview: true });
      expect(await recordsOf(employee)).toEqual([]);

      await manager.post(`/check-ins/${id}/decision`, { status: decision, reason: 'Looked into it' });
      expect(await dayOf(employee, '2027-02-02')).toMatchObject({ status });
      expect(await penaltiesOn(employee, '2027-02-02')).toEqual(penalties);
    },
  );

  test('with the morning off, the afternoon is a day present', async () => {
    server.setClock('2027-04-12 07:00');
    const { employee, manager } = await createOffice(server);
    await takeLeave(employee, manager, '2027-04-14', { type: 'annual', halfEnd: true });
    await work(server, employee, '2027-04-14 13:00', '2027-04-14 17:00');
    expect(await dayOf(employee, '2027-04-14')).toMatchObject({
      status: 'present',
      leaveDays: 0.5,
      workedMin: 240,
      lateMin: 0,
    });
  });
});

describe('which days exist', () => {
  test('a joiner has no day and no record from before they joined', async () => {
    const { join } = await createOffice(server);
    server.setClock('2027-06-16 08:30');
    const joiner = await join('Jo Joiner');
    for (const date of weekdaysIn('2027-06-16', '2027-06-30')) {
      await work(server, joiner, `${date} 09:00`);
      await (
        await planOneTask(joiner, date)
      )();
    }
    await server.goTo('2027-07-01 07:00');
    const days = await daysOf(joiner, '2027-06');
    expect(days.filter(({ status }) => status !== 'weekend').map(({ status }) => status)).toEqual(
      Array(11).fill('present'),
    );
    expect(days[0].date).toBe('2027-06-16');
    expect(await recordsOf(joiner)).toEqual([]);
  });

  test('none for the time away, and none in the future', async () => {
    const { admin, employee } = await createOffice(server);
    server.setClock('2027-02-02 08:00');
    await admin.patch(`/members/${employee.id}`, { active: false });
    await server.goTo('2027-02-10 12:00');
    await admin.patch(`/members/${employee.id}`, { active: true });
    await server.goTo('2027-02-11 20:00');
    expect((await admin.get(`/attendance-days?month=2027-02&memberId=${employee.id}`)).items).toMatchObject([
      { date: '2027-02-01', status: null },
      { date: '2027-02-02', status: null },
      { date: '2027-02-10', status: null },
      { date: '2027-02-11', status: 'absent' },
    ]);
  });

  test('a later start date removes the days and penalties before it', async () => {
    const { admin, employee } = await createOffice(server);
    await server.goTo('2027-02-04 08:00');
    await admin.patch(`/members/${employee.id}`, { startDate: '2027-02-04' });
    expect(await daysOf(employee, '2027-02')).toMatchObject([{ date: '2027-02-04' }]);
    expect(await recordsOf(employee)).toEqual([]);
    expect((await employee.get('/me')).member.points).toBe(0);
  });
});

test('days are seen by the member and their reviewers only', async () => {
  const { admin, manager, employee, colleague } = await createOffice(server);
  const stranger = (await createOffice(server)).admin;
  for (const path of ['/attendance-days?month=2027-02&', '/attendance-days/2027-02-01?']) {
    const answers = [employee, manager, admin, colleague, stranger].map((caller) =>
      caller.send('GET', `${path}memberId=${employee.id}`),
    );
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([200, 200, 200, 403, 404]);
  }
});
