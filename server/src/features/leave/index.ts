import { leaveRoutes as routes } from '@tam/core/leave/contract';
import { command, query, type Feature } from '../../platform/feature';
import { getLeaveCalendar } from './calendar';
import { cancelLeave, decideLeave } from './decide';
import { adjustLeave, setLeaveAllowance } from './entitlements';
import {
  getLeaveBalance,
  getLeaveFacts,
  listLeaveAdjustments,
  listLeaveEntitlements,
  listLeaveRequests,
} from './queries';
import { requestLeave } from './request';

export const leave: Feature = {
  handlers: [
    query(routes.listLeaveRequests, listLeaveRequests),
    command(routes.requestLeave, requestLeave),
    command(routes.decideLeave, decideLeave),
    command(routes.cancelLeave, cancelLeave),
    query(routes.getLeaveBalance, getLeaveBalance),
    query(routes.getLeaveFacts, getLeaveFacts),
    query(routes.getLeaveCalendar, getLeaveCalendar),
    query(routes.listLeaveEntitlements, listLeaveEntitlements),
    command(routes.setLeaveAllowance, setLeaveAllowance),
    query(routes.listLeaveAdjustments, listLeaveAdjustments),
    command(routes.adjustLeave, adjustLeave),
  ],
};
