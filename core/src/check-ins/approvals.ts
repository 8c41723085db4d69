import { z } from 'zod';
import { checkInToReview } from './entities';

export const checkInApprovals = {
  /** Out of range or flagged: these count only once approved. */
  checkIns: z.array(checkInToReview),
  worthALook: z.array(checkInToReview),
};
export type CheckInApprovals = z.infer<z.ZodObject<typeof checkInApprovals>>;
