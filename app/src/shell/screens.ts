import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountScreens, meTab, signedOutScreens } from '../features/accounts/screens';
import { attendanceScreens } from '../features/attendance/screens';
import { checkInScreens, timeTab } from '../features/check-ins/screens';
import { companyScreens } from '../features/company/screens';
import { dailyScreens } from '../features/daily/screens';
import { leaveScreens } from '../features/leave/screens';
import { notificationScreens } from '../features/notifications/screens';
import { outboxScreens } from '../features/outbox/screens';
import { reportScreens } from '../features/reports/screens';
import { rewardScreens } from '../features/rewards/screens';
import { scheduleScreens } from '../features/schedule/screens';
import { sourceScreens } from '../features/sources/screens';
import { taskScreens, workTab } from '../features/tasks/screens';
import { teamScreens, teamTab } from '../features/team/screens';
import { todayTab } from '../features/today/screens';
import type { ParamsByName } from '../navigation/screens';

export const tabScreens = { ...todayTab, ...workTab, ...timeTab, ...teamTab, ...meTab };

/** These open on top of the tabs. */
export const stackedScreens = {
  ...accountScreens,
  ...attendanceScreens,
  ...checkInScreens,
  ...companyScreens,
  ...dailyScreens,
  ...leaveScreens,
  ...notificationScreens,
  ...outboxScreens,
  ...reportScreens,
  ...rewardScreens,
  ...scheduleScreens,
  ...sourceScreens,
  ...taskScreens,
  ...teamScreens,
};

export type TabName = keyof typeof tabScreens;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    interface RootParamList extends ParamsByName<typeof stackedScreens & typeof signedOutScreens> {
      Tabs: NavigatorScreenParams<ParamsByName<typeof tabScreens>>;
    }
  }
}
