import { refused } from '../contract/problem';
import { minutesBetween } from '../time/instants';
import { dateInWords } from '../time/words';
import { localTime } from '../time/zones';
import type { Claim, DailyPlan, PlanChange } from './entities';
import { planContent, type Candidate } from './plan-rules';
import { owedTasks, wasDone, type Planned } from './planned-tasks';
import {
  claimAfter,
  isOutdated,
  judgedAt,
  timesAfter,
  TRUSTED_WAIT_MIN,
  type Sending,
  type Submitted,
} from './sending';
import { timeliness } from './timeliness';

interface Outcome {
  plan: Planned & Submitted;
  claim: Claim<PlanChange> | null;
}

const isInTime = ({ day }: Sending, at: string): boolean => timeliness(day, 'plan', at) === 'on_time';

/** Changes that queued up behind a plan, and arrive late together with it, are as good as that plan. */
function canChange(sending: Sending, { submittedAt }: Submitted): boolean {
  const cameWithIt =
    !isInTime(sending, submittedAt) && minutesBetween(submittedAt, sending.arrivedAt) <= TRUSTED_WAIT_MIN;
  return isInTime(sending, cameWithIt ? sending.actedAt : judgedAt(sending));
}

/** A change to a frozen plan is held for a reviewer if it was made in time and would spare the member a task. */
function heldChange(sending: Sending, asked: Candidate[], frozen: DailyPlan): PlanChange {
  const { day, actedAt } = sending;
  const dropped = owedTasks(frozen).filter(
    (task) => !wasDone(task) && !asked.some(({ id }) => id === task.id),
  );
  if (dropped.length === 0 || !isInTime(sending, actedAt)) {
    const deadline = localTime(day.planDueAt, day.rules.timezone);
    throw refused(
      'plan_frozen',
      `The plan for ${dateInWords(day.date)} could be changed only until ${deadline}.`,
    );
  }
  return {
    taskIds: planContent(sending, asked, frozen).taskIds,
    droppedTitles: dropped.map(({ title }) => title),
  };
}

/** A plan once these tasks have been asked for, and what is left for a reviewer to accept. */
export function planAfter(
  sending: Sending,
  asked: Candidate[],
  earlier: (DailyPlan & Submitted) | undefined,
  claim: Outcome['claim'],
): Outcome {
  const times = timesAfter(sending, 'plan', earlier);
  const outcome = ({ taskIds, excusedTaskIds }: Planned, held: PlanChange | null = null): Outcome => ({
    plan: { taskIds, excusedTaskIds, ...times },
    claim: claimAfter(sending, 'plan', { ...times, held }, claim),
  });
  if (earlier && isOutdated(sending, earlier)) return outcome(earlier, claim?.held);
  if (earlier && !canChange(sending, earlier)) return outcome(earlier, heldChange(sending, asked, earlier));
  return outcome(planContent(sending, asked, earlier));
}
