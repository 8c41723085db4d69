import { StackActions, useNavigation } from '@react-navigation/native';
import type { Meeting } from '@tam/core/sources/entities';
import { meetingFields, meetingRoutes } from '@tam/core/sources/routes/meetings';
import { instantAt, localDate, localTime } from '@tam/core/time/zones';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { DateField } from '../../ui/fields/date-field';
import { FieldRow } from '../../ui/fields/field-row';
import { PeopleField } from '../../ui/fields/person-field';
import { TextField } from '../../ui/fields/text-field';
import { TimeField } from '../../ui/fields/time-field';
import { FormScreen } from '../../ui/form';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Section } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { getChangedFields } from '../company/changed-fields';
import { RemoveButton } from './owner-buttons';

const { createMeeting, getMeeting, updateMeeting } = meetingRoutes;

function MeetingForm({ meeting }: { meeting?: Meeting }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { member, company } = useMe();
  const blank = { title: '', heldAt: useNow(), notes: '', attendeeIds: [member.id] };
  const [opened] = useState(() => (meeting ? meetingFields.parse(meeting) : blank));
  const form = useForm(meetingFields, opened, async (fields) => {
    const label = `${meeting ? 'Edit' : 'Add'} the meeting “${fields.title}”`;
    if (meeting) await send(updateMeeting, { ...getChangedFields(opened, fields), id: meeting.id }, label);
    const created = !meeting && (await send(createMeeting, fields, label));
    if (created) navigation.dispatch(StackActions.replace('Meeting', { id: created.id }));
    else navigation.goBack();
  });

  const { timezone } = company;
  const date = localDate(form.values.heldAt, timezone);
  const time = localTime(form.values.heldAt, timezone);
  const hold = (on: string, at: string): void => form.set('heldAt', instantAt(on, at, timezone));
  return (
    <FormScreen title={meeting ? 'Edit meeting' : 'New meeting'} form={form} submitLabel="Save meeting">
      <Section padded>
        <TextField label="Title" autoFocus={!meeting} {...form.field('title')} />
        <FieldRow>
          <DateField label="Date" value={date} onChange={(picked) => hold(picked, time)} />
          <TimeField label="Time" value={time} onChange={(picked) => hold(date, picked)} />
        </FieldRow>
        <PeopleField label="Attendees" {...form.field('attendeeIds')} />
        <TextField
          label="Notes"
          hint="Everyone in the company can read them."
          autoFocus={meeting?.notes === ''}
          multiline
          numberOfLines={8}
          {...form.field('notes')}
        />
      </Section>
      {meeting && <RemoveButton source="meeting" id={meeting.id} name={meeting.title} />}
    </FormScreen>
  );
}

export default function MeetingEditorScreen(): ReactNode {
  const { id = '' } = useParams();
  const reading = useRead(getMeeting, { id }, { enabled: id !== '' });
  if (!id) return <MeetingForm />;
  return (
    <LoadedScreen title="Edit meeting" reading={reading}>
      {(meeting) => <MeetingForm meeting={meeting} />}
    </LoadedScreen>
  );
}
