import type { CheckInStatus, CheckInType, Client, Reason, Warning } from '@tam/core/check-ins/entities';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';

export interface CheckInTables {
  check_ins: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    type: CheckInType;
    at: Instant;
    deviceAt: Instant | null;
    receivedAt: Instant;
    lat: number;
    lng: number;
    accuracyM: number | null;
    mockLocation: boolean;
    workplaceId: string;
    workplaceName: string;
    radiusM: number;
    distanceM: number;
    photoPath: string | null;
    photoHash: string;
    pickedAsReference: Generated<boolean>;
    client: Client | null;
    deviceId: string | null;
    note: string | null;
    status: CheckInStatus;
    reasons: Generated<Reason[]>;
    warnings: Generated<Warning[]>;
    worthALook: Generated<boolean>;
    reviewerId: string | null;
    decidedAt: Instant | null;
    decisionReason: string | null;
    selfApproved: Generated<boolean>;
  };
}
