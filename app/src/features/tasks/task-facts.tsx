import type { Task } from '@tam/core/tasks/entities';
import { isOpen } from '@tam/core/tasks/moves';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { PriorityTag, SourceTag, StatusTag } from './tags';
import { useOverdue } from './use-overdue';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
});

export interface TaskFactsProps {
  task: Task;
  /** What the heading above the row already says. */
  under?: 'priority' | 'dueDate' | 'source' | 'assignee';
  /** It is on the plan of the day, so the streak hangs on it. */
  planned?: boolean;
}

/** The line under a task's title. It leaves out what is usual: mine, accepted, normal and due today. */
export function TaskFacts({ task, under, planned }: TaskFactsProps): ReactNode {
  const { member } = useMe();
  const nameOf = useNames();
  const today = useDate();
  const mine = task.assigneeId === member.id;
  const overdue = useOverdue(task);
  // The line is truncated at its end, so the parts go from the shortest to the longest.
  const facts = [
    under !== 'dueDate' &&
      isOpen(task) &&
      (under === 'source' || under === 'assignee' ? !overdue : task.dueDate > today) &&
      dateInWords(task.dueDate, today),
    mine
      ? task.creatorId !== member.id && `From ${nameOf(task.creatorId)}`
      : under !== 'assignee' && nameOf(task.assigneeId),
    under !== 'source' && task.sourceId && task.sourceName,
  ].filter(Boolean);

  return (
    <View style={styles.line}>
      {under !== 'source' && <SourceTag source={task.source} />}
      {planned && <Tag label="Planned" tone="info" />}
      {!(mine && ['accepted', 'done'].includes(task.status)) && <StatusTag status={task.status} />}
      {under !== 'priority' && isOpen(task) && task.priority !== 'normal' && (
        <PriorityTag priority={task.priority} />
      )}
      {overdue ? (
        <Text variant="tag" tone="bad">
          {overdue}
        </Text>
      ) : null}
      {facts.length > 0 && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {facts.join(' · ')}
        </Text>
      )}
    </View>
  );
}
