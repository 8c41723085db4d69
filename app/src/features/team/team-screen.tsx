import { useNavigation } from '@react-navigation/native';
import { teamRoutes } from '@tam/core/team/contract';
import { boardInWords } from '@tam/core/team/words';
import { dateInWords } from '@tam/core/time/words';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Empty } from '../../ui/empty';
import { useSearch } from '../../ui/fields/use-search';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BoardRow } from './board-row';
import { TeamLinks } from './team-links';
import { useEachMinute } from './use-each-minute';

function NoTeam(): ReactNode {
  const navigation = useNavigation();
  if (useMe().member.role !== 'admin') {
    return (
      <Empty icon={Users} title="Nobody reports to you yet" text="An admin chooses each person's manager." />
    );
  }
  return (
    <Empty
      icon={Users}
      title="Nobody else has joined yet"
      text="Here you will see who is in, late or off, and how their day is going."
      action={{ label: 'Invite people', onPress: () => navigation.navigate('Invite') }}
    />
  );
}

export default function TeamScreen(): ReactNode {
  const reading = useRead(teamRoutes.getTeamBoard, {});
  useEachMinute(reading.refetch);
  const board = reading.data?.items ?? [];
  const { found, box } = useSearch(board, ({ name }) => name, 'Find a person');

  const header = (
    <>
      {board.length > 0 && <Text variant="heading">{boardInWords(board)}</Text>}
      {reading.data && reading.error && (
        <Notice tone="warn" title="This may be out of date" text={reading.error.message} />
      )}
      <TeamLinks />
      {box}
    </>
  );
  return (
    <Screen title="Team" subtitle={dateInWords(useDate())} scroll={false}>
      <List
        reading={{ ...reading, data: reading.data && found }}
        keyOf={({ memberId }) => memberId}
        row={(entry) => <BoardRow entry={entry} />}
        header={header}
        empty={board.length > 0 ? <Empty icon={Users} title="Nobody has that name" /> : <NoTeam />}
      />
    </Screen>
  );
}
