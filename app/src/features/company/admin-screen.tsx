import { useNavigation } from '@react-navigation/native';
import { zoneInWords } from '@tam/core/company/words';
import { monthOf } from '@tam/core/time/dates';
import { counted, monthInWords } from '@tam/core/time/words';
import Award from 'lucide-react-native/icons/award';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { DUTY_LABELS, DutyDialog, type Duty } from './duty-dialog';

export default function AdminScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { company, colleagues, workplaces, schedule } = useMe();
  const [editedDuty, setEditedDuty] = useState<Duty>();
  const members = colleagues.filter(({ active }) => active);
  const shifts = schedule.shifts.filter(({ versions }) => versions.at(-1)?.terms);
  const deadlines = `Plan by ${company.planDeadline} · report by ${company.reportDeadline}`;
  const locked = company.lockedThrough && `Locked through ${monthInWords(monthOf(company.lockedThrough))}`;
  return (
    <Screen title="Admin settings" subtitle={company.name}>
      <Section title="People">
        <Row
          icon={Users}
          title="Members and roles"
          value={members.length}
          onPress={() => navigate('Members')}
        />
        <Row icon={UserPlus} title="Invite people" onPress={() => navigate('Invite')} />
        <Row icon={UserCheck} title={DUTY_LABELS.clocksIn.title} onPress={() => setEditedDuty('clocksIn')} />
        <Row
          icon={ClipboardList}
          title={DUTY_LABELS.plansDaily.title}
          onPress={() => setEditedDuty('plansDaily')}
        />
      </Section>
      <Section title="Where and when">
        <Row
          icon={MapPin}
          title="Workplaces"
          value={workplaces.length || 'None yet'}
          onPress={() => navigate('Workplaces')}
        />
        <Row
          icon={Clock}
          title="Shifts"
          value={shifts.length || 'None yet'}
          onPress={() => navigate('Shifts')}
        />
        <Row icon={CalendarRange} title="Roster" onPress={() => navigate('Roster')} />
        <Row icon={CalendarOff} title="Holidays" onPress={() => navigate('Holidays')} />
      </Section>
      <Section title="Rules">
        <Row
          icon={Hourglass}
          title="Deadlines and hours"
          detail={deadlines}
          onPress={() => navigate('Rules')}
        />
        <Row icon={Award} title="Rewards and penalties" onPress={() => navigate('Points')} />
        <Row
          icon={TreePalm}
          title="Leave allowance"
          value={counted(company.leaveDaysPerYear, 'day')}
          onPress={() => navigate('LeaveSettings')}
        />
        <Row icon={Camera} title="Check-ins and photos" onPress={() => navigate('CheckInSettings')} />
      </Section>
      <Section title="Company">
        <Row
          icon={Store}
          title="Name and time zone"
          detail={zoneInWords(company.timezone)}
          onPress={() => navigate('CompanySettings')}
        />
        <Row
          icon={Lock}
          title="Close a month for payroll"
          detail={locked}
          onPress={() => navigate('CloseMonth')}
        />
        <Row icon={ScrollText} title="Audit log" onPress={() => navigate('AuditLog')} />
      </Section>
      {editedDuty && <DutyDialog duty={editedDuty} onClose={() => setEditedDuty(undefined)} />}
    </Screen>
  );
}
