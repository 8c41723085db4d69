import { configure } from '@testing-library/react-native';
import { resetSystem } from './native/system';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  jest.clearAllMocks();
  resetSystem();
});

// What has native code is replaced, where possible by the mock that its own library ships.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Nothing is laid out here, and FlashList draws no row that it cannot measure.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('react-native-nitro-modules', () => jest.requireActual('./native/camera').nitroModules);
jest.mock('expo-image-manipulator', () => jest.requireActual('./native/camera').imageManipulator);
jest.mock('expo-location', () => jest.requireActual('./native/location').location);
jest.mock('expo-notifications', () => jest.requireActual('./native/notifications').notifications);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const { system } = jest.requireActual('./native/system');
  return {
    getItem: (key) => system.keychain.get(key) ?? null,
    setItem: (key, value) => system.keychain.set(key, value),
  };
});
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
// The map is a web view, which asks where Metro serves its page.
jest.mock('@expo/dom-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://127.0.0.1:8081/' }),
}));
