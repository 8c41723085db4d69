import { expect, test } from 'vitest';
import { createCompany, createOffice } from '../../../../test/api/company';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

const on = (...days: string[]) => ({
  holidays: days.map((day) => ({ date: `2027-${day}`, name: `Feast of ${day}` })),
});
const daysOf = ({ items }) => items.map(({ date }) => date.slice(5));

test('importing twice adds each date once', async () => {
  const { admin } = await createCompany(server);
  await admin.post('/holidays/import', on('01-01', '11-01'));
  expect(daysOf(await admin.post('/holidays/import', on('01-01', '12-24', '12-24')))).toEqual(['12-24']);
  expect(daysOf(await admin.get('/holidays'))).toEqual(['01-01', '11-01', '12-24']);
  expect(daysOf(await admin.get('/holidays?year=2028'))).toEqual([]);
  expect((await admin.send('POST', '/holidays', { date: '2027-11-01', name: 'Again' })).body).toMatchObject({
    status: 409,
    detail: 'Mon 1 Nov is already a holiday: Feast of 11-01.',
  });
});

test('adding, moving and removing a past holiday repairs its days, and people are told', async () => {
  const { admin, employee } = await createOffice(server);
  const statuses = async () =>
    (await employee.get('/attendance-days?month=2027-02')).items.slice(1, 3).map((day) => day.status);
  await server.goTo('2027-02-04 08:00');

  const { id } = await admin.post('/holidays', { date: '2027-02-02', name: 'Candlemas' });
  expect(await statuses()).toEqual(['holiday', 'absent']);
  await admin.patch(`/holidays/${id}`, { date: '2027-02-03' });
  expect(await statuses()).toEqual(['absent', 'holiday']);
  await admin.patch(`/holidays/${id}`, { name: 'Snow day' });
  await admin.delete(`/holidays/${id}`);
  expect(await statuses()).toEqual(['absent', 'absent']);
  expect((await noticesOf(employee, 'schedule-changed')).slice(0, 3)).toMatchObject([
    { title: 'Olga Owner removed a holiday', body: 'Snow day on Wed 3 Feb 2027' },
    { title: 'Olga Owner moved a holiday' },
    { title: 'Olga Owner added a holiday' },
  ]);
});

test("a locked month's holidays can only be renamed", async () => {
  const { admin } = await createCompany(server);
  const path = `/holidays/${(await admin.post('/holidays', { date: '2027-02-02', name: 'Candlemas' })).id}`;
  await server.goTo('2027-03-01 12:00');
  await admin.put('/month-locks/2027-02');

  const locked = { status: 409, body: { code: 'month_locked' } };
  expect(await admin.send('POST', '/holidays/import', on('05-01', '02-10'))).toMatchObject(locked);
  expect(await admin.send('PATCH', path, { date: '2027-03-02' })).toMatchObject(locked);
  expect(await admin.send('DELETE', path)).toMatchObject(locked);
  await admin.patch(path, { name: 'Snow day' });
  expect((await admin.get('/holidays')).items).toMatchObject([{ date: '2027-02-02', name: 'Snow day' }]);
});

test('places narrow from country to state to region', async () => {
  const { admin } = await createCompany(server);
  const places = async (query = '') => (await admin.get(`/holidays/places${query}`)).items;
  expect(await places()).toContainEqual({ place: 'DE', name: 'Germany' });
  expect(await places('?within=DE')).toContainEqual({ place: 'DE.BE', name: 'Berlin' });
  expect(await places('?within=DE.BY')).toContainEqual({ place: 'DE.BY.A', name: 'Stadt Augsburg' });
  expect(await places('?within=DE.BE')).toEqual([]);
  expect((await admin.send('GET', '/holidays/suggestions?year=2027&place=DE.XX')).status).toBe(400);
});

test('suggestions follow the region, spread over each day of a feast, and mark half days', async () => {
  const { admin } = await createCompany(server);
  async function suggested(place: string, month: string) {
    const { items } = await admin.get(`/holidays/suggestions?year=2027&place=${place}`);
    return items
      .filter(({ date }) => date.startsWith(`2027-${month}`))
      .map(({ date, usual }) => [date.slice(8), usual]);
  }
  expect(await suggested('DE', '11')).toEqual([]);
  expect(await suggested('DE.NW', '11')).toEqual([['01', true]]);
  // This feast runs from the evening of the 8th to noon on the 12th.
  expect(Object.fromEntries(await suggested('TR', '03'))).toEqual({
    '09': true,
    10: true,
    11: true,
    12: false,
  });
  expect((await admin.get('/holidays')).items).toEqual([]);
});
