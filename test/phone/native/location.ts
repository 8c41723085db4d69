import { prompt, system } from './system';

const NEAR_MILL_STREET = { latitude: 52.52036, longitude: 13.405, accuracy: 20 };

export const location = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: !!system.granted.location })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: await prompt('location') })),
  watchPositionAsync: jest.fn(async (_, onFix) => {
    onFix({ coords: NEAR_MILL_STREET, timestamp: Date.now() });
    return { remove() {} };
  }),
};
