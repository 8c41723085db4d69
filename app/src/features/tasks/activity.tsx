import type { TaskDetail } from '@tam/core/tasks/entities';
import { eventInWords } from '@tam/core/tasks/words';
import { momentInWords } from '@tam/core/time/words';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Avatar } from '../../ui/avatar';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { NotSentTag } from './tags';

/** A task's comments and its status history. */
export function Activity({ task, incomplete }: { task: TaskDetail; incomplete: boolean }): ReactNode {
  const { timezone } = useMe().company;
  const nameOf = useNames();
  const today = useDate();
  const when = (at: string): ReactNode => (
    <Text variant="small" tone="muted">
      {momentInWords(at, timezone, today)}
    </Text>
  );

  return (
    <>
      {incomplete && <Notice icon={CloudOff} text="Earlier history and comments show once you are online." />}
      {task.comments.length > 0 && (
        <Section title="Comments" padded>
          {task.comments.map(({ id, authorId, body, at }) => (
            <Inline key={id} gap="md" align="flex-start">
              <Avatar name={nameOf(authorId)} />
              <Stack grow gap="xs">
                <Inline wrap>
                  <Text variant="strong">{nameOf(authorId)}</Text>
                  {when(at)}
                  <NotSentTag id={id} />
                </Inline>
                <Text selectable>{body}</Text>
              </Stack>
            </Inline>
          ))}
        </Section>
      )}
      {task.events.length > 0 && (
        <Section title="History" padded>
          {task.events.map((event) => (
            <Stack key={event.id} gap="none">
              <Text>
                {eventInWords(event, nameOf)}
                {event.note && `: “${event.note}”`}
              </Text>
              {when(event.at)}
            </Stack>
          ))}
        </Section>
      )}
    </>
  );
}
