import type { DailyPlan, PlannedTask, ReportItem } from '@tam/core/daily/entities';
import { isLeftFor, wasDone } from '@tam/core/daily/planned-tasks';
import type { ReactNode } from 'react';
import { Row } from '../../ui/row';
import { Tag } from '../../ui/tag';
import type { Tone } from '../../ui/theme';

function markOf(plan: DailyPlan, task: PlannedTask, item?: ReportItem): { label: string; tone?: Tone } {
  if (plan.excusedTaskIds.includes(task.id)) return { label: 'Excused', tone: 'info' };
  if (item?.done ?? wasDone(task)) return { label: 'Done', tone: 'good' };
  return !item && isLeftFor(plan.memberId, task) ? { label: 'To do' } : { label: 'Not done', tone: 'bad' };
}

/** A plan's tasks as rows: as a report has them, or with no report as they stand now. */
export function PlannedList({ plan, items }: { plan: DailyPlan; items?: ReportItem[] }): ReactNode {
  const planned = plan.tasks.map((task) => {
    const item = items?.find(({ taskId }) => taskId === task.id);
    return (
      <Row
        key={task.id}
        title={(item ?? task).title}
        detail={item?.note}
        value={<Tag {...markOf(plan, task, item)} />}
      />
    );
  });
  // A report that waited on a phone may answer another version of the plan.
  const unplanned = (items ?? [])
    .filter(({ taskId }) => !plan.taskIds.includes(taskId))
    .map(({ taskId, title, note }) => (
      <Row key={taskId} title={title} detail={note} value={<Tag label="Not in the plan" />} />
    ));
  return [...planned, ...unplanned];
}
