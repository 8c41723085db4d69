import { MOST_IN_COMMENT, taskRoutes } from '@tam/core/tasks/contract';
import type { Task } from '@tam/core/tasks/entities';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useDraft } from '../../sync/use-draft';
import { IconButton } from '../../ui/button';
import { TextBox } from '../../ui/fields/text-field';
import { Inline } from '../../ui/layout';
import { useHandOver } from './use-hand-over';

/** The comment input of `task`. Its draft persists across restarts until it is sent. */
export function CommentBox({ task }: { task: Task }): ReactNode {
  const queueWrite = useHandOver();
  const [draft = '', setDraft] = useDraft<string>(`comment ${task.id}`);
  const body = draft.trim();

  function sendComment(): void {
    if (!body) return;
    const label = `Comment on “${task.title}”`;
    queueWrite(taskRoutes.commentOnTask, { taskId: task.id, body }, label, 'Comment sent');
    setDraft(undefined);
  }

  return (
    <Inline gap="xs">
      <TextBox
        grow
        label="Comment"
        placeholder="Write a comment"
        enterKeyHint="send"
        maxLength={MOST_IN_COMMENT}
        value={draft}
        onChange={(text) => setDraft(text || undefined)}
        onSubmitEditing={sendComment}
      />
      <IconButton
        label="Send comment"
        icon={SendHorizontal}
        tone="accent"
        disabled={!body}
        onPress={sendComment}
      />
    </Inline>
  );
}
