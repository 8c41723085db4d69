import { addMinutes, DAY_MIN } from '@tam/core/time/instants';
import { expect, it } from 'vitest';
import { callerOf } from '../../test/api/caller';
import { useServer } from '../../test/api/use-server';
import { moveClock } from '../server/move-clock';
import { DEMO_PASSWORD, DEMO_SIGN_INS, seedDemo } from './seed';

const server = useServer();

async function signIn(email: string) {
  const { token } = await server.nobody.post('/auth/login', { email, password: DEMO_PASSWORD });
  return callerOf(server.url, token);
}

it.each([
  { present: '2027-03-29 21:00', zone: 'Europe/Berlin', streak: 10 },
  { present: '2028-01-02 00:05', zone: 'Pacific/Auckland', streak: 9 },
])('gives every role something to see at $present in $zone, once', async ({ present, zone, streak }) => {
  server.setClock(present, zone);
  const now = server.clock.now();
  await seedDemo(server, zone);
  await seedDemo(server, zone);
  expect(server.clock.now()).toBe(now);

  const month = present.slice(0, 7);
  const lists = [
    'rewards',
    'discipline-records',
    'leave-requests',
    'check-ins',
    'notifications',
    'projects',
    'processes',
    'meetings',
    'repeats',
    `attendance-days?month=${month}`,
  ];
  for (const email of Object.values(DEMO_SIGN_INS)) {
    const member = await signIn(email);
    expect((await member.get('/today')).tasks.length).toBeGreaterThan(1);
    for (const list of lists)
      expect((await member.get(`/${list}`)).items, `${email} ${list}`).not.toEqual([]);
  }

  const today = await (await signIn(DEMO_SIGN_INS.employee)).get('/today');
  expect(today.streak).toBe(streak);
  expect(new Set(today.tasks.map((task: { source: string }) => task.source)).size).toBe(4);

  expect(await (await signIn(DEMO_SIGN_INS.manager)).get('/approvals')).toMatchObject({
    leaveRequests: { length: 2 },
    checkIns: { length: 2 },
    worthALook: [{ warnings: ['new_device'] }],
    corrections: { length: 1 },
    days: { length: 1 },
    lateSyncs: { length: 1 },
    disputes: { length: 1 },
  });
});

it('makes the whole demo after a run that was cut short, and takes back a day when the clock returns', async () => {
  server.setClock('2027-06-02 11:00');
  const cutShort = { ...server, tick: () => Promise.reject(new Error('Ctrl-C')) };
  await expect(seedDemo(cutShort, 'Europe/Berlin')).rejects.toThrow('Ctrl-C');
  await seedDemo(server, 'Europe/Berlin');
  const anna = await signIn(DEMO_SIGN_INS.employee);
  const standing = await anna.get('/standing');
  expect(standing.currentStreak).toBe(9);

  const now = server.clock.now();
  await moveClock(server, server.clock, { now: addMinutes(now, DAY_MIN), rewinds: true });
  expect((await anna.get('/standing')).currentStreak).toBe(0);
  await moveClock(server, server.clock, { now, rewinds: true });
  expect(await anna.get('/standing')).toEqual(standing);
});
