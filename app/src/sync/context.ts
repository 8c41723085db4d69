import type { Me } from '@tam/core/accounts/contract';
import { createContext, use, useMemo, type Context } from 'react';
import type { Services } from '../ports';
import type { Account } from './account';
import type { Session } from './session';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const MeContext = createContext<Me | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook is used outside of its provider.');
  return value;
}

export const useServices = (): Services => useProvided(ServicesContext);

export const useSession = (): Session => useProvided(SessionContext);

/** On signed-in screens only, as are the hooks below. */
export const useAccount = (): Account => useProvided(AccountContext);

export const useMe = (): Me => useProvided(MeContext);

/** Gives a colleague's name for their id. */
export function useNames(): (memberId: string) => string {
  const { colleagues } = useMe();
  return useMemo(
    () => (id) => colleagues.find((colleague) => colleague.id === id)?.name ?? 'A colleague',
    [colleagues],
  );
}
