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
  first: boolean;
}

function groupOf(task: Task, by: Grouping, { timezone }: Viewpoint): string | null {
  switch (by) {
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

export function withHeadings(tasks: Task[], by: Grouping, viewpoint: Viewpoint): (Task | Heading)[] {
  let previous: string | null = null;
  return tasks.flatMap((task, index) => {
    const id = groupOf(task, by, viewpoint);
    if (!id || id === previous) return task;
    previous = id;
    const heading = by === 'dueDate' || by === 'completion' ? dateInWords(id, viewpoint.today) : id;
    const tone = by === 'priority' ? PRIORITY_TONES[task.priority] : 'muted';
    return [{ id, heading, tone, first: index === 0 }, task];
  });
}

export const GroupHeading = memo(function GroupHeading({ heading, tone, first }: Heading): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone={tone}
      style={{ paddingTop: first ? 0 : space.md, paddingBottom: space.xs }}
    >
      {heading}
    </Text>
  );
});
