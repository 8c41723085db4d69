import * as input from '@tam/core/contract/input';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import type { Shift } from '@tam/core/schedule/entities';
import { isWorked, weekOf } from '@tam/core/schedule/roster';
import { addDays, datesIn } from '@tam/core/time/dates';
import { rangeInWords } from '@tam/core/time/words';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useParams } from '../../navigation/screens';
import { useSetParams } from '../../navigation/use-set-params';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button, IconButton } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Choices } from '../../ui/fields/choice-field';
import { Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { space, useWide } from '../../ui/theme';
import { CopyWeekButton } from './copy-week-button';
import { OverrideDialog, type RosterCell } from './override-dialog';
import { RosterFrame } from './roster-frame';
import { RosterHead, RosterLine } from './roster-grid';
import { useShifts } from './use-shifts';

function ShiftFilter({ shifts, shiftId }: { shifts: Shift[]; shiftId?: string }): ReactNode {
  const setParams = useSetParams();
  if (shifts.length < 2 && !shiftId) return null;
  const options = [
    { value: undefined, label: 'All shifts' },
    ...shifts.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ScrollView horizontal contentContainerStyle={{ paddingHorizontal: space.md }}>
      <Choices options={options} value={shiftId} onChange={(shift) => setParams({ shift })} />
    </ScrollView>
  );
}

const Legend = (): ReactNode => (
  <Text variant="small" tone="muted" style={{ paddingTop: space.sm }}>
    Tap a day to change it. A marked corner means that it was set apart from the usual schedule.
  </Text>
);

export default function RosterScreen(): ReactNode {
  const params = useParams();
  const setParams = useSetParams();
  const today = useDate();
  const wide = useWide();
  const [picked, setPicked] = useState<RosterCell>();
  const week = weekOf(input.date.safeParse(params.week).data ?? today);
  const shifts = useShifts().data ?? [];
  const shiftId = shifts.find(({ id }) => id === params.shift)?.id;
  const roster = usePages(scheduleRoutes.getRoster, { week: week.from, limit: 100 });
  const rows = roster.data?.filter(({ days }) => !shiftId || days.some((day) => isWorked(day, shiftId)));

  const copy = week.to >= today && <CopyWeekButton week={week} />;
  const thisWeek = week.from !== weekOf(today).from && (
    <IconButton
      label="This week"
      icon={CalendarCheck}
      tone="onBand"
      onPress={() => setParams({ week: undefined })}
    />
  );
  return (
    <Screen title="Roster" fullWidth scroll={false} actions={thisWeek} footer={!wide && copy}>
      <Inline wrap={!wide} gap="none" justify="space-between" pad={wide ? 'md' : 'none'}>
        <Stack style={{ width: wide ? 300 : '100%' }}>
          <Stepper
            unit="week"
            text={rangeInWords(week.from, week.to)}
            onStep={(step) => setParams({ week: addDays(week.from, 7 * step) })}
          />
        </Stack>
        <ShiftFilter shifts={shifts} shiftId={shiftId} />
        {wide && copy}
      </Inline>
      <RosterFrame>
        <RosterHead dates={datesIn(week)} rows={roster.loadMore ? undefined : rows} shiftId={shiftId} />
        <List
          reading={{ ...roster, data: rows }}
          keyOf={({ memberId }) => memberId}
          row={(row) => <RosterLine row={row} onPick={(day) => setPicked({ memberId: row.memberId, day })} />}
          footer={rows?.length ? <Legend /> : undefined}
          empty={
            roster.loadMore ? (
              <Button label="Look through more people" onPress={roster.loadMore} />
            ) : (
              <Empty icon={Users} title={`Nobody works ${shiftId ? 'this shift' : 'here'} in this week`} />
            )
          }
        />
      </RosterFrame>
      {picked && <OverrideDialog {...picked} onClose={() => setPicked(undefined)} />}
    </Screen>
  );
}
