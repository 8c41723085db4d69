import { describe, expect, test } from 'vitest';
import { createCompany, createOffice } from '../../../../test/api/company';
import { at } from '../../../../test/api/server';
import { dayOf, recordsOf, work } from '../../../../test/api/settled';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();
const date = '2027-02-02';
const period = (from: string, to: string) => ({ in: at(`2027-02-${from}`), out: at(`2027-02-${to}`) });
const proposal = { date, periods: [period('02 09:00', '02 16:00')], reason: 'My phone was flat' };

/** The morning after the employee clocked in late and never clocked out. */
async function afterABadDay() {
  const office = await createOffice(server);
  await work(server, office.employee, `${date} 09:40`);
  await server.goTo('2027-02-03 08:00');
  return office;
}

describe('a correction', () => {
  test('waits in Approvals, then repairs the day and leaves the check-ins as they were', async () => {
    const { admin, manager, employee } = await afterABadDay();
    const { id } = await employee.post('/corrections', proposal);
    expect(await dayOf(employee, date)).toMatchObject({ status: 'late', workedMin: 440 });
    expect(await manager.get('/approvals')).toMatchObject({
      corrections: [{ id, recorded: [period('02 09:40', '02 17:00')] }],
      days: [],
    });

    await manager.post(`/corrections/${id}/decision`, { status: 'approved' });
    expect(await employee.get(`/attendance-days/${date}`)).toMatchObject({
      status: 'present',
      workedMin: 420,
      needsReview: false,
      checkIns: [{ type: 'in', at: at(`${date} 09:40`) }],
      corrections: [{ id, status: 'approved', reviewerId: manager.id }],
    });
    expect((await recordsOf(employee)).find(({ kind }) => kind === 'late_checkin')).toMatchObject({
      voidReason: 'The corrected clock-in at 09:00 is in time for a start at 09:00.',
    });
    expect((await employee.get('/notifications')).items).toContainEqual(
      expect.objectContaining({ kind: 'correction-decided', refId: id }),
    );
    expect((await admin.get('/audit-log')).items[0].changes).toEqual([
      { label: 'Times', from: '09:40–17:00', to: '09:00–16:00' },
    ]);
  });

  test('is decided once, by a reviewer, and is rejected only with a reason', async () => {
    const { admin, manager, employee } = await afterABadDay();
    const own = await manager.post('/corrections', proposal);
    expect(
      (await manager.send('POST', `/corrections/${own.id}/decision`, { status: 'approved' })).status,
    ).toBe(403);

    const path = `/corrections/${(await employee.post('/corrections', proposal)).id}/decision`;
    expect((await manager.send('POST', path, { status: 'rejected' })).status).toBe(400);
    await manager.post(path, { status: 'rejected', reason: 'You came at 09:40' });
    expect((await admin.send('POST', path, { status: 'approved' })).body.code).toBe('already_decided');
    expect(await dayOf(employee, date)).toMatchObject({ status: 'late', corrected: false });
  });

  test('that a reviewer enters holds at once, until another is approved', async () => {
    const { manager, employee, colleague } = await afterABadDay();
    const { id } = await employee.post('/corrections', proposal);
    const entered = {
      ...proposal,
      memberId: employee.id,
      periods: [period('02 13:00', '02 17:00'), period('02 09:00', '02 10:00')],
    };
    expect((await colleague.send('POST', '/corrections', entered)).status).toBe(403);
    expect(await manager.post('/corrections', entered)).toMatchObject({
      status: 'approved',
      selfApproved: false,
    });
    expect(await dayOf(employee, date)).toMatchObject({ workedMin: 480, paidMin: 300 });

    await manager.post(`/corrections/${id}/decision`, { status: 'approved' });
    expect(await dayOf(employee, date)).toMatchObject({ paidMin: 420 });
  });

  test('that was entered for the wrong person can be cancelled, once', async () => {
    const { admin, colleague } = await afterABadDay();
    const { id } = await admin.post('/corrections', { ...proposal, memberId: colleague.id });
    const cancel = () => admin.send('POST', `/corrections/${id}/cancel`, { reason: 'Meant for Anna' });

    expect((await cancel()).body).toMatchObject({ status: 'cancelled', decisionReason: 'Meant for Anna' });
    expect(await dayOf(colleague, date)).toMatchObject({ status: 'absent', paidMin: 0, corrected: false });
    expect((await cancel()).status).toBe(409);
  });

  test('of an admin with no other reviewer is marked self-approved', async () => {
    const { admin } = await createCompany(server);
    server.setClock('2027-02-03 08:00');
    expect(await admin.post('/corrections', proposal)).toMatchObject({
      status: 'approved',
      selfApproved: true,
    });
  });

  test('is refused where the times cannot have been worked on that day', async () => {
    const { employee } = await afterABadDay();
    const refusals = [
      [400, date, []],
      [400, date, [period('02 12:00', '02 09:00')]],
      [400, date, [period('02 09:00', '02 13:00'), period('02 12:00', '02 17:00')]],
      [400, date, [period('02 06:00', '03 07:00')]],
      [400, date, [period('01 09:00', '01 17:00')]],
      [400, '2027-02-03', [period('03 07:00', '03 17:00')]],
      [409, '2027-02-01', [period('01 20:00', '02 10:00')]],
      [409, '2027-01-29', [{ in: at('2027-01-29 09:00'), out: at('2027-01-29 17:00') }]],
    ] as const;
    for (const [status, date, periods] of refusals) {
      expect(await employee.send('POST', '/corrections', { ...proposal, date, periods })).toMatchObject({
        status,
      });
    }
  });
});

test('a reviewer can confirm a day that needs review as it stands', async () => {
  const { manager, employee } = await afterABadDay();
  expect((await manager.get('/approvals')).days).toMatchObject([{ memberId: employee.id, date }]);

  const confirm = () =>
    manager.send('POST', `/attendance-days/${date}/confirmation`, { memberId: employee.id });
  expect((await confirm()).body).toMatchObject({ lastOut: null, workedMin: 440, needsReview: false });
  expect((await manager.get('/approvals')).days).toEqual([]);
  expect((await confirm()).status).toBe(409);
});
