import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking } from 'react-native';
import type { Services } from '../../src/ports';
import type { ServerAddress } from '../../src/ports/auth';
import { serverAuth } from '../common/auth';
import { anyDevice } from '../common/device';
import { phoneCamera } from './camera';
import { phoneFiles } from './files';
import { phoneLocation } from './location';
import { createPhonePush } from './push';
import { openPhoneStorage, phoneSecrets } from './storage';

export function phoneServices(): Services {
  const storage = openPhoneStorage();
  const server: ServerAddress = {
    get: () => storage.values.getString('server') ?? null,
    set: (url) => storage.values.set('server', url),
  };
  return {
    server,
    auth: serverAuth(server, phoneSecrets, storage.values),
    push: createPhonePush(),
    camera: phoneCamera,
    location: phoneLocation,
    storage,
    files: phoneFiles,
    device: {
      ...anyDevice,
      kind: 'phone',
      openSettings: () => Linking.openSettings(),
      buzz: () => void impactAsync(ImpactFeedbackStyle.Light),
    },
  };
}
