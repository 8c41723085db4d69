import { locationFrom } from '../common/location';

// expo-location's browser build drops a watch's errors, so a refusal would never be heard.
export const browserLocation = locationFrom(async (report, ask) => {
  const allowed = ask || (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
  if (!allowed) return report('denied');

  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) =>
      report({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        mockLocation: false,
      }),
    (error) => report(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
});
