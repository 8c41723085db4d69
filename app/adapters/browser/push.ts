import type { PushService } from '../../src/ports/push';

export const browserPush: PushService = { getToken: () => Promise.resolve(null) };
