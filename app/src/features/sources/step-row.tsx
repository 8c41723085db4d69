import type { Step } from '@tam/core/sources/entities';
import { offsetInWords } from '@tam/core/sources/words';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { PriorityTag } from '../tasks/tags';

interface Props {
  step: Step;
  index: number;
  action?: ReactNode;
  onPress?: () => void;
}

export function StepRow({ step, index, ...row }: Props): ReactNode {
  const nameOf = useNames();
  return (
    <Row
      {...row}
      title={step.title}
      leading={
        <Text variant="strong" tone="muted" style={{ flexShrink: 0 }}>
          {index + 1}
        </Text>
      }
      detail={
        <Inline wrap style={{ rowGap: 2 }}>
          {step.priority !== 'normal' && <PriorityTag priority={step.priority} />}
          <Text variant="small" tone="muted">
            {offsetInWords(step.offsetDays)}
            {step.assigneeId ? ` · ${nameOf(step.assigneeId)}` : ''}
          </Text>
        </Inline>
      }
    />
  );
}
