import { momentInWords } from '@tam/core/time/words';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount, useMe } from '../../sync/context';
import { isPending, type Entry } from '../../sync/outbox-entries';
import { useDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Empty } from '../../ui/empty';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useAction, useSavedHere } from '../../ui/use-write';

const TYPED_FIELDS = ['title', 'name', 'description', 'body', 'note', 'notes', 'reason', 'answer'];

/** Everything in a write that its author typed, so that a refusal loses none of it. */
function typedIn(input: unknown): string[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([name, value]) =>
    typeof value === 'string' && value && TYPED_FIELDS.includes(name) ? value : typedIn(value),
  );
}

export function OutboxScreen(): ReactNode {
  const { entries, outbox } = useAccount();
  const { timezone } = useMe().company;
  const today = useDate();
  const savedHere = useSavedHere();
  const all = useStore(entries.list);
  const waiting = all.filter(isPending);
  const refused = all.filter(({ state }) => state === 'refused');
  const sendNow = useAction(outbox.flush);
  const when = (entry: Entry): string => momentInWords(entry.at, timezone, today);

  return (
    <Screen
      title="Outbox"
      footer={waiting.length > 0 && <Button kind="primary" label="Send now" {...sendNow} />}
    >
      {refused.map((entry, index) => (
        <Section key={entry.key} title={index === 0 ? 'Refused' : undefined} padded>
          <Stack gap="none">
            <Text variant="strong">{entry.label}</Text>
            <Text variant="small" tone="muted">
              {when(entry)}
            </Text>
          </Stack>
          <Notice tone="bad" text={entry.refusal ?? ''} />
          {typedIn(entry.input)
            .filter((text) => !entry.label.includes(text))
            .map((text, place) => (
              <Text key={place} selectable>
                {text}
              </Text>
            ))}
          <Inline wrap>
            <ConfirmButton
              grow
              label="Discard"
              question="Discard this?"
              consequence={`${entry.label} will never be sent.`}
              onPress={() => outbox.discard(entry.key)}
            />
            <Button grow label="Retry" onPress={() => outbox.retry(entry.key)} />
          </Inline>
        </Section>
      ))}
      {waiting.length > 0 && (
        <Section
          title="Not sent yet"
          note={`${savedHere}. They go by themselves, in this order, once the server can be reached.`}
        >
          {waiting.map((entry) => (
            <Row key={entry.key} title={entry.label} detail={when(entry)} />
          ))}
        </Section>
      )}
      {waiting.length + refused.length === 0 && (
        <Empty
          icon={CloudCheck}
          title="Everything is sent"
          text="What you do without a connection waits here."
        />
      )}
    </Screen>
  );
}
