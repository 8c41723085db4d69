import { File, Paths } from 'expo-file-system';
import { prompt, system } from './system';

// Vision Camera's own hooks and view run in the tests. These stand in for the native objects beneath them.

export const camera = { running: false, events: {} as Record<string, (detail?: string) => void>, photo: '' };

function newFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write('a picture');
  return file;
}

function createSession() {
  const session = {
    configure: async (connections) => connections.map(({ input }) => ({ input, configure: async () => {} })),
    async start() {
      camera.running = true;
      camera.events.Started();
    },
    stop: async () => (camera.running = false),
  };
  for (const name of ['Started', 'Error', 'InterruptionStarted', 'InterruptionEnded']) {
    session[`addOn${name}Listener`] = (listener) => {
      camera.events[name] = listener;
      return { remove() {} };
    };
  }
  return session;
}

const cameraFactory = {
  get cameraPermissionStatus() {
    const granted = system.granted.camera;
    return granted === undefined ? 'not-determined' : granted ? 'authorized' : 'denied';
  },
  requestCameraPermission: jest.fn(() => prompt('camera')),
  createDeviceFactory: () => new Promise(() => {}),
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
  createPhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: newFile('large.jpg').uri.replace('file://', '') }),
  }),
};

export const nitroModules = {
  NitroModules: { createHybridObject: () => cameraFactory },
  getHostComponent: () => () => null,
  callback: (run) => run,
};

const image = {
  width: 3024,
  height: 4032,
  release() {},
  saveAsync: async () => ({ uri: newFile('small.jpg').uri, base64: camera.photo }),
};
export const editing = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release() {} };

export const imageManipulator = {
  ImageManipulator: { manipulate: jest.fn(() => editing) },
  SaveFormat: { JPEG: 'jpeg' },
};
