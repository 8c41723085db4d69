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
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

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
    <Section>
      <Row
        icon={Inbox}
        title="Approvals"
        detail={
          approvals ? approvalsInWords(approvals) || 'Nothing waits for you' : 'Leave, check-ins and more'
        }
        value={count > 0 ? <Tag label={String(count)} tone="accent" /> : undefined}
        onPress={() => navigation.navigate('Approvals')}
      />
      <Inline wrap gap="none">
        {LINKS.map(({ screen, label, icon }) => (
          <Tap
            key={screen}
            label={label}
            onPress={() => navigation.navigate(screen)}
            style={{ flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: space.xs, padding: space.sm }}
          >
            <Icon glyph={icon} />
            <Text variant="small">{label}</Text>
          </Tap>
        ))}
      </Inline>
    </Section>
  );
}
