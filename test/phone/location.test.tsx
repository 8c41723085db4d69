import { waitFor } from '@testing-library/react-native';
import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { askInTurn } from '../../app/adapters/phone/ask-in-turn';
import { phoneLocation } from '../../app/adapters/phone/location';

const remove = jest.fn();
const fix = (coords = {}, rest = {}) => ({
  coords: { latitude: 52.52, longitude: 13.4, accuracy: 20, ...coords },
  timestamp: Date.now(),
  ...rest,
});
const deliver = (...fixes) =>
  watchPositionAsync.mockImplementation(async (_, onFix) => {
    fixes.forEach((each) => onFix(each));
    return { remove };
  });

beforeEach(() => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  deliver(fix());
});
afterEach(() => jest.useRealTimers());

test('a reading asks for permission, gives the position and switches the GPS off again', async () => {
  expect(await phoneLocation.read()).toEqual({ lat: 52.52, lng: 13.4, accuracyM: 20, mockLocation: false });
  await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
});

test.each([null, 0, -1])('a mocked position with an accuracy of %s says so', async (accuracy) => {
  deliver(fix({ accuracy }, { mocked: true }));
  expect(await phoneLocation.read()).toMatchObject({ accuracyM: null, mockLocation: true });
});

test.each([
  ['skipped on iOS with full accuracy', { ios: { accuracy: 'full' } }, 52.52],
  ['used on iOS with reduced accuracy', { ios: { accuracy: 'reduced' } }, 48],
  ['used on Android', { android: { accuracy: 'fine' } }, 48],
])('a fix with an old timestamp is %s', async (_, details, expectedLatitude) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
  deliver(fix({ latitude: 48 }, { timestamp: Date.now() - 600_000 }), fix());
  expect((await phoneLocation.read()).lat).toBe(expectedLatitude);
});

test('a position expires 2 minutes after the last fix', async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  phoneLocation.watch(listener, { ask: true });
  await jest.advanceTimersByTimeAsync(60_000);
  const [[, emitFix]] = watchPositionAsync.mock.calls;
  emitFix(fix());

  await jest.advanceTimersByTimeAsync(119_999);
  expect(listener).not.toHaveBeenCalledWith('unavailable');
  await jest.advanceTimersByTimeAsync(1);
  expect(listener).toHaveBeenLastCalledWith('unavailable');
});

test('a position does not expire on iOS with reduced accuracy', async () => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ios: { accuracy: 'reduced' } });
  const listener = jest.fn();
  phoneLocation.watch(listener, { ask: true });

  await jest.advanceTimersByTimeAsync(15 * 60_000);

  expect(listener.mock.calls).toMatchObject([[{ lat: 52.52 }]]);
});

test('a refusal and switched-off location services are told apart', async () => {
  watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await phoneLocation.read()).toBe('unavailable');
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await phoneLocation.read()).toBe('denied');
});

test('a watch that may not ask shows no prompt', async () => {
  expect(await new Promise((resolve) => phoneLocation.watch(resolve, { ask: false }))).toBe('denied');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a watch that may not ask waits for the answer to a prompt that is on screen', async () => {
  let answer;
  askInTurn(() => new Promise((resolve) => (answer = resolve)));
  let stopWatch;
  const result = new Promise((resolve) => (stopWatch = phoneLocation.watch(resolve, { ask: false })));
  await new Promise((resolve) => setImmediate(resolve));
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  answer();
  expect(await result).toMatchObject({ lat: 52.52 });
  stopWatch();
});

test('a watch that is stopped while it starts reports nothing, and still ends', async () => {
  const listener = jest.fn();
  phoneLocation.watch(listener, { ask: true })();
  await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
  expect(listener).not.toHaveBeenCalled();
});

test("the prompt waits until the camera's has been answered", async () => {
  let answerCamera;
  askInTurn(() => new Promise((resolve) => (answerCamera = resolve)));
  const reading = phoneLocation.read();
  await new Promise((resolve) => setImmediate(resolve));
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  answerCamera();
  expect(await reading).toMatchObject({ lat: 52.52 });
});
