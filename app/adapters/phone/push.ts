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

  let asked = false;
  let scheduled: string | undefined;
  let scheduling = Promise.resolve();
  function schedule(reminders: Reminder[]): Promise<void> {
    const wanted = JSON.stringify(reminders);
    if (wanted === scheduled) return scheduling;
    scheduled = wanted;
    // With notifications denied this can fail, and is then tried again at the next change.
    scheduling = scheduling.then(() => reschedule(reminders)).catch(() => (scheduled = undefined));
    return scheduling;
  }

  return {
    schedule,
    async isAllowed() {
      await createChannel();
      const known = await Notifications.getPermissionsAsync();
      // Android reports a permission that was never asked for as denied, so the status tells nothing.
      if (known.granted || !known.canAskAgain || asked) return known.granted;
      asked = true;
      return (await askInTurn(Notifications.requestPermissionsAsync)).granted;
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
      await schedule([]);
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
