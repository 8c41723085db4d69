import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Services } from '../ports';
import { ServicesContext, SessionContext } from '../sync/context';
import { createSession } from '../sync/session';
import { ColorsContext, palettes } from '../ui/theme';
import { toast } from '../ui/toast';
import { SignedOutNavigator } from './navigators';
import { SignedIn } from './signed-in';

/** The whole app, on the services that an entry hands in. `overlay` is drawn on top of every screen. */
export function createApp(services: Services, overlay?: ReactNode): ComponentType {
  const sessionStore = createSession(services, ({ label }, { message }) =>
    toast(`${label} was not saved. ${message}`, { durationMs: 8000 }),
  );

  return function App() {
    const session = useStore(sessionStore);
    const { account } = session;
    const colors = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
    return (
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <ColorsContext value={colors}>
            <SafeAreaProvider
              initialMetrics={initialWindowMetrics}
              style={{ backgroundColor: colors.ground }}
            >
              <StatusBar style="light" />
              {account ? <SignedIn key={account.token} account={account} /> : <SignedOutNavigator />}
              {overlay}
            </SafeAreaProvider>
          </ColorsContext>
        </SessionContext>
      </ServicesContext>
    );
  };
}
