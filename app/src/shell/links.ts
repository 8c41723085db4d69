import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { hasRole, type Role } from '@tam/core/company/roles';
import { signedOutScreens } from '../features/accounts/screens';
import type { Screens } from '../navigation/screens';
import { homeTabOf, stackedScreens, tabScreens } from './screens';

type Links = LinkingOptions<ReactNavigation.RootParamList>;
type State = ReturnType<typeof getStateFromPath>;

const prefixes = ['tam://'];
const FRONT_DOOR = /^\/?(app)?\/?(\?|$)/;

const pathsOf = (screens: Screens): Record<string, string> =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

const configOf = (initialRouteName: 'Tabs' | 'SignIn', screens: object): Links['config'] => ({
  path: 'app',
  initialRouteName,
  screens,
});

const SIGNED_OUT = configOf('SignIn', pathsOf(signedOutScreens));
const SIGNED_IN = configOf('Tabs', { Tabs: { screens: pathsOf(tabScreens) }, ...pathsOf(stackedScreens) });

let awaitingSignIn: string | undefined;

/** The address that was asked for while nobody was signed in. */
export const keptAddress = {
  get: (): string | undefined => awaitingSignIn,
  clear: (): void => (awaitingSignIn = undefined),
};

export const signedOutLinks: Links = {
  prefixes,
  config: SIGNED_OUT,
  getStateFromPath(address, config) {
    const state = getStateFromPath(address, config);
    // Whoever signs out is on Me at that moment, and the next person should start on Today.
    if (!state && !address.endsWith(`/${tabScreens.Me.path}`)) awaitingSignIn = address;
    return state;
  },
};

/** The screen at an address, on top of the tab that it belongs to, which is where Back then leads. */
export function stateAt(address: string, role: Role): State {
  const isDoor = FRONT_DOOR.test(address) || getStateFromPath(address, SIGNED_OUT);
  const state = getStateFromPath(isDoor ? '/app/today' : address, SIGNED_IN);
  const screen = state?.routes[1];
  if (!screen) return state;
  const home = homeTabOf(screen);
  const name = home === 'Team' && !hasRole({ role }, 'manager') ? 'Today' : home;
  return { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name }] } }, screen] };
}

export const signedInLinks = (role: Role): Links => ({
  prefixes,
  config: SIGNED_IN,
  getStateFromPath: (address) => stateAt(address, role),
});
