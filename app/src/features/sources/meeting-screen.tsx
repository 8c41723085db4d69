import { useNavigation } from '@react-navigation/native';
import type { Meeting } from '@tam/core/sources/entities';
import { canManage } from '@tam/core/sources/rights';
import { meetingRoutes } from '@tam/core/sources/routes/meetings';
import { momentInWords } from '@tam/core/time/words';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';
import type { Unsent } from '../../sync/outbox-entries';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Field } from '../../ui/fields/field';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { QuickAdd } from '../tasks/quick-add';
import { SOURCE_ICONS } from '../tasks/tags';
import { TaskList } from '../tasks/task-list';
import { NotSent } from './not-sent';
import { EditButton } from './owner-buttons';
import { ProgressLine } from './progress-line';

const Entry = ({ label, text }: { label: string; text: string }): ReactNode => (
  <Field label={label}>
    <Text selectable tone={text ? 'plain' : 'muted'}>
      {text || 'None yet'}
    </Text>
  </Field>
);

function MeetingView({ meeting, unsent }: { meeting: Meeting; unsent: Unsent[] }): ReactNode {
  const navigation = useNavigation();
  const { member, company } = useMe();
  const nameOf = useNames();
  const [adding, setAdding] = useState(false);
  const { id, ownerId } = meeting;
  const edit = (): void => navigation.navigate('MeetingEditor', { id });
  return (
    <Screen
      title={meeting.title}
      subtitle={`Meeting · ${momentInWords(meeting.heldAt, company.timezone, useDate())}`}
      scroll={false}
      actions={<EditButton source="meeting" ownerId={ownerId} onPress={edit} />}
      footer={<Button kind="primary" icon={Plus} label="Add action item" onPress={() => setAdding(true)} />}
    >
      <TaskList
        filter={{ sourceId: id }}
        header={
          <>
            <NotSent unsent={unsent} routes={meetingRoutes} />
            <Section padded>
              <Entry label="Attendees" text={meeting.attendeeIds.map(nameOf).join(', ')} />
              {meeting.notes === '' && canManage(member, ownerId) ? (
                <Button icon={Pencil} label="Write notes" onPress={edit} />
              ) : (
                <Entry label="Notes" text={meeting.notes.trim()} />
              )}
            </Section>
            {meeting.progress.total > 0 && (
              <Section padded>
                <ProgressLine text="Action items" progress={meeting.progress} />
              </Section>
            )}
          </>
        }
        empty={
          <Empty
            icon={SOURCE_ICONS.meeting}
            title="No action items yet"
            text="Each becomes a task as you add it, with its own assignee and due date."
          />
        }
      />
      {adding && <QuickAdd preset={{ source: 'meeting', sourceId: id }} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export default function MeetingScreen(): ReactNode {
  const reading = useRead(meetingRoutes.getMeeting, { id: useParams<'Meeting'>().id });
  return (
    <LoadedScreen title="Meeting" reading={reading}>
      {(meeting) => <MeetingView meeting={meeting} unsent={reading.unsent} />}
    </LoadedScreen>
  );
}
