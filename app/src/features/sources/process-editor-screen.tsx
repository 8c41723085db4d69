import { StackActions, useNavigation } from '@react-navigation/native';
import type { Process } from '@tam/core/sources/entities';
import { processFields, processRoutes } from '@tam/core/sources/routes/processes';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useRead } from '../../sync/use-read';
import { TextField } from '../../ui/fields/text-field';
import { FormScreen } from '../../ui/form';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { RemoveButton } from './owner-buttons';
import { StepsField } from './steps-field';

const { createProcess, getProcess, updateProcess } = processRoutes;

function ProcessForm({ saved }: { saved?: Process }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const form = useForm(processFields, saved ?? { name: '', steps: [] }, async (fields) => {
    const label = `${saved ? 'Edit' : 'Add'} the process “${fields.name}”`;
    if (saved) await send(updateProcess, { ...fields, id: saved.id }, label);
    const created = !saved && (await send(createProcess, fields, label));
    if (created) navigation.dispatch(StackActions.replace('Process', { id: created.id }));
    else navigation.goBack();
  });
  return (
    <FormScreen title={saved ? 'Edit process' : 'New process'} form={form} submitLabel="Save process">
      {saved && <Notice text="Changes apply to new runs. Earlier runs keep their tasks." />}
      <Section padded>
        <TextField
          label="Name"
          autoFocus={!saved}
          placeholder="Opening up, Onboarding"
          {...form.field('name')}
        />
      </Section>
      <StepsField label="Steps" {...form.field('steps')} />
      {saved && <RemoveButton source="process" id={saved.id} name={saved.name} />}
    </FormScreen>
  );
}

export default function ProcessEditorScreen(): ReactNode {
  const { id = '' } = useParams();
  const reading = useRead(getProcess, { id }, { enabled: id !== '' });
  if (!id) return <ProcessForm />;
  return (
    <LoadedScreen title="Edit process" reading={reading}>
      {(saved) => <ProcessForm saved={saved} />}
    </LoadedScreen>
  );
}
