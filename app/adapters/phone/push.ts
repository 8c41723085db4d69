import type { PushService } from '../../src/ports/push';

export const phonePush: PushService = { getToken: () => Promise.resolve(null) };
