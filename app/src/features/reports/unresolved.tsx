import { useNavigation } from '@react-navigation/native';
import type { MonthClosing, UnresolvedItem } from '@tam/core/reports/entities';
import { dateInWords } from '@tam/core/time/words';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

const SHOWN_AT_FIRST = 5;

const KIND_WORDS: Record<UnresolvedItem['kind'], string> = {
  'check-in': 'Check-in to decide',
  day: 'Day to confirm or fix',
  correction: 'Correction to decide',
  leave: 'Leave to decide',
  'late-sync': 'Plan or report that arrived late',
  dispute: 'Dispute to answer',
};

export function Unresolved({ locked, unresolved, unresolvedCount }: MonthClosing): ReactNode {
  const navigation = useNavigation();
  const today = useDate();
  const [all, setAll] = useState(false);
  const shown = all ? unresolved : unresolved.slice(0, SHOWN_AT_FIRST);
  const open = ({ kind, date, memberId }: UnresolvedItem): void =>
    kind === 'day' ? navigation.navigate('Day', { date, memberId }) : navigation.navigate('Approvals');

  if (unresolvedCount === 0) {
    return (
      <Section>
        <Row icon={CircleCheck} title="Nothing is unresolved" />
      </Section>
    );
  }
  return (
    <Section
      title={`${unresolvedCount} unresolved`}
      note={
        locked
          ? 'These change nothing unless the month is reopened.'
          : 'These can still change the figures, so decide them first.'
      }
    >
      {shown.map((item, index) => (
        <Row
          key={index}
          leading={<Avatar name={item.name} />}
          title={item.name}
          detail={`${KIND_WORDS[item.kind]} · ${dateInWords(item.date, today)}`}
          onPress={() => open(item)}
        />
      ))}
      {shown.length < unresolved.length && (
        <Button kind="quiet" label="Show more" onPress={() => setAll(true)} />
      )}
    </Section>
  );
}
