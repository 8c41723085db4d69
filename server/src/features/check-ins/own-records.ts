import type { FileAnswer } from '@tam/core/contract/route';
import type { Read } from '../../platform/context';
import { inCompany } from '../../platform/database/sql';

/** The tables whose rows are each about one member, by their name in the export. */
const RECORDS = {
  timeAway: 'away_spells',
  duties: 'duty_versions',
  checkIns: 'check_ins',
  attendanceDays: 'attendance_days',
  corrections: 'corrections',
  dayConfirmations: 'day_confirmations',
  shiftAssignments: 'shift_assignments',
  dayOverrides: 'day_overrides',
  leaveRequests: 'leave_requests',
  leaveAllowances: 'leave_allowances',
  leaveAdjustments: 'leave_adjustments',
  dailyPlans: 'daily_plans',
  dailyReports: 'daily_reports',
  lateSyncs: 'late_syncs',
  rewards: 'rewards',
  disciplineRecords: 'discipline_records',
  excusedDays: 'excused_days',
  disputes: 'disputes',
  notifications: 'notifications',
} as const;

const INTERNAL_COLUMNS = new Set([
  'seq',
  'key',
  'photoHash',
  'pickedAsReference',
  'searchText',
  'openFrom',
  'settleAt',
  'remindAt',
]);

export async function exportOwnRecords({ db, companyId, actor, now, today }: Read): Promise<FileAnswer> {
  const records: Record<string, unknown> = {
    exportedAt: now,
    member: await db
      .selectFrom('members')
      .innerJoin('accounts', 'accounts.authUid', 'members.authUid')
      .selectAll('members')
      .select('email')
      .where('id', '=', actor.id)
      .executeTakeFirst(),
    tasks: await db
      .selectFrom('tasks')
      .selectAll()
      .where(inCompany(companyId))
      .where((task) =>
        task.or([
          task('assigneeId', '=', actor.id),
          task('creatorId', '=', actor.id).and('creatorId', '<>', task.ref('assigneeId')),
        ]),
      )
      .execute(),
    taskComments: await db.selectFrom('task_comments').selectAll().where('authorId', '=', actor.id).execute(),
  };
  for (const [name, table] of Object.entries(RECORDS)) {
    records[name] = await db.selectFrom(table).selectAll().where('memberId', '=', actor.id).execute();
  }
  const withoutInternals = (key: string, value: unknown): unknown =>
    INTERNAL_COLUMNS.has(key) ? undefined : value;
  return { content: JSON.stringify(records, withoutInternals, 2), filename: `my-records-${today}.json` };
}
