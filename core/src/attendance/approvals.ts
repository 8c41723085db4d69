import { z } from 'zod';
import { attendanceDay, correction } from './entities';

/** Attendance's part of Approvals. A correction comes with the periods that it would replace. */
export const attendanceApprovals = {
  corrections: z.array(correction.extend({ recorded: attendanceDay.shape.periods })),
  days: z.array(attendanceDay),
};
export type AttendanceApprovals = z.infer<z.ZodObject<typeof attendanceApprovals>>;
