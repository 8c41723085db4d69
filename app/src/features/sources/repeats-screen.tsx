import { useNavigation } from '@react-navigation/native';
import type { Repeat } from '@tam/core/sources/entities';
import { canManage } from '@tam/core/sources/rights';
import { repeatRoutes } from '@tam/core/sources/routes/repeats';
import { rhythmInWords } from '@tam/core/sources/words';
import { dateInWords } from '@tam/core/time/words';
import Plus from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement, ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Empty } from '../../ui/empty';
import { Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAction, useSend } from '../../ui/use-write';
import { SourceTag } from '../tasks/tags';
import { NotSent } from './not-sent';

function StopButton({ id, title }: Repeat): ReactNode {
  const send = useSend();
  const stop = useAction(() => send(repeatRoutes.stopRepeat, { id }, `Stop repeating “${title}”`));
  return (
    <ConfirmButton
      kind="secondary"
      label="Stop"
      spokenLabel={`Stop ${title}`}
      confirmLabel="Stop repeating"
      question={`Stop repeating “${title}”?`}
      consequence="No more are made. The tasks that it already made stay."
      {...stop}
    />
  );
}

function RepeatRow({ repeat }: { repeat: Repeat }): ReactElement {
  const navigation = useNavigation();
  const { member } = useMe();
  const nameOf = useNames();
  const today = useDate();
  const { assigneeId, creatorId, nextDate, latestId, heldUpBy } = repeat;
  const facts = [
    nextDate && `Next: ${dateInWords(nextDate, today)}`,
    assigneeId === member.id ? creatorId !== member.id && `From ${nameOf(creatorId)}` : nameOf(assigneeId),
  ];
  return (
    <Row
      title={repeat.title}
      detail={
        <>
          <Text variant="small">{rhythmInWords(repeat)}</Text>
          <Inline wrap style={{ rowGap: 2 }}>
            <SourceTag source={repeat.source} />
            <Text variant="small" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Inline>
          {heldUpBy ? (
            <Text variant="small" tone="bad">
              The last one was not made. {heldUpBy}
            </Text>
          ) : null}
        </>
      }
      onPress={
        latestId ? () => navigation.navigate(repeat.isRun ? 'Run' : 'Task', { id: latestId }) : undefined
      }
      action={canManage(member, creatorId) && <StopButton key={repeat.id} {...repeat} />}
    />
  );
}

export default function RepeatsScreen(): ReactNode {
  const navigation = useNavigation();
  const reading = usePages(repeatRoutes.listRepeats, {});
  const add = (): void => navigation.navigate('TaskEditor', { every: 'day' });
  return (
    <Screen
      title="Repeating work"
      scroll={false}
      footer={<Button kind="primary" icon={Plus} label="New repeating task" onPress={add} />}
    >
      <List
        reading={reading}
        keyOf={({ id }) => id}
        header={<NotSent unsent={reading.unsent} routes={repeatRoutes} />}
        row={(repeat) => <RepeatRow repeat={repeat} />}
        empty={
          <Empty
            icon={RepeatIcon}
            title="Nothing repeats"
            text="A task or a process run can come back daily, on chosen weekdays or monthly."
          />
        }
      />
    </Screen>
  );
}
