import type { PushService } from '@tam/app/src/ports/push';

/** Shows the device's own reminders, and never registers for push. */
export const localPush = (real: PushService): PushService => ({
  ...real,
  getToken: () => Promise.resolve(null),
});
