import { attendanceRoutes as routes } from '@tam/core/attendance/contract';
import { command, query, type Feature } from '../../platform/feature';
import { forDueMembers } from '../../settlement/due-members';
import { settle } from '../../settlement/settle';
import { cancelCorrection } from './cancel-correction';
import { confirmDay } from './confirm';
import { createCorrection, decideCorrection } from './corrections';
import { getDay, listDays } from './days';

export const attendance: Feature = {
  handlers: [
    query(routes.listAttendanceDays, listDays),
    query(routes.getAttendanceDay, getDay),
    command(routes.confirmAttendanceDay, confirmDay),
    command(routes.createCorrection, createCorrection),
    command(routes.decideCorrection, decideCorrection),
    command(routes.cancelCorrection, cancelCorrection),
  ],
  tick: (runtime) => forDueMembers(runtime, 'settleAt', settle),
};
