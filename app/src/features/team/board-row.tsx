import { useNavigation } from '@react-navigation/native';
import { isBehind } from '@tam/core/team/board';
import type { BoardEntry } from '@tam/core/team/entities';
import { clockingInWords } from '@tam/core/team/words';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { Avatar } from '../../ui/avatar';
import { Inline, Stack } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { PresenceTag, SubmissionTag } from './tags';

function workTags({ plan, report, plannedTasks, doneTasks, overdueTasks }: BoardEntry): ReactNode[] {
  const progress = `${doneTasks} of ${plannedTasks} done`;
  return [
    plannedTasks > 0 && (
      <Tag key="progress" label={progress} tone={doneTasks === plannedTasks ? 'good' : 'muted'} />
    ),
    isBehind(plan) && <SubmissionTag key="plan" subject="Plan" state={plan} />,
    report !== 'due' && report !== 'not_owed' && (
      <SubmissionTag key="report" subject="Report" state={report} />
    ),
    overdueTasks > 0 && <Tag key="overdue" label={`${counted(overdueTasks, 'task')} overdue`} tone="bad" />,
  ].filter(Boolean);
}

export function BoardRow({ entry }: { entry: BoardEntry }): ReactNode {
  const navigation = useNavigation();
  const { surface, line } = useColors();
  const tags = workTags(entry);
  return (
    <Tap
      label={null}
      onPress={() => navigation.navigate('Person', { id: entry.memberId })}
      style={{ backgroundColor: surface, borderBottomWidth: 1, borderColor: line }}
    >
      <Inline gap="md" pad="md" align="flex-start">
        <Avatar name={entry.name} />
        <Stack grow gap="xs">
          <Inline justify="space-between" align="flex-start">
            <Text variant="strong" style={{ flex: 1 }}>
              {entry.name}
            </Text>
            <PresenceTag presence={entry.presence} />
          </Inline>
          <Text variant="small" tone="muted">
            {clockingInWords(entry, useMe().company.timezone)}
          </Text>
          {tags.length > 0 && (
            <Inline wrap gap="xs">
              {tags}
            </Inline>
          )}
        </Stack>
      </Inline>
    </Tap>
  );
}
