import type { Reminder } from '@tam/core/notifications/reminders';

export interface PushService {
  /** Asks the user at most once while the app runs. */
  isAllowed(): Promise<boolean>;
  /** The Expo push token, or null where push is not set up. */
  getToken(): Promise<string | null>;
  /** Makes these the only reminders that the device has scheduled. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** Hears the link of each alert that the user taps, the one that started the app included. */
  onOpen(listener: (link: string) => void): () => void;
  /** Leaves nothing of this member's for the next person on the device. */
  clear(): Promise<void>;
}
