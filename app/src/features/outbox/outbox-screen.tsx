import { momentInWords } from '@tam/core/time/words';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount, useMe } from '../../sync/context';
import { isPending, type Entry } from '../../sync/outbox-entries';
import { useDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { toast } from '../../ui/toast';
import { useAction, useSavedHere } from '../../ui/use-write';
import { Refusals } from './refusals';

export function OutboxScreen(): ReactNode {
  const { entries, outbox } = useAccount();
  const { timezone } = useMe().company;
  const today = useDate();
  const savedHere = useSavedHere();
  const all = useStore(entries.list);
  const waiting = all.filter(isPending);
  const refused = all.filter(({ state }) => state === 'refused');
  const sendNow = useAction(async () => {
    await outbox.flush();
    if (outbox.stalled.getState()) toast("Still can't reach the server. Nothing is lost.");
  });
  const when = (entry: Entry): string => momentInWords(entry.at, timezone, today);

  return (
    <Screen
      title="Outbox"
      footer={waiting.length > 0 && <Button kind="primary" label="Send now" {...sendNow} />}
    >
      <Refusals about={() => true} />
      {waiting.length > 0 && (
        <Section
          title="Not sent yet"
          note={`${savedHere}. They go by themselves, in this order, once the server can be reached.`}
        >
          {waiting.map((entry) => (
            <Row key={entry.key} icon={CloudOff} title={entry.label} detail={when(entry)} />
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
