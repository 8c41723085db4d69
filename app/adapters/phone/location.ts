import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { Platform } from 'react-native';
import { locationFrom } from '../common/location';
import { askInTurn } from './ask-in-turn';

const FRESH_MS = 30_000;

/** iOS opens with the last position that it knew. Android's stamps may be satellite time, so they cannot be compared. */
const isStale = ({ timestamp }: LocationObject): boolean =>
  Platform.OS === 'ios' && Date.now() - timestamp > FRESH_MS;

async function isAllowed(ask: boolean): Promise<boolean> {
  if ((await getForegroundPermissionsAsync()).granted) return true;
  // A watch that may not ask still waits for the answer to a prompt that is on screen.
  return (await askInTurn(ask ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync)).granted;
}

export const phoneLocation = locationFrom(async (report, ask) => {
  if (!(await isAllowed(ask))) return report('denied');

  const subscription = await watchPositionAsync(
    { accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: ask },
    (fix) => {
      if (isStale(fix)) return;
      const { latitude, longitude, accuracy } = fix.coords;
      // iOS marks an unknown accuracy with a negative number, and Android with 0.
      const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
      report({ lat: latitude, lng: longitude, accuracyM, mockLocation: fix.mocked === true });
    },
    () => report('unavailable'),
  );
  return () => subscription.remove();
});
