import { momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useAccount, useMe } from '../../sync/context';
import type { Unsent } from '../../sync/outbox-entries';
import { useDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const TYPED_FIELDS = ['title', 'name', 'description', 'body', 'note', 'notes', 'reason', 'answer'];

/** Everything in a write that its author typed, so that a refusal loses none of it. */
function typedIn(input: unknown): string[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([name, value]) =>
    typeof value === 'string' && value && TYPED_FIELDS.includes(name) ? value : typedIn(value),
  );
}

/** A write that the server refused: what it was, why, and what was typed. */
export function Refusal({ write: { key, label, refusal = '', input, at } }: { write: Unsent }): ReactNode {
  const { outbox } = useAccount();
  const when = momentInWords(at, useMe().company.timezone, useDate());
  const typed = typedIn(input).filter((text) => !label.includes(text));
  return (
    <Notice tone="bad" title={`Not saved: ${label}`} text={refusal}>
      {typed.map((text, place) => (
        <Text key={place} selectable>
          “{text}”
        </Text>
      ))}
      <Inline wrap gap="xs" style={{ alignSelf: 'stretch', marginVertical: -space.sm }}>
        <Text variant="small" tone="muted" style={{ flexGrow: 1 }}>
          {when}
        </Text>
        <Button kind="quiet" label="Retry" onPress={() => outbox.retry(key)} />
        <ConfirmButton
          kind="quiet"
          label="Discard"
          question="Discard this?"
          consequence={`${label} will never be sent.`}
          onPress={() => outbox.discard(key)}
        />
      </Inline>
    </Notice>
  );
}
