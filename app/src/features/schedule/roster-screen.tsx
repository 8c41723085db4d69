import { useNavigation } from '@react-navigation/native';
import * as input from '@tam/core/contract/input';
import { scheduleRoutes } from '@tam/core/schedule/contract';
import { isWorked, weekOf } from '@tam/core/schedule/roster';
import { addDays, datesIn, spellDate } from '@tam/core/time/dates';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useParams } from '../../navigation/screens';
import { useSetParams } from '../../navigation/use-set-params';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button, IconButton } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { useSearch } from '../../ui/fields/use-search';
import { Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { CopyWeekButton } from './copy-week-button';
import { OverrideDialog, type RosterCell } from './override-dialog';
import { RosterFilters } from './roster-filters';
import { RosterFrame } from './roster-frame';
import { RosterHead, RosterLine } from './roster-grid';
import { useShifts } from './use-shifts';
import { useWideRoster } from './use-wide-roster';

function AddShiftButton(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Button kind="primary" icon={Plus} label="Add a shift" onPress={() => navigate('Shift', { id: 'new' })} />
  );
}

function Legend(): ReactNode {
  // The grid can be wider than the window, and this text must wrap within the window.
  const maxWidth = useWindowDimensions().width - 2 * space.md;
  return (
    <Text variant="small" tone="muted" style={{ maxWidth, paddingTop: space.sm }}>
      Tap a day to change it. A marked corner means that it was set apart from the usual schedule.
    </Text>
  );
}

export default function RosterScreen(): ReactNode {
  const params = useParams();
  const setParams = useSetParams();
  const today = useDate();
  const wide = useWideRoster();
  const isAdmin = useMe().member.role === 'admin';
  const [picked, setPicked] = useState<RosterCell>();
  const week = weekOf(input.date.safeParse(params.week).data ?? today);
  const loadedShifts = useShifts().data;
  const shifts = loadedShifts ?? [];
  const shiftId = shifts.find(({ id }) => id === params.shift)?.id;
  const roster = usePages(scheduleRoutes.getRoster, { week: week.from, limit: 100 });
  const rows = roster.data?.filter(({ days }) => !shiftId || days.some((day) => isWorked(day, shiftId)));
  const search = useSearch(rows ?? [], ({ name }) => name, 'Find a person');
  const emptyTitle = rows?.length
    ? 'Nobody here has that name'
    : `Nobody works ${shiftId ? 'this shift' : 'here'} in this week`;

  const needsFirstShift = isAdmin && loadedShifts?.length === 0;
  const mainButton = needsFirstShift ? (
    <AddShiftButton />
  ) : (
    week.to >= today && <CopyWeekButton week={week} />
  );
  const thisWeek = week.from !== weekOf(today).from && (
    <IconButton
      label="This week"
      icon={CalendarCheck}
      tone="onBand"
      onPress={() => setParams({ week: undefined })}
    />
  );
  return (
    <Screen title="Roster" fullWidth scroll={false} actions={thisWeek} footer={!wide && mainButton}>
      <Inline wrap={!wide} gap="none" justify="space-between" pad={wide ? 'md' : 'none'}>
        <Stack style={{ width: wide ? 250 : '100%' }}>
          <Stepper
            unit="week"
            text={`${spellDate(week.from, 'D MMM')} – ${spellDate(week.to, 'D MMM')}`}
            onStep={(step) => setParams({ week: addDays(week.from, 7 * step) })}
          />
        </Stack>
        <RosterFilters searchInput={search.box} shifts={shifts} shiftId={shiftId} />
        {wide && mainButton}
      </Inline>
      <RosterFrame>
        <RosterHead dates={datesIn(week)} rows={roster.loadMore ? undefined : rows} shiftId={shiftId} />
        <List
          reading={{ ...roster, data: rows && search.found }}
          keyOf={({ memberId }) => memberId}
          row={(row) => <RosterLine row={row} onPick={(day) => setPicked({ memberId: row.memberId, day })} />}
          footer={search.found.length > 0 ? <Legend /> : undefined}
          empty={
            roster.loadMore ? (
              <Button label="Look through more people" onPress={roster.loadMore} />
            ) : (
              <Empty icon={Users} title={emptyTitle} />
            )
          }
        />
      </RosterFrame>
      {picked && <OverrideDialog {...picked} onClose={() => setPicked(undefined)} />}
    </Screen>
  );
}
