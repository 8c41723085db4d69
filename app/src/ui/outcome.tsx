import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useState, type ReactNode } from 'react';
import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { RADIUS, TARGET, useColors } from './theme';

const OUTCOMES = {
  unsent: { label: 'Not sent yet', tone: 'warn', glyph: CloudOff },
  sent: { label: 'Sent', tone: 'muted', glyph: Check },
  approved: { label: 'Approved', tone: 'good', glyph: Check },
  rejected: { label: 'Rejected', tone: 'bad', glyph: X },
  accepted: { label: 'Accepted', tone: 'good', glyph: Check },
  dismissed: { label: 'Dismissed', tone: 'muted', glyph: Check },
  confirmed: { label: 'Confirmed', tone: 'good', glyph: Check },
  fixed: { label: 'Fixed', tone: 'good', glyph: Check },
  voided: { label: 'Record voided', tone: 'good', glyph: Check },
  kept: { label: 'Record kept', tone: 'muted', glyph: Check },
  gone: { label: 'No longer waiting', tone: 'muted', glyph: Check },
} as const;

/** What became of something that waited for a decision. */
export type Outcome = keyof typeof OUTCOMES;

/** Given by a list that follows its cards' outcomes itself. Null while the card still waits. */
export const OutcomeContext = createContext<Outcome | null | undefined>(undefined);

/** For buttons that decide something. `follow` takes what `useSend` gives. */
export function useOutcome(): [outcome: Outcome | null, follow: (send: Promise<unknown>) => Promise<void>] {
  const known = use(OutcomeContext);
  const [own, setOwn] = useState<'sending' | 'sent' | 'unsent' | null>(null);
  async function follow(send: Promise<unknown>): Promise<void> {
    setOwn('sending');
    try {
      setOwn((await send) === null ? 'unsent' : 'sent');
    } catch (refusal) {
      setOwn(null);
      throw refusal;
    }
  }
  // The buttons stay meanwhile, so that a refusal can show beside the reason that was typed.
  if (own === 'sending') return [null, follow];
  return [known === undefined ? own : known, follow];
}

/** Takes the place of the buttons, at their height, so that nothing moves under the finger. */
export function OutcomeBar({ outcome }: { outcome: Outcome }): ReactNode {
  const { label, tone, glyph } = OUTCOMES[outcome];
  const backgroundColor = useColors()[`${tone}Wash`];
  return (
    <Inline
      role="status"
      justify="center"
      pad="xs"
      style={{ flexGrow: 1, minHeight: TARGET, borderRadius: RADIUS, backgroundColor }}
    >
      <Icon glyph={glyph} tone={tone} size={18} />
      <Text tone={tone}>{label}</Text>
    </Inline>
  );
}
