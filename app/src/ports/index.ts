import type { AuthService, ServerAddress } from './auth';
import type { Camera } from './camera';
import type { Device, Files } from './device';
import type { Location } from './location';
import type { PushService } from './push';
import type { Storage } from './storage';

/** What an entry hands to `createApp`. */
export interface Services {
  server: ServerAddress;
  auth: AuthService;
  /** Absent in a browser, where the bell has to do. */
  push?: PushService;
  camera: Camera;
  location: Location;
  storage: Storage;
  files: Files;
  device: Device;
}
