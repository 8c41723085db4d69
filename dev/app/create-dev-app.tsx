import type { Services } from '@tam/app/src/ports';
import { createApp } from '@tam/app/src/shell/create-app';
import { createApi } from '@tam/app/src/sync/api';
import { accountRoutes, type Me } from '@tam/core/accounts/contract';
import type { ComponentType } from 'react';
import { DevPanel } from './dev-panel';
import { localPush } from './local-push';
import { simulatedCamera } from './simulated-camera';
import { simulatedLocation } from './simulated-location';

const BERLIN = { lat: 52.52, lng: 13.405 };

/** The real app, signed in to the real server, with stand-ins for what a desk lacks. */
export function createDevApp(real: Services): ComponentType {
  async function me(): Promise<Me | undefined> {
    const [url, token] = [real.server.get(), real.auth.getToken()];
    return url && token
      ? createApi({ url, token })(accountRoutes.getMe, {}).catch(() => undefined)
      : undefined;
  }
  const services: Services = {
    ...real,
    push: real.push && localPush(real.push),
    camera: simulatedCamera(real.camera),
    location: simulatedLocation(real.location, async () => (await me())?.workplaces[0] ?? BERLIN),
  };
  return createApp(
    services,
    <DevPanel server={real.server} zone={async () => (await me())?.company.timezone ?? 'UTC'} />,
  );
}
