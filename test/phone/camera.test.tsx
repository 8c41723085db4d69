import { render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { VisionCamera } from 'react-native-vision-camera';
import { phoneCamera } from '../../app/adapters/phone/camera';
import { camera, editing } from './native/camera';
import { moveApp, system } from './native/system';

const { Viewfinder } = phoneCamera;
let state;
const onChange = (next) => (state = next);

const untilReady = () => waitFor(() => expect(state).toHaveProperty('takePhoto'));

test('a photo is shrunk, and no copy of it stays on the phone', async () => {
  camera.photo = 'c21hbGw=';
  render(<Viewfinder onChange={onChange} />);
  await untilReady();

  expect(await state.takePhoto()).toBe('c21hbGw=');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.*large\.jpg$/));
  expect(editing.resize).toHaveBeenCalledWith({ width: 768 });
  expect(['large.jpg', 'small.jpg'].filter((name) => new File(Paths.cache, name).exists)).toEqual([]);
});

test('the camera is released in the background and when its screen closes', async () => {
  render(<Viewfinder onChange={onChange} />);
  await untilReady();
  moveApp('background');
  expect([camera.running, state]).toEqual([false, 'starting']);

  moveApp('active');
  await untilReady();
  screen.unmount();
  expect(camera.running).toBe(false);
});

test('a refusal is asked for once, and a permission given in Settings starts the camera', async () => {
  system.refuses = 'camera';
  render(<Viewfinder onChange={onChange} />);
  await waitFor(() => expect(state).toBe('denied'));
  moveApp('background');
  moveApp('active');
  expect([camera.running, state]).toEqual([false, 'denied']);

  moveApp('background');
  system.granted.camera = true;
  moveApp('active');
  await untilReady();
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('the camera is unavailable for as long as another app has it', async () => {
  render(<Viewfinder onChange={onChange} />);
  await untilReady();
  camera.events.InterruptionStarted('video-device-in-use-by-another-client');
  expect(state).toBe('unavailable');
  camera.events.InterruptionEnded();
  expect(state).toHaveProperty('takePhoto');
});
