import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { signedOutScreens } from '../features/accounts/screens';
import { PhoneAlerts } from '../features/notifications/phone-alerts';
import type { Screens } from '../navigation/screens';
import { useMe, useServices } from '../sync/context';
import { useColors, useWide } from '../ui/theme';
import { keptAddress, signedInLinks, signedOutLinks, stateAt } from './links';
import { ScreenGuard } from './screen-guard';
import { stackedScreens, tabScreens } from './screens';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };

const declare = (Screen: typeof Stack.Screen | typeof Tab.Screen, screens: Screens): ReactNode =>
  Object.entries(screens).map(([name, { component, role }]) => (
    <Screen
      key={name}
      name={name}
      component={component}
      layout={({ children }: { children: ReactNode }) => <ScreenGuard role={role}>{children}</ScreenGuard>}
    />
  ));

const SIGNED_OUT = declare(Stack.Screen, signedOutScreens);
const STACKED = declare(Stack.Screen, stackedScreens);
const TABS = declare(Tab.Screen, tabScreens);

function useNavigationTheme(): Theme {
  const background = useColors().ground;
  return useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
}

function Tabs(): ReactNode {
  const wide = useWide();
  // Once the first tab shows, the others are drawn behind it, so that a first visit is as quick as any other.
  const lazy = useDeferredValue(false, true);
  const options = useMemo(() => ({ ...NO_HEADER, lazy }), [lazy]);
  return (
    <Tab.Navigator
      screenOptions={options}
      backBehavior="history"
      tabBar={({ state, navigation }) =>
        !wide && <TabBar current={state.routeNames[state.index]} onPick={(tab) => navigation.navigate(tab)} />
      }
    >
      {TABS}
    </Tab.Navigator>
  );
}

export function SignedOutNavigator(): ReactNode {
  return (
    <NavigationContainer linking={signedOutLinks} theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={NO_HEADER}>{SIGNED_OUT}</Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedInNavigator(): ReactNode {
  const { push } = useServices();
  const { role } = useMe().member;
  const [wanted] = useState(keptAddress.get);
  useEffect(() => keptAddress.clear(), []);
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      linking={useMemo(() => signedInLinks(role), [role])}
      initialState={wanted ? stateAt(wanted, role) : undefined}
      theme={useNavigationTheme()}
      onReady={() => setReady(true)}
    >
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {useWide() && <Sidebar />}
        <Stack.Navigator screenOptions={NO_HEADER}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {STACKED}
        </Stack.Navigator>
      </View>
      {ready && push && <PhoneAlerts push={push} />}
    </NavigationContainer>
  );
}
