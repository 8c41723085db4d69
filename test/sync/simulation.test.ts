import { contract } from '@tam/core/contract';
import { PRIORITIES } from '@tam/core/tasks/entities';
import { todaysList } from '@tam/core/tasks/lists';
import { addDays } from '@tam/core/time/dates';
import { addMinutes } from '@tam/core/time/instants';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { replayTasks } from '../../app/src/features/tasks/replay';
import { unsentSince } from '../../app/src/sync/outbox-entries';
import { callerOf } from '../api/caller';
import { createOffice, metresAway, newPhoto, PASSWORD } from '../api/company';
import { useServer } from '../api/use-server';
import { deviceOf, dice, faults, useBadNetworks } from './simulated-phone';

// Real outboxes against the real server, over a network that fails. The seed fixes what each device does and
// which of its requests fail. SIMULATED_WRITES makes a longer run.

const WRITES = Number(process.env.SIMULATED_WRITES ?? 500);
const DAY_MS = 86_400_000;
const TODAY = '2027-02-01';

const server = useServer();
useBadNetworks();

async function todayOnServer({ email }) {
  const { token } = await server.nobody.post('/auth/login', { email, password: PASSWORD });
  return callerOf(server.url, token).get('/today');
}

/** Every write carries a mark of its own in a text field, by which its effect is counted afterwards. */
async function live(phone, people, taskIds: string[], marks: string[], writes: number) {
  const roll = dice(phone.name);
  const own: string[] = [];
  for (let count = 0; count < writes; count++) {
    const mark = `${phone.name} ${count}`;
    const { outbox } = phone.account;
    const kind = roll(10);
    if (kind === 0) {
      const checkIn = {
        type: roll(2) ? 'in' : 'out',
        ...metresAway(500),
        accuracyM: 20,
        mockLocation: false,
        note: mark,
      };
      await outbox.upload(contract.createCheckIn, { ...checkIn, photo: await newPhoto() }, mark, 'photo');
    } else if (kind === 1) {
      const start = addDays('2027-03-01', roll(200));
      outbox.add(contract.requestLeave, { type: 'annual', start, end: start, reason: mark }, mark);
    } else if (kind < 4 && taskIds.length > 0) {
      const taskId = (roll(2) && own.at(-1)) || taskIds[roll(taskIds.length)];
      outbox.add(contract.commentOnTask, { taskId, body: mark }, mark);
    } else if (kind < 6 && own.length > 0) {
      const id = own.shift();
      outbox.add(contract.moveTask, { id, to: 'done' }, `done ${id}`, { undoable: true });
    } else {
      const [id, assignee] = [crypto.randomUUID(), roll(2) ? phone.member : people[roll(people.length)]];
      outbox.add(contract.createTask, { id, title: mark, assigneeId: assignee.id }, mark);
      taskIds.push(id);
      if (assignee === phone.member) own.push(id);
    }
    marks.push(phone.account.entries.list.getState().at(-1).label);

    const next = roll(60);
    if (next < 10) await phone.sendAll();
    else if (next < 14) await phone.readToday();
    else if (next < 18) await (faults.restarts++, phone.start());
    else if (next < 19)
      await (faults.expiredTokens++,
      server.db.deleteFrom('sessions').where('memberId', '=', phone.member.id).execute());
  }
}

