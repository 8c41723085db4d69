import { useNavigation } from '@react-navigation/native';
import { rhythmInWords } from '@tam/core/sources/words';
import type { Task } from '@tam/core/tasks/entities';
import { SOURCE_NAMES } from '@tam/core/tasks/words';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Inline } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Refusals } from '../outbox/refusals';
import { useRepeatOf } from '../sources/use-repeat-of';
import { Activity } from './activity';
import { CommentBox } from './comment-box';
import { taskBehind } from './replay';
import { NotSentTag, PriorityTag, SourceTag, StatusTag } from './tags';
import { AssigneeActions, CreatorActions, ReassignButton } from './task-actions';
import { useCreatorRights } from './use-creator-rights';
import { useOverdue } from './use-overdue';
import { useTask } from './use-task';

const SOURCE_SCREENS = { project: 'Project', process: 'Process', meeting: 'Meeting' } as const;

function Summary({ task }: { task: Task }): ReactNode {
  const nameOf = useNames();
  const overdue = useOverdue(task);
  const hasCreatorRights = useCreatorRights(task);
  return (
    <Section padded>
      <Text variant="title" selectable>
        {task.title}
      </Text>
      <Inline wrap>
        <StatusTag status={task.status} />
        <PriorityTag priority={task.priority} />
        <SourceTag source={task.source} />
        {overdue ? <Tag tone="bad" label={overdue} /> : null}
        <NotSentTag id={task.id} />
      </Inline>
      {task.description ? <Text selectable>{task.description}</Text> : null}
      {task.status === 'declined' && (
        <Notice
          tone="warn"
          title={`Declined by ${nameOf(task.assigneeId)}`}
          text={task.declineReason ?? ''}
        />
      )}
      {task.status === 'declined' && hasCreatorRights && <ReassignButton kind="primary" task={task} />}
      <AssigneeActions task={task} />
    </Section>
  );
}

function Fields({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const nameOf = useNames();
  const repeat = useRepeatOf(task);
  const { source, sourceId, runId } = task;
  return (
    <Section>
      <Row title="Due" value={dateInWords(task.dueDate, useDate())} />
      {repeat && (
        <Row title="Repeats" value={rhythmInWords(repeat)} onPress={() => navigation.navigate('Repeats')} />
      )}
      <Row title="Assigned to" value={nameOf(task.assigneeId)} />
      {task.creatorId !== task.assigneeId && <Row title="From" value={nameOf(task.creatorId)} />}
      {source !== 'personal' && sourceId !== null && (
        <Row
          title={SOURCE_NAMES[source]}
          value={task.sourceName ?? undefined}
          onPress={() =>
            navigation.navigate(runId ? 'Run' : SOURCE_SCREENS[source], { id: runId ?? sourceId })
          }
        />
      )}
    </Section>
  );
}

export function TaskScreen(): ReactNode {
  const { id } = useParams<'Task'>();
  const reading = useTask(id);
  const { data, error, partial } = reading;
  return (
    <Screen title="Task" footer={data && error?.status !== 403 && <CommentBox task={data} />}>
      <Refusals about={(write) => taskBehind(write) === id} />
      <Loaded reading={reading}>
        {(task) => (
          <>
            <Summary task={task} />
            <Fields task={task} />
            <CreatorActions task={task} />
            <Activity task={task} incomplete={partial && error !== null} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
