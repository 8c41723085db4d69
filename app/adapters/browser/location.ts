import type { PositionResult } from '../../src/ports/location';
import { locationFrom } from '../common/location';

/** What each open watch heard last. */
const heard = new Map<number, PositionResult>();

// expo-location's browser build drops a watch's errors, so a refusal would never be heard.
export const browserLocation = locationFrom(async (report, ask) => {
  const allowed = ask || (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
  if (!allowed) return report('denied');

  function hear(result: PositionResult): void {
    heard.set(watchId, result);
    report(result);
  }
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) =>
      hear({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mockLocation: false }),
    (error) => hear(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  // Chromium tells a watch that opens beside another one nothing until the device moves.
  const current = [...heard.values()].find((result) => typeof result === 'object');
  if (current) hear(current);

  return () => {
    navigator.geolocation.clearWatch(watchId);
    heard.delete(watchId);
  };
});
