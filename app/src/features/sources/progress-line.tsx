import type { TaskProgress } from '@tam/core/sources/entities';
import { progressInWords } from '@tam/core/sources/words';
import type { ReactNode } from 'react';
import { Inline, Stack } from '../../ui/layout';
import { Progress } from '../../ui/progress';
import { Text } from '../../ui/text';

/** A line about a project, run or meeting, and how far its tasks have come. */
export function ProgressLine({ text, progress }: { text: string; progress: TaskProgress }): ReactNode {
  const hasTasks = progress.total > 0;
  return (
    <Stack gap="xs">
      <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="small" tone="muted">
          {text}
        </Text>
        <Text variant="small" tone={hasTasks ? 'plain' : 'muted'}>
          {hasTasks ? progressInWords(progress) : 'No tasks'}
        </Text>
      </Inline>
      {hasTasks && <Progress label="Tasks done" {...progress} />}
    </Stack>
  );
}
