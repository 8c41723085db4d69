import { Problem } from '@tam/core/contract/problem';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../ports';
import type { AuthService } from '../ports/auth';
import { openAccount, type Account } from './account';
import { isUnreachable } from './api';
import type { Entry } from './outbox-entries';

export interface Session {
  account: Account | null;
  /** The server ended the last sign-in, rather than the user. */
  ended: boolean;
  signIn(...credentials: Parameters<AuthService['signIn']>): Promise<void>;
  register(...registration: Parameters<AuthService['register']>): Promise<void>;
  signOut(): void;
}

const MEMBER_KEY = 'member';

function explain(error: unknown): never {
  throw isUnreachable(error) ? new Problem(0, 'unreachable', "Can't sign in, check connection") : error;
}

/** Who is signed in on this device. A cached sign-in opens with no network. */
export function createSession(
  services: Services,
  onRefused: (entry: Entry, problem: Problem) => void,
): StoreApi<Session> {
  const { auth, push, server, storage } = services;

  const session = createStore<Session>(() => ({
    account: null,
    ended: false,
    signIn: async (credentials) => enter(await auth.signIn(credentials).catch(explain)),
    register: async (registration) => enter(await auth.register(registration).catch(explain)),
    signOut: () => leave(false),
  }));

  function enter(memberId: string): void {
    storage.values.set(MEMBER_KEY, memberId);
    followStorage();
  }

  function leave(ended: boolean): void {
    storage.values.remove(MEMBER_KEY);
    void auth.signOut();
    void push?.clear();
    session.setState({ ended });
    followStorage();
  }

  function followStorage(): void {
    const [url, memberId] = [server.get(), storage.values.getString(MEMBER_KEY)];
    const token = (memberId && auth.getToken()) || undefined;
    const isCurrent = (): boolean => session.getState().account?.token === token;
    if (isCurrent()) return;
    session.getState().account?.close();
    const onSignedOut = (): void => void (isCurrent() && leave(true));
    const signIn = url && memberId && token ? { url, memberId, token } : null;
    session.setState({ account: signIn && openAccount(signIn, { ...services, onSignedOut, onRefused }) });
  }

  followStorage();
  storage.tabs?.onStoreChange(followStorage);
  return session;
}
