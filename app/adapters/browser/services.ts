import type { Services } from '../../src/ports';
import { serverAuth } from '../common/auth';
import { anyDevice } from '../common/device';
import { browserCamera } from './camera';
import { browserFiles } from './files';
import { holdFocus, onKeyDown } from './keyboard';
import { browserLocation } from './location';
import { browserStorage } from './storage';

function addUnloadGuard(): () => void {
  const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}

export function browserServices(serverUrl: string): Services {
  const server = { get: () => serverUrl };
  document.addEventListener('keydown', onKeyDown, { capture: true });
  return {
    server,
    auth: serverAuth(server, browserStorage.values, browserStorage.values),
    camera: browserCamera,
    location: browserLocation,
    storage: browserStorage,
    files: browserFiles,
    device: { ...anyDevice, kind: 'browser', addUnloadGuard, holdFocus },
  };
}
