import { useNavigation } from '@react-navigation/native';
import type { Colleague } from '@tam/core/company/entities';
import { canManage } from '@tam/core/company/membership';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { TeamDialog } from './team-dialog';
import { useTeamIds } from './use-team-ids';

export function MemberLinks({ member }: { member: Colleague }): ReactNode {
  const { navigate } = useNavigation();
  const { id } = member;
  const teamSize = useTeamIds(id).length;
  const [pickingTeam, setPickingTeam] = useState(false);
  return (
    <Section>
      {canManage(member) && (
        <Row icon={Users} title="Their team" value={teamSize} onPress={() => setPickingTeam(true)} />
      )}
      <Row icon={Clock} title="Shifts" onPress={() => navigate('Assignments', { id })} />
      <Row icon={TreePalm} title="Leave allowance" onPress={() => navigate('Entitlement', { id })} />
      <Row icon={ChartColumn} title="Work and attendance" onPress={() => navigate('Person', { id })} />
      <Row icon={ScrollText} title="Audit log" onPress={() => navigate('AuditLog', { memberId: id })} />
      {pickingTeam && <TeamDialog manager={member} onClose={() => setPickingTeam(false)} />}
    </Section>
  );
}
