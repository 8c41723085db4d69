import { useNavigation } from '@react-navigation/native';
import type { Colleague } from '@tam/core/company/entities';
import { ROLE_NAMES } from '@tam/core/company/words';
import { fold } from '@tam/core/tasks/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useAccount, useMe, useNames } from '../../sync/context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { TextBox } from '../../ui/fields/text-field';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';

const SEARCH_FROM = 9;

function MemberRow({ id, name, role, managerId, active }: Colleague): ReactNode {
  const { navigate } = useNavigation();
  const nameOf = useNames();
  const reviewer = managerId ? `Reports to ${nameOf(managerId)}` : role !== 'admin' && 'No manager';
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={active && reviewer}
      value={
        active ? (
          <Tag label={ROLE_NAMES[role]} tone={role === 'employee' ? 'muted' : 'info'} />
        ) : (
          <Tag label="Deactivated" tone="warn" />
        )
      }
      onPress={() => navigate('Member', { id })}
    />
  );
}

export default function MembersScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { colleagues } = useMe();
  const { cache } = useAccount();
  const [search, setSearch] = useState('');
  const wanted = fold(search.trim());
  const found = colleagues
    .filter(({ name }) => fold(name).includes(wanted))
    .sort((a, b) => Number(b.active) - Number(a.active));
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
        header={
          colleagues.length >= SEARCH_FROM && (
            <TextBox
              label="Search"
              placeholder="Search by name"
              autoCorrect={false}
              value={search}
              onChange={setSearch}
            />
          )
        }
        empty={
          <Empty icon={SearchX} title="Nobody has that name" text="Check the spelling, or invite them." />
        }
      />
    </Screen>
  );
}
