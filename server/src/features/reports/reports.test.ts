import { describe, expect, test } from 'vitest';
import { createCompany, createOffice, type TestMember } from '../../../../test/api/company';
import { grantLeave, leaveFrom } from '../../../../test/api/leave';
import { work } from '../../../../test/api/settled';
import { readCsv, readWorkbook } from '../../../../test/api/sheets';
import { useServer } from '../../../../test/api/use-server';
import { toCsv } from './sheets';

const server = useServer();

const namesIn = async (member: TestMember, path: string) =>
  (await member.get(path)).items.map((row: { name: string }) => row.name);

test('the attendance report counts days by status, and rounds the hours once', async () => {
  const { manager, employee } = await createOffice(server);
  await grantLeave(employee, manager, leaveFrom('2027-02-04', '2027-02-05', { halfEnd: true }));
  await work(server, employee, '2027-02-01 09:00', '2027-02-01 17:01');
  await work(server, employee, '2027-02-02 09:20', '2027-02-02 17:21');
  await work(server, employee, '2027-02-05 13:00', '2027-02-05 17:01');
  await server.goTo('2027-02-06 08:00');

  const query = `?month=2027-02&memberId=${employee.id}`;
  const figures = { daysPresent: 2, daysLate: 1, daysAbsent: 1, leaveDays: 1.5, workedHours: 20.05 };
  expect((await manager.get(`/reports/attendance${query}`)).items).toEqual([
    { memberId: employee.id, name: 'Anna Baker', ...figures },
  ]);
  expect(readCsv(await manager.get(`/reports/attendance.csv${query}`))).toMatchObject([
    {
      name: 'Anna Baker',
      daysPresent: '2',
      daysLate: '1',
      daysAbsent: '1',
      leaveDays: '1.5',
      workedHours: '20.05',
    },
  ]);
  expect((await manager.get(`/reports/attendance-by-day${query}`)).items.slice(0, 2)).toEqual([
    { date: '2027-02-01', workedMin: 481, lateMin: 0, daysLate: 0 },
    { date: '2027-02-02', workedMin: 481, lateMin: 20, daysLate: 1 },
  ]);
});

test('the report follows days that stop existing', async () => {
  const { admin, employee } = await createOffice(server);
  await server.goTo('2027-03-02 08:00');
  const absences = async (month: string) => (await employee.get(`/reports/attendance?month=${month}`)).items;
  // Nobody is absent on the 1st, the day on which the workplace was added.
  expect(await absences('2027-02')).toMatchObject([{ daysAbsent: 19 }]);

  await admin.patch(`/members/${employee.id}`, { startDate: '2027-02-22' });
  expect(await absences('2027-02')).toMatchObject([{ daysAbsent: 5 }]);
  await admin.patch(`/members/${employee.id}`, { startDate: '2027-03-01' });
  expect(await absences('2027-02')).toEqual([]);
});

test("the task report goes by the company's dates, and by the records that stand", async () => {
  const { manager, employee } = await createOffice(server);
  for (const [dueDate, doneAt] of [
    ['2027-02-01', '2027-02-01 23:59'],
    ['2027-02-01', '2027-02-02 00:00'],
    ['2027-03-10', '2027-02-15 12:00'],
    ['2027-02-28', '2027-02-28 23:59'],
    ['2027-02-28', '2027-03-01 00:00'],
  ] as const) {
    const task = await employee.post('/tasks', { title: 'Count the till', dueDate });
    await server.goTo(doneAt);
    await employee.post(`/tasks/${task.id}/moves`, { to: 'done' });
  }
  const { items: records } = await employee.get('/discipline-records');
  const missed = records.find((record: { kind: string }) => record.kind === 'missing_report');
  await manager.post(`/discipline-records/${missed.id}/void`, { reason: 'Told me in person' });

  expect((await manager.get('/reports/tasks?month=2027-02')).items).toEqual([
    { memberId: employee.id, name: 'Anna Baker', tasksCompleted: 4, onTimeRate: 0.75, reportsMissed: 19 },
    { memberId: manager.id, name: 'Max Manager', tasksCompleted: 0, onTimeRate: null, reportsMissed: 20 },
  ]);
  expect(readCsv(await manager.get('/reports/tasks.csv?month=2027-02'))).toMatchObject([
    { onTimeRate: '0.75' },
    { onTimeRate: '' },
  ]);
  expect((await manager.get('/reports/tasks-by-day?month=2027-03')).items).toEqual([
    { date: '2027-03-01', completed: 1, onTime: 0 },
  ]);
});

describe.each(['attendance', 'tasks'])('who is in the %s report', (report) => {
  const path = `/reports/${report}?month=2027-02`;

  test('everyone whom the caller may see', async () => {
    const { admin, manager, employee, colleague } = await createOffice(server);
    const stranger = (await createCompany(server)).admin;
    expect(await namesIn(employee, path)).toEqual(['Anna Baker']);
    expect(await namesIn(manager, path)).toEqual(['Anna Baker', 'Max Manager']);
    expect(await namesIn(admin, path)).toHaveLength(4);
    expect((await manager.send('GET', `${path}&memberId=${colleague.id}`)).status).toBe(403);
    expect((await stranger.send('GET', `${path}&memberId=${colleague.id}`)).status).toBe(404);
  });

  test('leavers stay in the months that they worked, and joiners start with theirs', async () => {
    const { admin, join } = await createCompany(server);
    const leaver = await join('Leo Leaver');
    await server.goTo('2027-02-10 12:00');
    await admin.patch(`/members/${leaver.id}`, { active: false });
    await server.goTo('2027-03-02 12:00');
    await join('Jo Joiner');
    expect(await namesIn(admin, path)).toEqual(['Leo Leaver', 'Olga Owner']);
    expect(await namesIn(admin, `/reports/${report}?month=2027-03`)).toEqual(['Jo Joiner', 'Olga Owner']);
  });
});

describe('exports', () => {
  const LETTERS = ['Işık Ş', 'Đỗ Hà', 'A, "B"; C'];

  test.each(['attendance', 'tasks', 'payroll'])(
    'the %s CSV keeps letters, and opens formulas as text',
    async (report) => {
      const { admin, join } = await createCompany(server);
      for (const name of [...LETTERS, '=1+1', 'x;=2']) await join(name);
      const { body, headers } = await admin.send('GET', `/reports/${report}.csv?month=2027-02`);

      expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
      expect(headers.get('content-disposition')).toContain(`${report}-2027-02`);
      expect(readCsv(body).map((row) => row.name ?? row.Name)).toEqual(
        expect.arrayContaining([...LETTERS, "'=1+1"]),
      );
      expect(body.toString()).toContain('"x;=2"');
    },
  );

  test('the workbook holds every name as it is, as text', async () => {
    const { admin, join } = await createCompany(server);
    const names = [...LETTERS, '=1+1', '<b>&amp;', '007'];
    for (const name of names) await join(name);
    const { Summary } = await readWorkbook(await admin.get('/reports/payroll.xlsx?month=2027-02'));
    expect(Summary?.map((row) => row.Name)).toEqual(expect.arrayContaining(names));
  });

  test('a negative number stays a number', () => {
    expect(toCsv({ headers: ['name', 'points'], rows: [['-2', -2]] })).toBe(
      "\uFEFFname,points\r\n'-2,-2\r\n",
    );
  });
});
