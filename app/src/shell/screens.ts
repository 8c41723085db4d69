import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Role } from '@tam/core/company/roles';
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
import type { ParamsByName, Screens } from '../navigation/screens';
import { NotFoundScreen } from './not-found-screen';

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
  NotFound: { path: '*', component: NotFoundScreen },
};

export type TabName = keyof typeof tabScreens;

interface OpenScreen {
  name: string;
  params?: object;
}

const SCREENS: Screens = { ...tabScreens, ...stackedScreens };

export const lowestRoleFor = (name: string): Role => SCREENS[name]?.role ?? 'employee';

/** True of a screen that shows a chosen member's records in place of one's own. */
export const isAboutSomeone = ({ name, params = {} }: OpenScreen): boolean =>
  'memberId' in params && lowestRoleFor(name) === 'employee';

/** True if the path of screen `name` is under that of `parentName`, as `admin/holidays` is under `admin`. */
export const isChildScreen = (name: string, parentName: string): boolean =>
  SCREENS[name]?.path.startsWith(`${SCREENS[parentName]?.path}/`) ?? false;

const HOMES: [TabName, Screens][] = [
  ['Today', { CheckIn: checkInScreens.CheckIn }],
  ['Work', sourceScreens],
  ['Time', { ...attendanceScreens, ...checkInScreens, ...leaveScreens, ...scheduleScreens }],
  ['Me', { ...accountScreens, ...rewardScreens }],
];

/** The tab from which people usually reach a screen. */
export function homeTabOf(screen: OpenScreen): TabName {
  const role = lowestRoleFor(screen.name);
  if (role === 'admin') return 'Me';
  if (role === 'manager' || isAboutSomeone(screen)) return 'Team';
  return HOMES.find(([, screens]) => screen.name in screens)?.[0] ?? 'Today';
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    interface RootParamList extends ParamsByName<typeof stackedScreens & typeof signedOutScreens> {
      Tabs: NavigatorScreenParams<ParamsByName<typeof tabScreens>>;
    }
  }
}
