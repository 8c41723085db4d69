import { listen, prompt, system } from './system';

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({
    granted: !!system.granted.notifications,
    canAskAgain: system.granted.notifications === undefined,
  })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: await prompt('notifications') })),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[a-phone]' })),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn((listener) => listen('alertTapped', listener)),
};
