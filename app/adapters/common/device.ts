import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import type { Device } from '../../src/ports/device';

// Left on, NetInfo would poll an outside address. Our own requests tell us all we need.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const anyDevice: Omit<Device, 'kind'> = {
  now: () => Date.now(),
  // A browser's own randomUUID is missing on plain HTTP.
  newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
  onNetworkChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  copyText: async (text) => void (await setStringAsync(text)),
};
