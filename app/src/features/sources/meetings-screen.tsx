import { useNavigation } from '@react-navigation/native';
import { meetingRoutes } from '@tam/core/sources/routes/meetings';
import { momentInWords } from '@tam/core/time/words';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SOURCE_ICONS } from '../tasks/tags';
import { NotSent } from './not-sent';
import { ProgressLine } from './progress-line';

export default function MeetingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useMe().company;
  const today = useDate();
  const reading = usePages(meetingRoutes.listMeetings, {});
  const add = (): void => navigation.navigate('MeetingEditor');
  return (
    <Screen
      title="Meetings"
      scroll={false}
      footer={<Button kind="primary" icon={Plus} label="New meeting" onPress={add} />}
    >
      <List
        reading={reading}
        keyOf={({ id }) => id}
        header={<NotSent unsent={reading.unsent} routes={meetingRoutes} />}
        row={({ id, title, heldAt, progress }) => (
          <Row
            title={title}
            detail={<ProgressLine text={momentInWords(heldAt, timezone, today)} progress={progress} />}
            onPress={() => navigation.navigate('Meeting', { id })}
          />
        )}
        empty={
          <Empty
            icon={SOURCE_ICONS.meeting}
            title="Add your first meeting"
            text="Keep its notes here, and each action item becomes someone's task."
          />
        }
      />
    </Screen>
  );
}
