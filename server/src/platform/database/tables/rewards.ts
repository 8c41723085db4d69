import type { DisciplineRecord, Dispute, ExcusedDay, Reward } from '@tam/core/rewards/entities';
import type { Generated } from 'kysely';

interface Stored {
  seq: Generated<number>;
  companyId: string;
}

export interface RewardTables {
  rewards: Reward & Stored;
  discipline_records: Omit<DisciplineRecord, 'dispute'> & Stored;
  disputes: Dispute & Stored;
  excused_days: ExcusedDay & { companyId: string };
}
