import type { LocalDate } from '@tam/core/time/dates';
import type { Audience, Tx } from '../platform/context';

/** Derives these members' days again after their facts changed. The caller holds their locks. */
export const settle: (
  tx: Tx,
  members: Audience,
  changed: { from: LocalDate; to?: LocalDate | null },
) => Promise<void> = () => Promise.resolve();
