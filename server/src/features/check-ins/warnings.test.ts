import { describe, expect, it, vi } from 'vitest';
import { waited } from '../../../../test/api/caller';
import { clock, createOffice, metresAway, newPhoto } from '../../../../test/api/company';
import { useServer } from '../../../../test/api/use-server';

const server = useServer();

async function warningsAt(moment: string, ...checkIn: Parameters<typeof clock>) {
  server.setClock(moment);
  return (await clock(...checkIn)).warnings;
}

describe('warnings', () => {
  it('notices a photo whose first check-in is still being saved', async () => {
    const { employee, colleague } = await createOffice(server);
    const photo = await newPhoto();
    let meanwhile;
    vi.spyOn(server.runtime.photos, 'write').mockImplementationOnce(async () => {
      meanwhile = await clock(colleague, 'in', { photo });
    });

    expect((await clock(employee, 'in', { photo })).warnings).toEqual([]);
    expect(meanwhile).toMatchObject({ warnings: ['repeated_photo'] });
  });

  it('notices a photo that was used before in the company, even with a comment added', async () => {
    const [{ employee, colleague }, elsewhere] = [await createOffice(server), await createOffice(server)];
    const photo = await newPhoto();
    const jpeg = Buffer.from(photo, 'base64');
    const commented = Buffer.concat([
      jpeg.subarray(0, 2),
      Buffer.from([0xff, 0xfe, 0, 3, 65]),
      jpeg.subarray(2),
    ]);
    await clock(employee, 'in', { photo });

    expect(await clock(colleague, 'in', { photo: commented.toString('base64') })).toMatchObject({
      status: 'accepted',
      warnings: ['repeated_photo'],
    });
    expect((await clock(elsewhere.employee, 'in', { photo })).warnings).toEqual([]);
  });

  it('notices a device that checked in someone else within 24 hours', async () => {
    const { employee, colleague, manager } = await createOffice(server);
    const device = { deviceId: 'one phone' };
    expect(await warningsAt('2027-02-01 09:00', employee, 'in', device)).toEqual([]);
    expect(await warningsAt('2027-02-02 09:00', colleague, 'in', device)).toEqual(['shared_device']);
    expect(await warningsAt('2027-02-03 09:01', manager, 'in', device)).toEqual([]);
  });

  it('reports shared_device when two members check in concurrently on one device', async () => {
    const { employee, colleague } = await createOffice(server);
    const checkIns = await Promise.all(
      [employee, colleague].map((member) => clock(member, 'in', { deviceId: 'one phone' })),
    );
    expect(checkIns.flatMap(({ warnings }) => warnings)).toEqual(['shared_device']);
  });

  it('notices a new device once, and says nothing without a device', async () => {
    const { employee } = await createOffice(server);
    const seen = [];
    for (const deviceId of ['old', 'new', 'new', 'old', undefined]) {
      seen.push((await clock(employee, 'in', { deviceId })).warnings);
    }
    expect(seen).toEqual([[], ['new_device'], [], [], []]);
  });

  it('notices a journey that nobody could make', async () => {
    const { employee } = await createOffice(server);
    await warningsAt('2027-02-01 09:00', employee, 'in', metresAway(100_000));
    expect(await warningsAt('2027-02-01 09:19', employee, 'out')).toEqual(['impossible_travel']);
    expect(await warningsAt('2027-02-01 09:40', employee, 'in', metresAway(100_000))).toEqual([]);
  });

  it("notices a clock-in that is on time only by the device's clock", async () => {
    const { employee } = await createOffice(server);
    expect(await warningsAt('2027-02-02 09:14', employee, 'in', {}, waited(14))).toEqual(['unverified_time']);
    expect(await warningsAt('2027-02-03 09:10', employee, 'in', {}, waited(14))).toEqual([]);
    expect(await warningsAt('2027-02-04 09:30', employee, 'in', {}, waited(14))).toEqual([]);
    expect(await warningsAt('2027-02-05 09:12', employee, 'in', {}, waited(2))).toEqual([]);
  });

  it('notices a browser only for someone who uses the phone app', async () => {
    const { employee } = await createOffice(server);
    expect(await warningsAt('2027-02-01 09:00', employee, 'in', { client: 'browser' })).toEqual([]);
    expect(await warningsAt('2027-02-02 09:00', employee, 'in', { client: 'phone' })).toEqual([]);
    expect(await warningsAt('2027-02-03 09:00', employee, 'in')).toEqual([]);
    expect(await warningsAt('2027-02-04 09:00', employee, 'in', { client: 'browser' })).toEqual(['browser']);
    expect(await warningsAt('2027-03-08 09:00', employee, 'in', { client: 'browser' })).toEqual([]);
  });

  it('raises none in an honest week with two sites and patchy signal', async () => {
    const { admin, employee, colleague } = await createOffice(server);
    const depot = metresAway(30_000);
    await admin.post('/workplaces', { name: 'Depot', ...depot });
    const phone = { client: 'phone', deviceId: "Anna's phone" };
    const desk = { client: 'browser', deviceId: "Carl's desk" };

    const raised = [];
    for (const date of ['2027-02-01', '2027-02-02', '2027-02-03', '2027-02-04', '2027-02-05']) {
      raised.push(await warningsAt(`${date} 09:04`, employee, 'in', phone, waited(8)));
      raised.push(await warningsAt(`${date} 09:20`, colleague, 'in', desk));
      raised.push(await warningsAt(`${date} 12:00`, employee, 'out', phone));
      raised.push(await warningsAt(`${date} 12:25`, employee, 'in', { ...phone, ...depot }, waited(3)));
      raised.push(await warningsAt(`${date} 17:00`, colleague, 'out', desk));
      raised.push(await warningsAt(`${date} 17:12`, employee, 'out', { ...phone, ...depot }, waited(12)));
    }
    expect(raised.flat()).toEqual([]);
  });
});

describe('worth a look', () => {
  it('lists a check-in with warnings until a reviewer dismisses or rejects it', async () => {
    const { employee, manager } = await createOffice(server);
    const first = await clock(employee, 'in');
    const [dismissed, rejected] = [
      await clock(employee, 'out', { deviceId: 'a' }),
      await clock(employee, 'in', { deviceId: 'b' }),
    ];
    expect(await manager.get('/approvals')).toMatchObject({
      checkIns: [],
      worthALook: [{ id: dismissed.id, referenceId: first.id }, { id: rejected.id }],
    });

    expect((await manager.post(`/check-ins/${dismissed.id}/dismiss`)).status).toBe('accepted');
    await manager.post(`/check-ins/${rejected.id}/decision`, { status: 'rejected', reason: 'Not Anna' });
    expect((await manager.get('/approvals')).worthALook).toEqual([]);
  });

  it('flags it instead where the admin has chosen so', async () => {
    const { admin, employee, manager } = await createOffice(server);
    await admin.patch('/company', { warningsFlag: true });
    await clock(employee, 'in');
    const { id } = await clock(employee, 'out', { deviceId: 'a' });
    expect(await manager.get('/approvals')).toMatchObject({
      checkIns: [{ id, status: 'flagged', reasons: ['warnings'], warnings: ['new_device'] }],
      worthALook: [],
    });
  });
});
