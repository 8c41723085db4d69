import { scheduleRoutes as routes } from '@tam/core/schedule/contract';
import { command, query, type Feature } from '../../platform/feature';
import {
  createShiftAssignment,
  deleteShiftAssignment,
  listShiftAssignments,
  updateShiftAssignment,
} from './assignments';
import { listDaysOff } from './days-off';
import { createHoliday, deleteHoliday, importHolidays, listHolidays, updateHoliday } from './holidays';
import { clearDayOverride, copyLastWeek, setDayOverride } from './overrides';
import { listHolidayPlaces, suggestHolidays } from './public-holidays';
import { getRoster } from './roster';
import { listShifts } from './shift-store';
import { createShift, deleteShift, updateShift } from './shifts';

const companyWide = { companyWide: true };

export const schedule: Feature = {
  handlers: [
    query(routes.listShifts, listShifts),
    command(routes.createShift, createShift, companyWide),
    command(routes.updateShift, updateShift, companyWide),
    command(routes.deleteShift, deleteShift, companyWide),
    query(routes.listShiftAssignments, listShiftAssignments),
    command(routes.createShiftAssignment, createShiftAssignment),
    command(routes.updateShiftAssignment, updateShiftAssignment),
    command(routes.deleteShiftAssignment, deleteShiftAssignment),
    query(routes.listHolidays, listHolidays),
    command(routes.createHoliday, createHoliday, companyWide),
    command(routes.updateHoliday, updateHoliday, companyWide),
    command(routes.deleteHoliday, deleteHoliday, companyWide),
    command(routes.importHolidays, importHolidays, companyWide),
    query(routes.listHolidayPlaces, (_read, input) => listHolidayPlaces(input)),
    query(routes.suggestHolidays, (_read, input) => suggestHolidays(input)),
    query(routes.getRoster, getRoster),
    command(routes.setDayOverride, setDayOverride),
    command(routes.clearDayOverride, clearDayOverride),
    command(routes.copyLastWeek, copyLastWeek, companyWide),
    query(routes.listDaysOff, listDaysOff),
  ],
};
