import { useNavigation } from '@react-navigation/native';
import { countApprovals } from '@tam/core/team/approvals';
import { teamRoutes } from '@tam/core/team/contract';
import { approvalsInWords } from '@tam/core/team/words';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { Count } from '../../ui/count';
import { Stack } from '../../ui/layout';
import { LinkTiles } from '../../ui/link-tiles';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

const LINKS = [
  { screen: 'Roster', label: 'Roster', icon: CalendarRange },
  { screen: 'Reports', label: 'Reports', icon: ChartColumn },
  { screen: 'LeaveCalendar', label: 'Who is off', icon: CalendarOff },
  { screen: 'ContactSheet', label: 'Photos', icon: Images },
] as const;

/** What waits for the manager, then the ways to their other screens. */
export function TeamLinks(): ReactNode {
  const navigation = useNavigation();
  const approvals = useRead(teamRoutes.getApprovals, {}).data;
  const count = approvals ? countApprovals(approvals) : 0;
  return (
    <Stack gap="xs">
      <Section>
        <Row
          icon={Inbox}
          title="Approvals"
          detail={
            approvals ? approvalsInWords(approvals) || 'Nothing waits for you' : 'Leave, check-ins and more'
          }
          value={<Count count={count} />}
          onPress={() => navigation.navigate('Approvals')}
        />
      </Section>
      <LinkTiles links={LINKS} />
    </Stack>
  );
}
