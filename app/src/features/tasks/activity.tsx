import { MOST_IN_COMMENT, taskRoutes } from '@tam/core/tasks/contract';
import type { Task, TaskDetail } from '@tam/core/tasks/entities';
import { eventInWords } from '@tam/core/tasks/words';
import { momentInWords } from '@tam/core/time/words';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDraft } from '../../sync/use-draft';
import { useDate } from '../../sync/use-now';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { TextBox } from '../../ui/fields/text-field';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { NotSentTag } from './tags';
import { useHandOver } from './use-hand-over';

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

/** What is typed here is kept until it is sent, also across restarts. */
export function CommentBox({ task }: { task: Task }): ReactNode {
  const handOver = useHandOver();
  const [typed = '', setTyped] = useDraft<string>(`comment ${task.id}`);
  const body = typed.trim();

  function send(): void {
    if (!body) return;
    const label = `Comment on “${task.title}”`;
    handOver(taskRoutes.commentOnTask, { taskId: task.id, body }, label, 'Comment sent');
    setTyped(undefined);
  }

  return (
    <Inline gap="xs">
      <TextBox
        grow
        label="Comment"
        placeholder="Write a comment"
        enterKeyHint="send"
        maxLength={MOST_IN_COMMENT}
        value={typed}
        onChange={(text) => setTyped(text || undefined)}
        onSubmitEditing={send}
      />
      <IconButton label="Send comment" icon={SendHorizontal} tone="accent" disabled={!body} onPress={send} />
    </Inline>
  );
}
