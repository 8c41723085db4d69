import { counted } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Table, type Column } from '../../ui/table';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { space, useWide } from '../../ui/theme';

const ROWS_AT_ONCE = 50;

interface Figure<Person> {
  title: string;
  unit?: 'hours' | 'days';
  of: (person: Person) => string | number;
}

/** Hours keep both decimals, so that they line up. A zero steps back. */
function cellOf<Person>({ unit, of }: Figure<Person>, person: Person): ReactNode {
  const amount = of(person);
  return (
    <Text tone={amount ? 'plain' : 'muted'} style={{ textAlign: 'right', fontVariant: ['tabular-nums'] }}>
      {unit === 'hours' ? Number(amount).toFixed(2) : amount === '' ? '–' : amount}
    </Text>
  );
}

function inWords<Person>({ title, unit, of }: Figure<Person>, person: Person): string {
  const amount = of(person);
  if (unit === 'days') return `${title} ${counted(Number(amount), 'day')}`;
  return `${title} ${amount}${unit === 'hours' ? ' h' : ''}`;
}

interface Props<Person> {
  label: string;
  people: Person[];
  /** The first is the main one. */
  figures: [Figure<Person>, ...Figure<Person>[]];
  /** The main figure with its unit, for a phone's list. */
  headline: (person: Person) => string;
  onOpen: (memberId: string) => void;
}

/** Each person's figures: a table at a desk, and on a phone a list that leaves out the zeros. */
export function PeopleTable<Person extends { memberId: string; name: string }>({
  label,
  people,
  figures,
  headline,
  onOpen,
}: Props<Person>): ReactNode {
  const wide = useWide();
  const [rows, setRows] = useState(ROWS_AT_ONCE);
  const shown = people.slice(0, rows);
  const hidden = people.length - shown.length;

  const columns: Column<Person>[] = [
    {
      title: 'Name',
      width: 140,
      cell: ({ memberId, name }) => (
        <Tap label={null} onPress={() => onOpen(memberId)} style={{ marginVertical: -space.xs }}>
          <Text variant="strong">{name}</Text>
        </Tap>
      ),
    },
    ...figures.map((figure) => ({
      title: figure.title,
      cell: (person: Person) => cellOf(figure, person),
      numeric: true,
    })),
  ];
  const detailOf = (person: Person): string =>
    figures
      .slice(1)
      .filter(({ of }) => of(person))
      .map((figure) => inWords(figure, person).replaceAll(' ', '\u00A0'))
      .join(' · ');

  return (
    <Section title={label}>
      {wide ? (
        <Table label={label} columns={columns} items={shown} keyOf={({ memberId }) => memberId} />
      ) : (
        shown.map((person) => (
          <Row
            key={person.memberId}
            title={person.name}
            detail={detailOf(person)}
            value={headline(person)}
            onPress={() => onOpen(person.memberId)}
          />
        ))
      )}
      {people.length === 0 && <Row title="Nobody worked here in this month." />}
      {hidden > 0 && (
        <Button kind="quiet" label={`Show more (${hidden} left)`} onPress={() => setRows(rows * 2)} />
      )}
    </Section>
  );
}