test(
  'each write takes effect once or is shown as refused, and every device ends equal to the server',
  { timeout: 900_000 },
  async () => {
    const { admin, manager, employee, colleague } = await createOffice(server);
    const people = [admin, manager, employee, colleague];
    server.setClock(`${TODAY} 12:00`);
    const phones = [...people, employee].map((member, index) =>
      deviceOf(server, member, `phone${index}`, ((index % 3) - 1) * DAY_MS),
    );
    const [taskIds, marks] = [[], []];
    await Promise.all(
      phones.map(async (phone) => {
        await phone.start();
        await live(phone, people, taskIds, marks, WRITES / phones.length);
        await phone.sendAll();
      }),
    );

    const refused = [];
    for (const phone of phones) {
      const shown = await phone.readToday();
      expect(shown).toEqual(await todayOnServer(phone.member));
      await phone.start();
      expect(phone.account.cache.queries.getQueryData(['getToday', {}]).answer).toEqual(shown);
      const left = phone.account.entries.list.getState();
      expect(left.filter(({ state, refusal }) => state !== 'refused' || !refusal)).toEqual([]);
      expect(phone.storage.photos.size).toBe(left.filter(({ attachment }) => attachment).length);
      refused.push(...left.map(({ label }) => label));
    }

    const { rows } = await sql`
    select title as mark, "createdAt" as at from tasks
    union all select body, at from task_comments
    union all select 'done ' || "taskId", at from task_events where "toStatus" = 'done'
    union all select reason, "createdAt" from leave_requests
    union all select note, at from check_ins`.execute(server.db);
    expect([...rows.map(({ mark }) => mark), ...refused].sort()).toEqual(marks.sort());
    expect(new Set(rows.map(({ at }) => at)), 'a wrong clock gains nothing').toEqual(
      new Set([server.clock.now()]),
    );
    expect(Math.min(refused.length, ...Object.values(faults))).toBeGreaterThan(0);
    if (process.env.SIMULATED_WRITES)
      console.log({ writes: marks.length, applied: rows.length, refused: refused.length, ...faults });
  },
);

test('what a device shows, with its unsent writes replayed, is what the server comes to hold', async () => {
  const { manager, employee } = await createOffice(server);
  server.setClock(`${TODAY} 12:00`);
  const me = await employee.get('/me');
  const phone = deviceOf(server, employee, 'replay', -DAY_MS);
  const roll = dice('replay');
  const oneOf = (choices) => choices[roll(choices.length)];

  function shown() {
    const { cache, entries } = phone.account;
    const { answer, asOf } = cache.queries.getQueryData(['getToday', {}]);
    const tasks = replayTasks(
      [...answer.tasks, ...answer.upcoming],
      unsentSince(entries.list.getState(), asOf),
      me,
    );
    const viewpoint = { memberId: employee.id, today: TODAY, timezone: me.company.timezone };
    return todaysList(tasks, viewpoint).map((task) => ({ sourceName: null, ...task }));
  }

  function choicesFor({ id, creatorId }) {
    const moves = ['accepted', 'in_progress', 'done'].map((to) => [contract.moveTask, { id, to }]);
    if (creatorId !== employee.id)
      return [...moves, [contract.moveTask, { id, to: 'declined', reason: 'No time' }]];
    const edits = [
      { priority: oneOf(PRIORITIES) },
      { dueDate: addDays(TODAY, roll(3) - 1) },
      { assigneeId: manager.id },
    ];
    return [
      ...moves,
      ...edits.map((edit) => [contract.updateTask, { id, ...edit }]),
      [contract.deleteTask, { id }],
    ];
  }

  await phone.start();
  for (let round = 0; round < 10; round++) {
    await manager.post('/tasks', { title: `Given ${round}`, assigneeId: employee.id });
    await phone.readToday();
    for (let count = 0; count < 10; count++) {
      server.clock.stoppedAt = addMinutes(server.clock.now(), 1);
      const task = roll(3) > 0 && oneOf(shown());
      const create = [contract.createTask, { title: `Own ${round} ${count}`, priority: oneOf(PRIORITIES) }];
      // Stopped, so that no request is under way while the clock jumps.
      phone.account.outbox.stop();
      phone.account.outbox.add(...(task ? oneOf(choicesFor(task)) : create), 'A write');
    }
    const beforeSending = shown();
    await phone.start();
    await phone.sendAll();
    await phone.start();
    const { tasks } = await employee.get('/today');
    expect(beforeSending).toMatchObject(tasks);
    expect(shown(), 'confirmed, but not yet fetched').toMatchObject(tasks);
  }
});
