import type { AuditKind, Change } from '@tam/core/company/audit';
import type { Role } from '@tam/core/company/roles';
import type { Rules } from '@tam/core/company/rules';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { Generated } from 'kysely';
import type { Json } from '../sql';

export interface CompanyTables {
  companies: {
    id: string;
    name: string;
    inviteCode: string;
    timezone: string;
    planDeadline: string;
    reportDeadline: string;
    lateGraceMin: number;
    streakRewardDays: number;
    streakRewardPoints: number;
    missingPlanPoints: number;
    latePlanPoints: number;
    missingReportPoints: number;
    lateReportPoints: number;
    lateCheckinPoints: number;
    overtimeWeeklyMin: number | null;
    leaveDaysPerYear: Generated<number>;
    carryOverMaxDays: Generated<number>;
    warningsFlag: Generated<boolean>;
    browserCheckIns: Generated<'allow' | 'review' | 'off'>;
    photoKeepDays: number | null;
    lockedThrough: LocalDate | null;
    createdAt: Instant;
  };
  rule_versions: {
    companyId: string;
    validFrom: LocalDate;
    rules: Json<Rules>;
  };
  members: {
    id: string;
    companyId: string;
    authUid: string;
    name: string;
    role: Role;
    managerId: string | null;
    points: Generated<number>;
    currentStreak: Generated<number>;
    bestStreak: Generated<number>;
    active: Generated<boolean>;
    clocksIn: Generated<boolean>;
    plansDaily: Generated<boolean>;
    joinedAt: Instant;
    startDate: LocalDate;
    endDate: LocalDate | null;
  };
  duty_versions: {
    companyId: string;
    memberId: string;
    validFrom: LocalDate;
    clocksIn: boolean;
    plansDaily: boolean;
  };
  away_spells: {
    seq: Generated<number>;
    companyId: string;
    memberId: string;
    leftAt: Instant;
    backAt: Instant | null;
  };
  workplaces: {
    id: string;
    seq: Generated<number>;
    companyId: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    createdAt: Instant;
    archivedAt: Instant | null;
  };
  audit_entries: {
    seq: Generated<number>;
    companyId: string;
    actorId: string;
    at: Instant;
    kind: AuditKind;
    summary: string;
    memberId: string | null;
    changes: Json<Change[]>;
    reason: string | null;
  };
}
