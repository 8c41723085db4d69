import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section, SectionTitle } from '../../ui/section';
import { Table, type Column } from '../../ui/table';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { space, useWide } from '../../ui/theme';
import { formatValue, summarizeFigures, type Figure } from './figure';

const INITIAL_ROW_COUNT = 50;
const MAX_TABLE_FONT_SCALE = 1.2;
const NAME_TITLE = 'Name';

interface Props<Person> {
  label: string;
  /** Sorted by name. */
  people: Person[];
  /** The first is the main one. */
  figures: [Figure<Person>, ...Figure<Person>[]];
  /** The main figure with its unit, for a phone's list. */
  formatHeadline: (person: Person) => string;
  onOpen: (memberId: string) => void;
}

const createFigureColumn = <Person,>({ title, unit, getValue }: Figure<Person>): Column<Person> => ({
  title,
  numeric: true,
  renderCell: (person) => (
    <Text tone={getValue(person) ? 'plain' : 'muted'} style={{ fontVariant: ['tabular-nums'] }}>
      {formatValue(getValue(person), unit)}
    </Text>
  ),
});

/** Each person's figures: a sortable table where its columns fit, and otherwise a list. */
export function PeopleTable<Person extends { memberId: string; name: string }>({
  label,
  people,
  figures,
  formatHeadline,
  onOpen,
}: Props<Person>): ReactNode {
  const isWide = useWide();
  const { fontScale } = useWindowDimensions();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [sortTitle, setSortTitle] = useState(NAME_TITLE);
  if (people.length === 0) {
    return (
      <Section title={label}>
        <Row title="Nobody worked here in this month." />
      </Section>
    );
  }

  const sortFigure = figures.find(({ title }) => title === sortTitle);
  const sortedPeople = sortFigure
    ? [...people].sort((a, b) => (sortFigure.getValue(b) ?? -1) - (sortFigure.getValue(a) ?? -1))
    : people;
  const visiblePeople = sortedPeople.slice(0, rowCount);
  const hiddenCount = people.length - visiblePeople.length;

  const nameColumn: Column<Person> = {
    title: NAME_TITLE,
    renderCell: ({ memberId, name }) => (
      <Tap label={null} onPress={() => onOpen(memberId)} style={{ width: '100%', paddingVertical: space.xs }}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
      </Tap>
    ),
  };

  return (
    <Stack gap="sm">
      <SectionTitle title={label} />
      {isWide && fontScale <= MAX_TABLE_FONT_SCALE ? (
        <Table
          label={label}
          columns={[nameColumn, ...figures.map(createFigureColumn)]}
          items={visiblePeople}
          keyOf={({ memberId }) => memberId}
          sortTitle={sortTitle}
          onSort={setSortTitle}
        />
      ) : (
        <Section>
          {visiblePeople.map((person) => (
            <Row
              key={person.memberId}
              title={person.name}
              detail={summarizeFigures(figures.slice(1), person)}
              value={formatHeadline(person)}
              onPress={() => onOpen(person.memberId)}
            />
          ))}
        </Section>
      )}
      {hiddenCount > 0 && (
        <Button
          kind="quiet"
          label={`Show more (${hiddenCount} left)`}
          onPress={() => setRowCount(rowCount * 2)}
        />
      )}
    </Stack>
  );
}
