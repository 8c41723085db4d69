import { createHash } from 'node:crypto';
import { contract } from '@tam/core/contract';
import { addDays } from '@tam/core/time/dates';
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { openAccount } from '../../app/src/sync/account';
import { isPending } from '../../app/src/sync/outbox-entries';
import { createOffice, metresAway, newPhoto, PASSWORD } from '../api/company';
import { useServer } from '../api/use-server';
import { memoryStorage } from './memory-storage';

// Real outboxes against the real server, over a network that fails. The seed fixes what each device does and
// which of its requests fail. SIMULATED_WRITES makes a longer run.

const WRITES = Number(process.env.SIMULATED_WRITES ?? 500);
const SEED = process.env.SIMULATION_SEED ?? '1';
const DAY_MS = 86_400_000;

const server = useServer();
const realFetch = globalThis.fetch;
const faults = { dropped: 0, replyLost: 0, duplicated: 0, captivePortal: 0, restarts: 0, expiredTokens: 0 };
const networks = new Map<string, typeof fetch>();
afterEach(() => void vi.unstubAllGlobals());

function dice(name: string) {
  let rolls = 0;
  return (sides: number) =>
    createHash('md5').update(`${SEED} ${name} ${rolls++}`).digest().readUInt32BE() % sides;
}

const badNetwork = (roll) => async (url, request) => {
  const fault = ['dropped', 'dropped', 'replyLost', 'replyLost', 'duplicated', 'captivePortal'][roll(20)];
  if (!fault) return realFetch(url, request);
  faults[fault]++;
  if (fault === 'captivePortal') return new Response('<h1>Welcome</h1>');
  const deliver = () => realFetch(url, request).then((response) => response.text());
  if (fault === 'duplicated') return (await Promise.all([deliver(), realFetch(url, request)]))[1];
  if (fault === 'replyLost') await deliver();
  throw new TypeError('Network request failed');
};

function deviceOf(member, name: string, clockErrorMs: number) {
  const storage = memoryStorage();
  const network = badNetwork(dice(`${name} network`));
  const device = {
    now: () => Date.parse(server.clock.now()) + clockErrorMs,
    newId: () => crypto.randomUUID(),
  };
  let token;
  const phone = {
    member,
    name,
    storage,
    account: undefined,
    /** Kills the app where it stands: nothing that it still does reaches the disk. */
    kill: () => undefined,
    async start() {
      phone.kill();
      token ??= (await server.nobody.post('/auth/login', { email: member.email, password: PASSWORD })).token;
      networks.set(`Bearer ${token}`, network);
      const disk = { values: { ...storage.values }, blobs: { ...storage.blobs } };
      const used = token;
      const onSignedOut = () => token === used && (token = undefined);
      const account = openAccount(
        { url: server.url, memberId: member.id, token },
        { storage: disk, device, onSignedOut, onRefused() {} },
      );
      phone.account = account;
      phone.kill = () => {
        account.outbox.stop();
        disk.values.set = disk.values.remove = disk.blobs.remove = async () => undefined;
      };
    },
    async sendAll() {
      while (phone.account.entries.list.getState().some(isPending)) {
        if (!token) await phone.start();
        phone.account.outbox.release();
        await phone.account.outbox.flush();
      }
    },
    async readToday() {
      for (;;) {
        if (!token) await phone.start();
        const { cache } = phone.account;
        const query = {
          queryKey: ['getToday', {}],
          queryFn: () => cache.fetch(contract.getToday, {}),
          staleTime: 0,
        };
        const fetched = await cache.queries.fetchQuery(query).catch(() => undefined);
        if (fetched) return fetched.answer;
      }
    },
  };
  return phone;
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
    server.setClock('2027-02-01 12:00');
    const phones = [...people, employee].map((member, index) =>
      deviceOf(member, `phone${index}`, ((index % 3) - 1) * DAY_MS),
    );
    const [taskIds, marks] = [[], []];
    vi.stubGlobal('fetch', (url, request) =>
      (networks.get(request.headers.authorization) ?? realFetch)(url, request),
    );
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
      expect(shown).toEqual(
        await (
          await realFetch(`${server.url}/today`, {
            headers: { authorization: `Bearer ${phone.account.token}` },
          })
        ).json(),
      );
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
