import { useNavigation } from '@react-navigation/native';
import * as input from '@tam/core/contract/input';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import { weekOf } from '@tam/core/schedule/roster';
import { addDays, datesIn, type DateRange } from '@tam/core/time/dates';
import { counted, rangeInWords } from '@tam/core/time/words';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { ConfirmButton } from '../../ui/confirm-button';
import { Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { space, useWide } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { useAction, useSend } from '../../ui/use-write';
import { OverrideDialog, type RosterCell } from './override-dialog';
import { RosterHead, RosterLine } from './roster-grid';

function CopyButton({ week }: { week: DateRange }): ReactNode {
  const send = useSend();
  const copy = useAction(async () => {
    const copied = await send(scheduleRoutes.copyLastWeek, { week: week.from }, "Copy last week's roster");
    if (!copied) return;
    const people = counted(copied.peopleChanged, 'person', 'people');
    toast(
      copied.daysChanged > 0
        ? `Changed ${counted(copied.daysChanged, 'day')} for ${people}`
        : 'The weeks already match',
    );
  });
  return (
    <ConfirmButton
      kind="primary"
      icon={Copy}
      label="Copy last week"
      confirmLabel="Copy"
      question="Copy last week?"
      consequence={`${rangeInWords(week.from, week.to)} gets the shifts and days off of the week before, in place of its own. Past days, leave and holidays stay as they are. People are told what changes.`}
      {...copy}
    />
  );
}

export default function RosterScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useDate();
  const week = weekOf(input.date.safeParse(useParams().week).data ?? today);
  const roster = usePages(scheduleRoutes.getRoster, { week: week.from, limit: 100 });
  const [picked, setPicked] = useState<RosterCell>();
  const wide = useWide();
  const copy = week.to >= today && <CopyButton week={week} />;
  const legend = (
    <Text variant="small" tone="muted" style={{ paddingTop: space.sm }}>
      Tap a day to change it. An outlined day was set on its own, apart from the usual schedule.
    </Text>
  );
  return (
    <Screen title="Roster" fullWidth scroll={false} footer={!wide && copy}>
      <Inline justify="space-between" pad={wide ? 'md' : 'none'}>
        <Stack grow style={wide && { maxWidth: 360 }}>
          <Stepper
            unit="week"
            text={rangeInWords(week.from, week.to)}
            onStep={(step) => navigation.navigate('Roster', { week: addDays(week.from, 7 * step) })}
          />
        </Stack>
        {wide && copy}
      </Inline>
      <Stack grow gap="none" role="table" aria-label="Roster">
        <RosterHead dates={datesIn(week)} rows={roster.loadMore ? undefined : roster.data} />
        <List
          reading={roster}
          keyOf={({ memberId }) => memberId}
          row={(row) => <RosterLine row={row} onPick={(day) => setPicked({ memberId: row.memberId, day })} />}
          footer={roster.data && legend}
          empty={null}
        />
      </Stack>
      {picked && <OverrideDialog {...picked} onClose={() => setPicked(undefined)} />}
    </Screen>
  );
}
