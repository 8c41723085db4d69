import { useNavigation } from '@react-navigation/native';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Holiday } from '@tam/core/schedule/entities';
import { yearOf } from '@tam/core/time/dates';
import { dateInWords } from '@tam/core/time/words';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useState, type ReactNode } from 'react';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Empty } from '../../ui/empty';
import { Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stepper } from '../../ui/stepper';
import { useAction, useSend } from '../../ui/use-write';
import { HolidayDialog, type HolidayDraft } from './holiday-dialog';

const { listHolidays, createHoliday, updateHoliday, deleteHoliday } = scheduleRoutes;

export default function HolidaysScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const [year, setYear] = useState(yearOf(useDate()));
  const [editing, setEditing] = useState<Holiday | 'new'>();
  const saved = editing === 'new' ? undefined : editing;
  const close = (): void => setEditing(undefined);

  async function save(draft: HolidayDraft): Promise<void> {
    if (saved) await send(updateHoliday, { ...draft, id: saved.id }, `Change the holiday ${draft.name}`);
    else await send(createHoliday, draft, `Add the holiday ${draft.name}`);
    setYear(yearOf(draft.date));
  }
  const remove = useAction(({ id, name }: Holiday) =>
    send(deleteHoliday, { id }, `Remove the holiday ${name}`).finally(close),
  );

  const buttons = (
    <Inline wrap>
      <Button grow label="Add one" onPress={() => setEditing('new')} />
      <Button
        grow
        kind="primary"
        label="Add by country"
        onPress={() => navigation.navigate('HolidayImport', { year: String(year) })}
      />
    </Inline>
  );
  return (
    <Screen title="Holidays" scroll={false} footer={buttons}>
      <List
        reading={usePages(listHolidays, { year })}
        keyOf={({ id }) => id}
        header={<Stepper unit="year" text={String(year)} onStep={(step) => setYear(year + step)} />}
        row={(holiday) => (
          <Row title={holiday.name} detail={dateInWords(holiday.date)} onPress={() => setEditing(holiday)} />
        )}
        empty={
          <Empty
            icon={CalendarHeart}
            title={`No holidays in ${year}`}
            text="A holiday costs no leave, and is a day off unless a shift works on holidays."
          />
        }
      />
      {editing && (
        <HolidayDialog holiday={saved ?? {}} onSave={save} onClose={close}>
          {saved && (
            <ConfirmButton
              label="Remove holiday"
              question={`Remove ${saved.name}?`}
              consequence="Leave on that day is counted again. If the day has passed, those who stayed away become absent."
              confirmLabel="Remove"
              busy={remove.busy}
              onPress={() => remove.onPress(saved)}
            />
          )}
        </HolidayDialog>
      )}
    </Screen>
  );
}
