import { MOST_IN_COMMENT, taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useDraft } from '../../sync/use-draft';
import { IconButton } from '../../ui/button';
import { TextBox } from '../../ui/fields/text-field';
import { Inline } from '../../ui/layout';
import { useHandOver } from './use-hand-over';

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
