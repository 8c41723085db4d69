import { useNavigation } from '@react-navigation/native';
import { isLockedOn } from '@tam/core/reports/lock';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import { yearOf, type LocalDate } from '@tam/core/time/dates';
import { counted, dateInWords } from '@tam/core/time/words';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages, useRead } from '../../sync/use-read';
import { Button, IconButton } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Empty } from '../../ui/empty';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { toast } from '../../ui/toast';
import { useAction, useSend } from '../../ui/use-write';
import { HolidayDialog, type HolidayDraft } from './holiday-dialog';
import { PlaceFields } from './place-fields';

const { listHolidays, suggestHolidays, importHolidays } = scheduleRoutes;

const CREDIT =
  'Dates from the date-holidays project and Wikipedia, under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Check them before you add them.';

interface Candidate extends HolidayDraft {
  /** The date that was suggested, which an edit leaves alone. */
  key: LocalDate;
  chosen: boolean;
  /** Why it cannot be added. */
  obstacle?: string;
}

export default function HolidayImportScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const today = useDate();
  const { company } = useMe();
  const year = Number(useParams().year) || yearOf(today);
  const [path, setPath] = useState<string[]>([]);
  const [edits, setEdits] = useState<Record<LocalDate, Partial<Candidate>>>({});
  const [editing, setEditing] = useState<Candidate>();
  const place = path.at(-1) ?? '';
  const existing = usePages(listHolidays, { year }).data;
  const suggestions = useRead(suggestHolidays, { place, year }, { enabled: place !== '' });

  function obstacleOn(date: LocalDate): string | undefined {
    if (existing?.some((holiday) => holiday.date === date)) return 'Already a holiday';
    return isLockedOn(company, date) ? 'Its month is locked' : undefined;
  }
  const candidates = (suggestions.data?.items ?? []).map(({ date, name, usual }): Candidate => {
    const candidate = { key: date, date, name, chosen: usual, ...edits[date] };
    const obstacle = obstacleOn(candidate.date);
    return { ...candidate, obstacle, chosen: candidate.chosen && !obstacle };
  });
  const holidays = candidates.filter(({ chosen }) => chosen).map(({ date, name }) => ({ date, name }));
  const label = holidays.length > 0 ? `Add ${counted(holidays.length, 'holiday')}` : 'Add holidays';

  const edit = ({ key }: Candidate, changes: Partial<Candidate>): void =>
    setEdits({ ...edits, [key]: { ...edits[key], ...changes } });
  function pick(next: string[]): void {
    if (next[0] !== path[0]) setEdits({});
    setPath(next);
  }
  const add = useAction(async () => {
    const added = await send(importHolidays, { holidays }, label);
    if (added) toast(`Added ${counted(added.items.length, 'holiday')}.`);
    navigation.goBack();
  });

  function row(candidate: Candidate): ReactNode {
    const { key, name, date, chosen, obstacle } = candidate;
    const spoken = `${name}, ${dateInWords(date)}`;
    return (
      <Row
        key={key}
        title={name}
        detail={[dateInWords(date), obstacle].filter(Boolean).join(' · ')}
        leading={
          <Checkbox
            label={spoken}
            value={chosen}
            disabled={Boolean(obstacle)}
            onChange={(on) => edit(candidate, { chosen: on })}
          />
        }
        action={
          <IconButton
            label={`Edit ${spoken}`}
            icon={Pencil}
            tone="muted"
            onPress={() => setEditing(candidate)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={`Holidays for ${year}`}
      footer={<Button kind="primary" label={label} disabled={holidays.length === 0} {...add} />}
    >
      <Section padded>
        <PlaceFields path={path} onChange={pick} />
      </Section>
      {place === '' ? (
        <Empty
          icon={Globe}
          title="Choose your country"
          text="You can check and edit its public holidays before any are added."
        />
      ) : (
        <Section title="Tick the days you close on" note={CREDIT}>
          <Loaded reading={suggestions}>
            {() =>
              candidates.length > 0 ? candidates.map(row) : <Row title="None are known for this year" />
            }
          </Loaded>
        </Section>
      )}
      {editing && (
        <HolidayDialog
          holiday={editing}
          onSave={(draft) => edit(editing, { ...draft, chosen: true })}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
