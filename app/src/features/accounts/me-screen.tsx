import { useNavigation } from '@react-navigation/native';
import { companyRoutes } from '@tam/core/company/contract';
import { ROLE_NAMES } from '@tam/core/company/words';
import { counted } from '@tam/core/time/words';
import Award from 'lucide-react-native/icons/award';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useAccount, useMe, useNames, useSession } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { useStoreInView } from '../../sync/use-store-in-view';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Tiles } from '../../ui/tiles';

function SignOutButton({ unsent }: { unsent: number }): ReactNode {
  const button = {
    kind: 'secondary',
    icon: LogOut,
    label: 'Sign out',
    onPress: useSession().signOut,
  } as const;
  if (unsent === 0) return <Button {...button} />;
  return (
    <ConfirmButton
      {...button}
      question={`Sign out with ${counted(unsent, 'change')} not sent?`}
      consequence="Unsent work stays on this device, hidden from others, and counts for nothing until you sign in here again."
      confirmLabel="Sign out anyway"
    />
  );
}

export default function MeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { member, company } = useMe();
  const nameOf = useNames();
  const { points, currentStreak, bestStreak } = {
    ...member,
    ...useRead(companyRoutes.getMember, { id: member.id }).data,
  };
  const unsent = useStoreInView(
    useAccount().entries.list,
    (all) => all.filter(({ state }) => state !== 'confirmed').length,
  );
  const manager = member.managerId ? ` · reports to ${nameOf(member.managerId)}` : '';
  return (
    <Screen title={member.name} subtitle={`${ROLE_NAMES[member.role]} at ${company.name}${manager}`}>
      <Tiles
        tiles={[
          { label: 'Points', value: points },
          { label: 'Streak', value: currentStreak },
          { label: 'Best streak', value: bestStreak },
        ]}
      />
      <Section>
        <Row icon={Award} title="Rewards and discipline" onPress={() => navigate('Rewards')} />
        <Row icon={ClipboardList} title="Past plans and reports" onPress={() => navigate('PastDays')} />
      </Section>
      <Section>
        {member.role === 'admin' && (
          <Row icon={Settings} title="Admin settings" onPress={() => navigate('Admin')} />
        )}
        <Row icon={UserPen} title="Account" onPress={() => navigate('Account')} />
        <Row icon={Shield} title="Privacy and my data" onPress={() => navigate('Privacy')} />
        <Row
          icon={CloudUpload}
          title="Outbox"
          value={unsent > 0 ? `${unsent} not sent` : 'All sent'}
          onPress={() => navigate('Outbox')}
        />
      </Section>
      <SignOutButton unsent={unsent} />
    </Screen>
  );
}
