import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { clock, createOffice, createTeam, metresAway, type TestMember } from '../../../../test/api/company';
import { at } from '../../../../test/api/server';
import { noticesOf } from '../../../../test/api/tasks';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

describe('clocking in', () => {
  it('accepts someone inside the radius of the nearest workplace', async () => {
    const { admin, employee, manager, workplace } = await createOffice(server);
    await admin.post('/workplaces', { name: 'Depot', ...metresAway(3000) });
    server.setClock('2027-02-02 08:58');

    const checkIn = await clock(employee, 'in');

    expect(checkIn).toMatchObject({
      status: 'accepted',
      at: at('2027-02-02 08:58'),
      workplaceId: workplace.id,
      distanceM: 40,
      reasons: [],
      warnings: [],
      client: null,
      photoPath: `checkins/${admin.company.id}/${checkIn.id}.jpg`,
    });
    expect(await employee.get(`/check-ins/${checkIn.id}`)).toMatchObject(checkIn);
    expect(await noticesOf(manager, 'approval-needed')).toEqual([]);
  });

  it('keeps a note with one that is out of range, and asks the manager', async () => {
    const { employee, manager } = await createOffice(server);
    const checkIn = await clock(employee, 'in', { ...metresAway(500), note: ' At the market stall ' });
    expect(checkIn).toMatchObject({ status: 'out_of_range', note: 'At the market stall' });
    expect(await noticesOf(manager, 'approval-needed')).toMatchObject([{ refId: checkIn.id }]);
  });

  it('records when the member acted, whatever their clock showed, and flags a long wait', async () => {
    const { employee } = await createOffice(server);
    server.setClock('2027-02-02 12:00');
    expect(await clock(employee, 'in', {}, waited(16))).toMatchObject({
      status: 'flagged',
      reasons: ['delayed'],
    });
    expect(await clock(employee, 'out', {}, waited(15))).toMatchObject({
      status: 'accepted',
      at: at('2027-02-02 11:45'),
      receivedAt: at('2027-02-02 12:00'),
      deviceAt: waited(15)['x-acted-at'],
    });
  });

  it('is refused while the company has no workplace', async () => {
    const { admin, employee, workplace } = await createOffice(server);
    await admin.delete(`/workplaces/${workplace.id}`);
    await expect(clock(employee, 'in')).rejects.toThrow(/409.*no_workplace/);
  });

  it('applies the browser policy to browsers alone', async () => {
    const { admin, employee } = await createOffice(server);
    await admin.patch('/company', { browserCheckIns: 'review' });
    expect(await clock(employee, 'in', { client: 'browser' })).toMatchObject({
      status: 'flagged',
      reasons: ['browser'],
    });

    await admin.patch('/company', { browserCheckIns: 'off' });
    await expect(clock(employee, 'in', { client: 'browser' })).rejects.toThrow(/409.*browser_off/);
    expect((await clock(employee, 'in', { client: 'phone' })).status).toBe('accepted');
    expect((await clock(employee, 'in')).status).toBe('accepted');
  });

  it('shows check-ins to the member and their reviewers only', async () => {
    const { employee, manager, colleague } = await createOffice(server);
    const [first, second] = [await clock(employee, 'in'), await clock(employee, 'out')];
    expect((await manager.get(`/check-ins?memberId=${employee.id}`)).items).toEqual([second, first]);
    expect((await colleague.send('GET', `/check-ins?memberId=${employee.id}`)).status).toBe(403);
    expect((await colleague.send('GET', `/check-ins/${first.id}`)).status).toBe(403);
    expect((await (await createTeam(server)).admin.send('GET', `/check-ins/${first.id}`)).status).toBe(404);
  });
});

describe('deciding', () => {
  const decide = (reviewer: TestMember, { id }: { id: string }, status: string, reason?: string) =>
    reviewer.send('POST', `/check-ins/${id}/decision`, { status, reason });

  it('lets the first decision win, and tells the member once', async () => {
    const { admin, manager, employee } = await createOffice(server);
    const checkIn = await clock(employee, 'in', metresAway(500));

    const answers = await Promise.all([
      decide(manager, checkIn, 'approved'),
      decide(admin, checkIn, 'rejected', 'No'),
    ]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const winner = answers.find(({ status }) => status === 200)!.body;
    expect(await employee.get(`/check-ins/${checkIn.id}`)).toMatchObject(winner);
    expect(await noticesOf(employee, 'check-in-decided')).toHaveLength(1);
  });

  it('needs a reason to reject, and can reject an accepted check-in', async () => {
    const { manager, employee } = await createOffice(server);
    const checkIn = await clock(employee, 'in');
    expect((await decide(manager, checkIn, 'rejected', ' ')).status).toBe(400);
    expect((await decide(manager, checkIn, 'rejected', 'Not Anna')).body).toMatchObject({
      status: 'rejected',
      reviewerId: manager.id,
      decisionReason: 'Not Anna',
    });
  });

  it('lets nobody decide their own, but for an admin with no other reviewer', async () => {
    const { admin, manager, colleague } = await createOffice(server);
    const far = metresAway(500);
    expect((await decide(manager, await clock(manager, 'in', far), 'approved')).status).toBe(403);
    expect((await decide(manager, await clock(colleague, 'in', far), 'approved')).status).toBe(403);
    expect((await decide(admin, await clock(admin, 'in', far), 'approved')).body.selfApproved).toBe(true);
  });

  it('approves several at once, passing over those already decided', async () => {
    const { admin, manager, employee, colleague } = await createOffice(server);
    const far = metresAway(500);
    const all = [
      await clock(employee, 'in', far),
      await clock(employee, 'out', far),
      await clock(colleague, 'in', far),
    ];
    const ids = all.map(({ id }) => id);
    await decide(manager, all[0], 'rejected', 'Wrong site');

    expect((await manager.send('POST', '/check-in-approvals', { ids })).status).toBe(403);
    expect((await admin.send('POST', '/check-in-approvals', { ids: [...ids, randomUUID()] })).status).toBe(
      404,
    );
    expect((await admin.post('/check-in-approvals', { ids })).items).toHaveLength(2);

    const after = await Promise.all(ids.map((id) => admin.get(`/check-ins/${id}`)));
    expect(after.map(({ status }) => status)).toEqual(['rejected', 'approved', 'approved']);
    expect((await admin.post('/check-in-approvals', { ids })).items).toEqual([]);
  });
});
