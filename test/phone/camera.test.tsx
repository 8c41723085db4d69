import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { AppState } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { phoneCamera } from '../../app/adapters/phone/camera';
import { Obstacle } from '../../app/src/features/check-ins/obstacle';
import { ServicesContext } from '../../app/src/sync/context';

// Vision Camera's own hooks and view run here. Only the native objects beneath them are stand-ins.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ createDeviceFactory: () => new Promise(() => {}) }) },
  getHostComponent: () => () => null,
  callback: (run) => run,
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

const { Viewfinder } = phoneCamera;
const subscription = { remove() {} };
const appStateListeners = new Set();
let running, events, state;
const onChange = (next) => (state = next);

function newFile(name) {
  const file = new File(Paths.cache, name);
  file.write('a picture');
  return file;
}

function createSession() {
  const session = {
    configure: async (connections) => connections.map(({ input }) => ({ input, configure: async () => {} })),
    async start() {
      running = true;
      events.Started();
    },
    stop: async () => (running = false),
  };
  for (const name of ['Started', 'Error', 'InterruptionStarted', 'InterruptionEnded']) {
    session[`addOn${name}Listener`] = (listener) => (events[name] = listener) && subscription;
  }
  return session;
}

const moveApp = (to) =>
  act(() => {
    AppState.currentState = to;
    appStateListeners.forEach((listener) => listener(to));
  });

const untilReady = () => waitFor(() => expect(state).toHaveProperty('takePhoto'));

beforeEach(() => {
  [running, events, state] = [false, {}, 'starting'];
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  Object.assign(VisionCamera, {
    cameraPermissionStatus: 'authorized',
    requestCameraPermission: jest.fn(async () => false),
    createCameraSession: async () => createSession(),
    createPreviewOutput: () => ({}),
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
    createPhotoOutput: () => ({
      capturePhotoToFile: async () => ({ filePath: newFile('large.jpg').uri.replace('file://', '') }),
    }),
  });
});

test('a photo is shrunk, and no copy of it stays on the phone', async () => {
  const image = {
    width: 3024,
    height: 4032,
    release() {},
    saveAsync: async () => ({ uri: newFile('small.jpg').uri, base64: 'c21hbGw=' }),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release() {} };
  ImageManipulator.manipulate = jest.fn(() => context);
  render(<Viewfinder onChange={onChange} />);
  await untilReady();

  expect(await state.takePhoto()).toBe('c21hbGw=');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.*large\.jpg$/));
  expect(context.resize).toHaveBeenCalledWith({ width: 768 });
  expect(['large.jpg', 'small.jpg'].filter((name) => new File(Paths.cache, name).exists)).toEqual([]);
});

test('the camera is released in the background and when its screen closes', async () => {
  render(<Viewfinder onChange={onChange} />);
  await untilReady();
  moveApp('background');
  expect([running, state]).toEqual([false, 'starting']);

  moveApp('active');
  await untilReady();
  screen.unmount();
  expect(running).toBe(false);
});

test('a refusal is asked for once, and a permission given in Settings starts the camera', async () => {
  VisionCamera.cameraPermissionStatus = 'denied';
  render(<Viewfinder onChange={onChange} />);
  await waitFor(() => expect(state).toBe('denied'));
  moveApp('background');
  moveApp('active');
  expect([running, state]).toEqual([false, 'denied']);

  moveApp('background');
  VisionCamera.cameraPermissionStatus = 'authorized';
  moveApp('active');
  await untilReady();
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('the camera is unavailable for as long as another app has it', async () => {
  render(<Viewfinder onChange={onChange} />);
  await untilReady();
  events.InterruptionStarted('video-device-in-use-by-another-client');
  expect(state).toBe('unavailable');
  events.InterruptionEnded();
  expect(state).toHaveProperty('takePhoto');
});

test("Acceptance 11: a denied camera is explained, with a link to the phone's settings", () => {
  const openSettings = jest.fn();
  render(
    <ServicesContext value={{ device: { openSettings } }}>
      <Obstacle need="camera" why="denied" />
    </ServicesContext>,
  );
  expect(screen.getByText(/needs a live photo/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});
