import type { Task } from '@tam/core/tasks/entities';
import type { Viewpoint } from '@tam/core/tasks/lists';
import { isOpen } from '@tam/core/tasks/moves';
import { PRIORITY_NAMES, STATUS_NAMES } from '@tam/core/tasks/words';
import { dateInWords } from '@tam/core/time/words';
import { localDate } from '@tam/core/time/zones';
import { memo, type ReactElement } from 'react';
import { Text } from '../../ui/text';
import { space, type Tone } from '../../ui/theme';
import { PRIORITY_TONES } from './tags';

export type Grouping = 'priority' | 'dueDate' | 'completion' | 'status' | 'none';

interface Heading {
  id: string;
  heading: string;
  tone: Tone;
  isFirst: boolean;
}

function getGroupId(task: Task, grouping: Grouping, { timezone }: Viewpoint): string | null {
  switch (grouping) {
    case 'priority':
      return PRIORITY_NAMES[task.priority];
    case 'dueDate':
      return task.dueDate;
    case 'completion':
      return task.completedAt && localDate(task.completedAt, timezone);
    case 'status':
      return isOpen(task) ? 'Open' : STATUS_NAMES[task.status];
    case 'none':
      return null;
  }
}

export function insertHeadings(tasks: Task[], grouping: Grouping, viewpoint: Viewpoint): (Task | Heading)[] {
  let previousId: string | null = null;
  return tasks.flatMap((task, index) => {
    const id = getGroupId(task, grouping, viewpoint);
    if (!id || id === previousId) return task;
    previousId = id;
    const heading =
      grouping === 'dueDate' || grouping === 'completion' ? dateInWords(id, viewpoint.today) : id;
    const tone = grouping === 'priority' ? PRIORITY_TONES[task.priority] : 'muted';
    return [{ id, heading, tone, isFirst: index === 0 }, task];
  });
}

export const GroupHeading = memo(function GroupHeading({ heading, tone, isFirst }: Heading): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone={tone}
      style={{ paddingTop: isFirst ? 0 : space.md, paddingBottom: space.xs }}
    >
      {heading}
    </Text>
  );
});
