import { alertData, PUSH_CHANNEL, type AlertData } from '@tam/core/notifications/push';
import type { Reminder } from '@tam/core/notifications/reminders';
import * as Notifications from 'expo-notifications';
import type { PushService } from '../../src/ports/push';
import { askInTurn } from './ask-in-turn';

const dataOf = ({ request }: Notifications.Notification): AlertData | undefined =>
  alertData.safeParse(request.content.data).data;

/** Android asks for permission only once a channel exists. */
const createChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: 'Tasks and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

async function reschedule(reminders: Reminder[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { key, link, title, body, at } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { title, body, data: { key, link }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.parse(at),
        channelId: PUSH_CHANNEL,
      },
    });
  }
}

export function createPhonePush(): PushService {
  const alerted = new Set<string>();
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const key = dataOf(notification)?.key ?? notification.request.identifier;
      const isFirst = !alerted.has(key);
      alerted.add(key);
      return Promise.resolve({
        shouldShowBanner: isFirst,
        shouldShowList: isFirst,
        shouldPlaySound: isFirst,
        shouldSetBadge: false,
      });
    },
  });

  let currentReminders: Reminder[] | undefined;
  let isScheduled = false;
  let scheduling = Promise.resolve();
  function scheduleReminders(reminders: Reminder[]): Promise<void> {
    if (isScheduled && JSON.stringify(reminders) === JSON.stringify(currentReminders)) return scheduling;
    currentReminders = reminders;
    isScheduled = true;
    // This can fail without the notification permission. The next call then retries.
    scheduling = scheduling
      .then(() => reschedule(reminders))
      .catch(() => {
        isScheduled = false;
      });
    return scheduling;
  }

  let hasPrompted = false;
  let needsReschedule = false;
  async function requestPermission(): Promise<boolean> {
    await createChannel();
    // `status` is unusable: Android reports a permission that was never requested as denied.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return true;
    needsReschedule = true;
    if (!canAskAgain || hasPrompted) return false;
    hasPrompted = true;
    return (await askInTurn(Notifications.requestPermissionsAsync)).granted;
  }

  return {
    schedule: scheduleReminders,
    async isAllowed() {
      const granted = await requestPermission();
      // iOS may drop reminders that were scheduled before the permission was granted.
      if (granted && needsReschedule) {
        needsReschedule = false;
        isScheduled = false;
        if (currentReminders) await scheduleReminders(currentReminders);
      }
      return granted;
    },
    // A build with no EAS project id, and a phone with no network, can get no token.
    getToken: () =>
      Notifications.getExpoPushTokenAsync().then(
        ({ data }) => data,
        () => null,
      ),
    onOpen(listener) {
      function follow(response: Notifications.NotificationResponse | null): void {
        const link = response && dataOf(response.notification)?.link;
        if (!link) return;
        Notifications.clearLastNotificationResponse();
        listener(link);
      }
      follow(Notifications.getLastNotificationResponse());
      const taps = Notifications.addNotificationResponseReceivedListener(follow);
      return () => taps.remove();
    },
    async clear() {
      alerted.clear();
      await scheduleReminders([]);
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
