import * as Notifications from 'expo-notifications';
import { createPhonePush } from '../../app/adapters/phone/push';

const plan = {
  key: 'plan-reminder:2027-02-01',
  link: '/plan',
  title: 'Plan your day',
  body: '',
  at: '2027-02-01T08:00:00.000Z',
};
const arrival = (identifier, data) => ({ request: { identifier, content: { data } } });

test('permission is asked for once, and a later yes in Settings is noticed', async () => {
  const push = createPhonePush();
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect([await push.isAllowed(), await push.isAllowed()]).toEqual([false, false]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await push.isAllowed()).toBe(true);
});

test('a build with push not set up has no token, and does not fail', async () => {
  Notifications.getExpoPushTokenAsync
    .mockRejectedValueOnce(new Error('No projectId'))
    .mockResolvedValueOnce({ data: 'token' });
  const push = createPhonePush();
  expect([await push.getToken(), await push.getToken()]).toEqual([null, 'token']);
});

test('reminders are scheduled once, and cancelled when their work is submitted', async () => {
  const push = createPhonePush();
  await Promise.all([push.schedule([plan]), push.schedule([plan])]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: plan.key, trigger: { date: Date.parse(plan.at) } }],
  ]);
  await push.schedule([]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(2);
});

test('reminders that were scheduled before the permission was granted are scheduled again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  const push = createPhonePush();
  await push.schedule([plan]);
  Notifications.scheduleNotificationAsync.mockClear();

  await push.isAllowed();

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: plan.key }]]);
});

test('in the foreground, a local reminder and its push alert once between them', async () => {
  createPhonePush();
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification(arrival('local', plan))).toMatchObject({ shouldShowBanner: true });
  expect(await handleNotification(arrival('push', plan))).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

test('the alert that started the app opens its item, and so does each later tap', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: arrival('a', { key: 'a', link: '/tasks/1' }),
  });
  const open = jest.fn();
  createPhonePush().onOpen(open);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({
    notification: arrival('b', plan),
  });
  expect(open.mock.calls).toEqual([['/tasks/1'], ['/plan']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
