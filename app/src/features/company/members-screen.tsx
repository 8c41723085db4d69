import { useNavigation } from '@react-navigation/native';
import type { Colleague } from '@tam/core/company/entities';
import { ROLE_NAMES } from '@tam/core/company/words';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useAccount, useMe, useNames } from '../../sync/context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { useSearch } from '../../ui/fields/use-search';
import { Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

function MemberRow({ id, name, role, managerId, active }: Colleague): ReactNode {
  const { navigate } = useNavigation();
  const nameOf = useNames();
  const reviewer = managerId ? `Reports to ${nameOf(managerId)}` : role !== 'admin' && 'No manager';
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={
        <Inline wrap>
          {active ? (
            <Tag label={ROLE_NAMES[role]} tone={role === 'employee' ? 'muted' : 'info'} />
          ) : (
            <Tag label="Deactivated" tone="warn" />
          )}
          <Text variant="small" tone="muted">
            {active && reviewer}
          </Text>
        </Inline>
      }
      onPress={() => navigate('Member', { id })}
    />
  );
}

export default function MembersScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { colleagues } = useMe();
  const { cache } = useAccount();
  const leaversLast = [...colleagues].sort((a, b) => Number(b.active) - Number(a.active));
  const { found, box } = useSearch(leaversLast, ({ name, role }) => `${name} ${ROLE_NAMES[role]}`);
  return (
    <Screen
      title="Members and roles"
      scroll={false}
      footer={
        <Button kind="primary" icon={UserPlus} label="Invite people" onPress={() => navigate('Invite')} />
      }
    >
      <List
        reading={{ data: found, error: null, refetch: () => cache.refresh(['company']) }}
        keyOf={({ id }) => id}
        row={(member) => <MemberRow {...member} />}
        header={box}
        empty={
          <Empty icon={SearchX} title="Nobody has that name" text="Check the spelling, or invite them." />
        }
      />
    </Screen>
  );
}
