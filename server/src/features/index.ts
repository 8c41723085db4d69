import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { attendance } from './attendance';
import { checkIns } from './check-ins';
import { company } from './company';
import { daily } from './daily';
import { leave } from './leave';
import { notifications } from './notifications';
import { reports } from './reports';
import { rewards } from './rewards';
import { schedule } from './schedule';
import { sources } from './sources';
import { tasks } from './tasks';
import { team } from './team';
import { today } from './today';

/** In the order of the minute tick: repeating work is made and days are settled before reminders go out. */
export const features: Feature[] = [
  accounts,
  company,
  schedule,
  tasks,
  sources,
  checkIns,
  attendance,
  leave,
  daily,
  rewards,
  reports,
  today,
  team,
  notifications,
];
