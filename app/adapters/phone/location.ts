import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import type { Position } from '../../src/ports/location';
import { locationFrom } from '../common/location';
import { askInTurn } from './ask-in-turn';

const MAX_CACHED_FIX_AGE_MS = 30_000;
/** Android emits no error when location is switched off during a watch, so a fix expires after this time. */
const FIX_TTL_MS = 120_000;

async function getPermission(shouldPrompt: boolean): Promise<LocationPermissionResponse> {
  const permission = await getForegroundPermissionsAsync();
  if (permission.granted) return permission;
  // If `shouldPrompt` is false, this still awaits a permission prompt that is already open.
  return askInTurn(shouldPrompt ? requestForegroundPermissionsAsync : getForegroundPermissionsAsync);
}

function toPosition({ coords: { latitude, longitude, accuracy }, mocked }: LocationObject): Position {
  // An unknown `accuracy` is negative on iOS and 0 on Android.
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
  return { lat: latitude, lng: longitude, accuracyM, mockLocation: mocked === true };
}

export const phoneLocation = locationFrom(async (report, ask) => {
  const permission = await getPermission(ask);
  if (!permission.granted) return report('denied');

  // iOS emits its cached fix first. Android's timestamps may be satellite time, so their age is unknown.
  const skipsCachedFix = permission.ios?.accuracy === 'full';
  // With reduced accuracy, iOS can take 15 minutes to emit the next fix, so a fix of any age stays valid.
  const expiresFixes = permission.ios?.accuracy !== 'reduced';
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFix(fix: LocationObject): void {
    if (skipsCachedFix && Date.now() - fix.timestamp > MAX_CACHED_FIX_AGE_MS) return;
    clearTimeout(expiryTimer);
    if (expiresFixes) expiryTimer = setTimeout(() => report('unavailable'), FIX_TTL_MS);
    report(toPosition(fix));
  }

  const subscription = await watchPositionAsync(
    { accuracy: Accuracy.High, timeInterval: 1000, distanceInterval: 0, mayShowUserSettingsDialog: ask },
    handleFix,
    () => report('unavailable'),
  );
  return () => {
    clearTimeout(expiryTimer);
    subscription.remove();
  };
});
