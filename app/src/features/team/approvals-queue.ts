import { APPROVAL_KINDS, type ApprovalKind, type Approvals } from '@tam/core/team/approvals';
import { isPending, type Unsent } from '../../sync/outbox-entries';
import type { Outcome } from '../../ui/outcome';

export type Subject<Kind extends ApprovalKind = ApprovalKind> = Approvals[Kind][number];

export interface Place {
  key: string;
  kind: ApprovalKind;
  subject: Subject;
  /** Null while it waits. */
  outcome: Outcome | null;
}

const dayId = ({ memberId, date }: { memberId?: string | null; date: string }): string =>
  `${memberId} ${date}`;
const idOf = (subject: Subject): string => ('id' in subject ? subject.id : dayId(subject));

function decisionsIn(write: Unsent): [id: string, Outcome][] {
  switch (write.route) {
    case 'decideLeave':
    case 'decideCheckIn':
    case 'decideCorrection':
      return [[write.input.id, write.input.status]];
    case 'approveCheckIns':
      return (write.answer?.items.map(({ id }) => id) ?? write.input.ids).map((id) => [id, 'approved']);
    case 'dismissCheckInWarnings':
      return [[write.input.id, 'dismissed']];
    case 'decideLateSync':
      return [[write.input.id, write.input.status === 'approved' ? 'accepted' : 'rejected']];
    case 'decideDispute':
      return [[write.input.id, write.input.status === 'approved' ? 'voided' : 'kept']];
    case 'confirmAttendanceDay':
      return [[dayId(write.input), 'confirmed']];
    case 'createCorrection':
      return [[dayId(write.input), 'fixed']];
    default:
      return [];
  }
}

const placesIn = (approvals: Approvals): Place[] =>
  APPROVAL_KINDS.flatMap((kind) =>
    approvals[kind].map((subject) => ({ key: `${kind} ${idOf(subject)}`, kind, subject, outcome: null })),
  );

/** Whatever was shown keeps its place, decided or not, and what is new joins the end: no card ever moves. */
export function advanceQueue(shown: Place[], approvals: Approvals, unsent: Unsent[]): Place[] {
  const decisions = new Map<string, Outcome>();
  for (const write of unsent) {
    for (const [id, outcome] of decisionsIn(write)) decisions.set(id, isPending(write) ? 'unsent' : outcome);
  }
  const places = new Map<string, Place>();
  for (const place of shown) {
    const wasDecidedHere = place.outcome !== null && place.outcome !== 'unsent';
    places.set(place.key, wasDecidedHere ? place : { ...place, outcome: 'gone' });
  }
  for (const place of placesIn(approvals)) places.set(place.key, place);
  return [...places.values()].map((place) => ({
    ...place,
    outcome: decisions.get(idOf(place.subject)) ?? place.outcome,
  }));
}

/** Splits a queue where its kind changes. */
export function runsOf(queue: Place[]): { kind: ApprovalKind; places: Place[] }[] {
  const runs: ReturnType<typeof runsOf> = [];
  for (const place of queue) {
    const last = runs.at(-1);
    if (last?.kind === place.kind) last.places.push(place);
    else runs.push({ kind: place.kind, places: [place] });
  }
  return runs;
}
