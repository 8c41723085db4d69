import { useNavigation } from '@react-navigation/native';
import { progressInWords } from '@tam/core/sources/words';
import { isBehind } from '@tam/core/team/board';
import type { BoardEntry } from '@tam/core/team/entities';
import { clockingInWords } from '@tam/core/team/words';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { Avatar } from '../../ui/avatar';
import { Inline, Stack } from '../../ui/layout';
import { Progress } from '../../ui/progress';
import { Tag } from '../../ui/tag';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { useColors, useWide } from '../../ui/theme';
import { PresenceTag, SubmissionTag } from './tags';

interface Props {
  entry: BoardEntry;
}

const remarksOn = ({ plan, report, overdueTasks }: BoardEntry): ReactNode[] =>
  [
    isBehind(plan) && <SubmissionTag key="plan" subject="Plan" state={plan} />,
    report !== 'due' && report !== 'not_owed' && (
      <SubmissionTag key="report" subject="Report" state={report} />
    ),
    overdueTasks > 0 && <Tag key="overdue" label={`${counted(overdueTasks, 'task')} overdue`} tone="bad" />,
  ].filter(Boolean);

const Clocking = ({ entry }: Props): ReactNode => (
  <Text variant="small" tone="muted">
    {clockingInWords(entry, useMe().company.timezone)}
  </Text>
);

function InLines({ entry }: Props): ReactNode {
  const { name, presence, plannedTasks, doneTasks } = entry;
  const remarks = remarksOn(entry);
  return (
    <Inline gap="md" pad="md" align="flex-start">
      <Avatar name={name} />
      <Stack grow gap="xs">
        <Inline wrap gap="xs" justify="space-between">
          <Text variant="strong">{name}</Text>
          <PresenceTag presence={presence} />
        </Inline>
        <Clocking entry={entry} />
        {plannedTasks + remarks.length > 0 && (
          <Inline wrap gap="xs">
            {plannedTasks > 0 && (
              <Tag
                label={progressInWords({ done: doneTasks, total: plannedTasks })}
                tone={doneTasks === plannedTasks ? 'good' : 'muted'}
              />
            )}
            {remarks}
          </Inline>
        )}
      </Stack>
    </Inline>
  );
}

function InColumns({ entry }: Props): ReactNode {
  const { name, presence, plannedTasks, doneTasks } = entry;
  return (
    <Inline gap="md" pad="md">
      <Avatar name={name} />
      <Stack gap="none" style={{ flex: 5 }}>
        <Text variant="strong">{name}</Text>
        <Clocking entry={entry} />
      </Stack>
      <Inline style={{ flex: 2 }}>
        <PresenceTag presence={presence} />
      </Inline>
      <Stack gap="xs" style={{ flex: 3 }}>
        {plannedTasks > 0 && (
          <>
            <Text variant="small">{progressInWords({ done: doneTasks, total: plannedTasks })}</Text>
            <Progress label="Planned tasks done" done={doneTasks} total={plannedTasks} />
          </>
        )}
      </Stack>
      <Inline wrap gap="xs" justify="flex-end" style={{ flex: 4 }}>
        {remarksOn(entry)}
      </Inline>
    </Inline>
  );
}

export function BoardRow({ entry }: Props): ReactNode {
  const navigation = useNavigation();
  const { surface, line } = useColors();
  return (
    <Tap
      label={null}
      onPress={() => navigation.navigate('Person', { id: entry.memberId })}
      style={{ backgroundColor: surface, borderBottomWidth: 1, borderColor: line }}
    >
      {useWide() ? <InColumns entry={entry} /> : <InLines entry={entry} />}
    </Tap>
  );
}
