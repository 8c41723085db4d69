import { setTimeout } from 'node:timers/promises';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Settings } from './settings';

export const PUSH_CHUNK = Expo.pushNotificationChunkSizeLimit;

export interface PushSender {
  /** Sends one chunk, and gives a ticket for each message. */
  send(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]>;
  receipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt>>;
}

export function expoPush(
  { EXPO_ACCESS_TOKEN }: Pick<Settings, 'EXPO_ACCESS_TOKEN'>,
  timeoutMs = 30_000,
): PushSender {
  /** The SDK has no timeout, and a request that hangs keeps one of its client's few slots, so each gets its own. */
  function call<Answer>(request: (expo: Expo) => Promise<Answer>): Promise<Answer> {
    const timeUp = setTimeout(timeoutMs, undefined, { ref: false }).then(() => {
      throw new Error("Expo's push service did not answer in time.");
    });
    return Promise.race([request(new Expo({ accessToken: EXPO_ACCESS_TOKEN })), timeUp]);
  }
  return {
    send: (messages) => call((expo) => expo.sendPushNotificationsAsync(messages)),
    receipts: (ticketIds) => call((expo) => expo.getPushNotificationReceiptsAsync(ticketIds)),
  };
}
