import { accountRoutes } from '@tam/core/accounts/contract';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Device } from '../ports/device';
import type { Account } from '../sync/account';
import { AccountContext, MeContext, useServices, useSession } from '../sync/context';
import { openLive } from '../sync/live';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { SignedInNavigator } from './navigators';

/** Catches up whenever the network or the user comes back. Gives the function that stops it. */
function stayCurrent({ url, token, cache, outbox }: Account, device: Device): () => void {
  function exchange(): void {
    cache.refresh('all');
    void outbox.flush();
  }
  const live = openLive({ url, token, onHint: (topic) => cache.refresh([topic]), onGap: exchange });
  const stopKeepingCurrent = cache.keepCurrent();
  function catchUp(): void {
    live.reconnect();
    exchange();
  }

  let wasOnline = true;
  const stopWatchingNetwork = device.onNetworkChange((online) => {
    if (online && !wasOnline) catchUp();
    wasOnline = online;
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
    // Timers stop in the background, where a tick that waits for Undo would otherwise stay unsent.
    else outbox.release();
  });

  return () => {
    live.close();
    stopKeepingCurrent();
    stopWatchingNetwork();
    appState.remove();
  };
}

export function SignedIn({ account }: { account: Account }): ReactNode {
  const { device } = useServices();
  const { signOut } = useSession();
  const { cache } = account;
  const { data, error, refetch } = useQuery(cache.optionsFor(accountRoutes.getMe, {}), cache.queries);
  useEffect(() => stayCurrent(account, device), [account, device]);

  if (!data) {
    return (
      <Stack grow justify="center" align="center">
        <Loaded reading={{ data, error, refetch: () => void refetch() }}>{() => null}</Loaded>
        {error && <Button kind="quiet" label="Sign out" onPress={signOut} />}
      </Stack>
    );
  }
  return (
    <QueryClientProvider client={cache.queries}>
      <AccountContext value={account}>
        <MeContext value={data.answer}>
          <SignedInNavigator />
        </MeContext>
      </AccountContext>
    </QueryClientProvider>
  );
}
