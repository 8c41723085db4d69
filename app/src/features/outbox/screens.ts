import type { Screens } from '../../navigation/screens';
import { OutboxScreen } from './outbox-screen';

export const outboxScreens = {
  Outbox: { path: 'outbox', component: OutboxScreen },
} as const satisfies Screens;
