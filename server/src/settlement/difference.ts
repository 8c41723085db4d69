import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Submission } from '@tam/core/daily/entities';
import type { Badge, TalliedDay } from '@tam/core/settlement/tally';
import { voidReason } from '@tam/core/settlement/void-reason';
import type { LocalDate } from '@tam/core/time/dates';
import type { Instant } from '@tam/core/time/instants';
import type { LateFlag, Ledger, Progress, StoredBadge, StoredRecord } from './load-ledgers';
import type { Replay } from './replay';

interface Rows<Row> {
  saved: Row[];
  removed: Row[];
}

/** What must be written so that a member's stored rows equal a replay, and what in that is news to them. */
export interface Difference {
  memberId: string;
  days: Rows<TalliedDay>;
  records: Rows<StoredRecord>;
  badges: Rows<StoredBadge>;
  plans: LateFlag[];
  reports: LateFlag[];
  /** Null where nothing in it changed. */
  progress: Progress | null;
  standingChanged: boolean;
  newPenalties: StoredRecord[];
  newBadges: StoredBadge[];
}

function rowsBetween<Row>(stored: Row[], wanted: Row[], key: keyof Row): Rows<Row> {
  const storedByKey = new Map(stored.map((row) => [row[key], row]));
  const wantedKeys = new Set(wanted.map((row) => row[key]));
  return {
    saved: wanted.filter((row) => !isDeepStrictEqual(row, storedByKey.get(row[key]))),
    removed: stored.filter((row) => !wantedKeys.has(row[key])),
  };
}

const stands = (record: StoredRecord): boolean => record.voidedAt === null;

const pointsOf = (rows: { points: number }[]): number => rows.reduce((sum, row) => sum + row.points, 0);

const notAmong = <Row extends { id: string }>(rows: Row[], known: Row[]): Row[] =>
  rows.filter((row) => !known.some(({ id }) => id === row.id));

/** A reviewer's void is final. A record whose cause goes is voided, and stands again if the cause comes back. */
function wantedRecords(stored: StoredRecord[], { settled, factsOn }: Replay, now: Instant): StoredRecord[] {
  const caused = settled.flatMap(({ attendance: { date }, penalties }) =>
    penalties.map((penalty) => {
      const known = stored.find((record) => record.date === date && record.kind === penalty.kind);
      if (known?.voidedBy) return known;
      const { id, at } = known ?? { id: randomUUID(), at: now };
      return { id, at, date, ...penalty, voidedAt: null, voidedBy: null, voidReason: null };
    }),
  );
  // Nothing is kept of a day that does not exist, or of a judgement that the clock was set back past.
  const uncaused = notAmong(stored, caused)
    .filter((record) => factsOn(record.date).day.employed && (record.at <= now || record.voidedBy))
    .map((record) =>
      stands(record)
        ? { ...record, voidedAt: now, voidReason: voidReason(factsOn(record.date), record.kind) }
        : record,
    );
  return [...caused, ...uncaused];
}

/** A repair may move a badge to another day. It stays the same badge, and is not celebrated again. */
function wantedBadges(stored: StoredBadge[], earned: Badge[], now: Instant): StoredBadge[] {
  const onDateOf = (badge: Badge) => (other: Badge) => other.date === badge.date;
  const displaced = stored.filter((badge) => !earned.some(onDateOf(badge)));
  return earned.map((badge) => {
    const { id, at } = stored.find(onDateOf(badge)) ?? displaced.shift() ?? { id: randomUUID(), at: now };
    return { id, at, ...badge };
  });
}

function wrongLateFlags(ledger: Ledger, { settled }: Replay, kind: Submission): LateFlag[] {
  return ledger[`${kind}s`].flatMap(({ id, date, late }) =>
    settled.some((day) => day.attendance.date === date && day.late[kind] !== late)
      ? [{ id, late: !late }]
      : [],
  );
}

export function differenceOf(ledger: Ledger, replayed: Replay, now: Instant): Difference {
  const wasReplayed = (row: { date: LocalDate }): boolean => row.date >= replayed.from;
  const [oldRecords, oldBadges] = [ledger.records.filter(wasReplayed), ledger.badges.filter(wasReplayed)];
  const records = wantedRecords(oldRecords, replayed, now);
  const badges = wantedBadges(oldBadges, replayed.badges, now);
  const [stood, standing] = [oldRecords.filter(stands), records.filter(stands)];

  const points = ledger.points + pointsOf([...standing, ...badges]) - pointsOf([...stood, ...oldBadges]);
  const progress = { ...ledger.progress, ...replayed.progress, points };
  return {
    memberId: ledger.memberId,
    days: rowsBetween(ledger.days.filter(wasReplayed), replayed.days, 'date'),
    records: rowsBetween(oldRecords, records, 'id'),
    badges: rowsBetween(oldBadges, badges, 'id'),
    plans: wrongLateFlags(ledger, replayed, 'plan'),
    reports: wrongLateFlags(ledger, replayed, 'report'),
    progress: isDeepStrictEqual(progress, ledger.progress) ? null : progress,
    standingChanged: (['points', 'currentStreak', 'bestStreak'] as const).some(
      (figure) => progress[figure] !== ledger.progress[figure],
    ),
    newPenalties: notAmong(standing, stood),
    newBadges: notAmong(badges, oldBadges),
  };
}
