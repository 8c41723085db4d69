import { attendanceRoutes as routes } from '@tam/core/attendance/contract';
import { command, query, type Feature } from '../../platform/feature';
import { settleDue } from '../../settlement/settle-due';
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
  ],
  tick: settleDue,
};
