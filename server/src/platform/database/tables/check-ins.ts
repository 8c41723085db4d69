import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';

export interface CheckInTables {
  check_ins: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    type: 'in' | 'out';
    at: Instant;
    deviceAt: Instant | null;
    receivedAt: Instant;
    lat: number;
    lng: number;
    accuracyM: number | null;
    workplaceId: string | null;
    distanceM: number;
    photoPath: string | null;
    mockLocation: boolean;
    status: 'accepted' | 'out_of_range' | 'flagged' | 'approved' | 'rejected';
    reviewerId: string | null;
    decidedAt: Instant | null;
    decisionReason: string | null;
  };
}
