import { createHash } from 'node:crypto';
import { contract } from '@tam/core/contract';
import { afterEach, beforeEach, vi } from 'vitest';
import { openAccount } from '../../app/src/sync/account';
import { isPending } from '../../app/src/sync/outbox-entries';
import { PASSWORD } from '../api/company';
import { memoryStorage } from './memory-storage';

const SEED = process.env.SIMULATION_SEED ?? '1';

const realFetch = globalThis.fetch;
const networks = new Map<string, typeof fetch>();
export const faults = {
  dropped: 0,
  replyLost: 0,
  duplicated: 0,
  captivePortal: 0,
  restarts: 0,
  expiredTokens: 0,
};

/** Only the phones' requests meet faults. */
export function useBadNetworks() {
  const fetch = (url, request) => (networks.get(request.headers.authorization) ?? realFetch)(url, request);
  beforeEach(() => void vi.stubGlobal('fetch', fetch));
  afterEach(() => void vi.unstubAllGlobals());
}

export function dice(name: string) {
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

export function deviceOf(server, member, name: string, clockErrorMs: number) {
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
        const query = { ...cache.optionsFor(contract.getToday, {}), staleTime: 0 };
        const getUpdateCount = () => cache.queries.getQueryState(query.queryKey)?.dataUpdateCount ?? 0;
        const initialUpdateCount = getUpdateCount();
        const fetched = await cache.queries.fetchQuery(query).catch(() => undefined);
        // When `cache.refresh` cancels the request, `fetchQuery` resolves with the previous data.
        if (getUpdateCount() > initialUpdateCount) return fetched.answer;
      }
    },
  };
  return phone;
}
