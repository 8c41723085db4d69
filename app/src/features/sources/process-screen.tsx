import { useNavigation } from '@react-navigation/native';
import type { Process } from '@tam/core/sources/entities';
import { processRoutes } from '@tam/core/sources/routes/processes';
import { stepsInWords } from '@tam/core/sources/words';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useParams } from '../../navigation/screens';
import type { Unsent } from '../../sync/outbox-entries';
import { useRead } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/fields/choice-field';
import { Stack } from '../../ui/layout';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { space } from '../../ui/theme';
import { AddTaskButton, NoTasks } from '../tasks/add-task-button';
import { SOURCE_ICONS } from '../tasks/tags';
import { TaskList } from '../tasks/task-list';
import { NotSent } from './not-sent';
import { EditButton } from './owner-buttons';
import { RunList } from './run-list';
import { RunSheet } from './run-sheet';
import { StepRow } from './step-row';

const VIEWS = [
  { value: 'steps', label: 'Steps' },
  { value: 'runs', label: 'Runs' },
  { value: 'tasks', label: 'Tasks' },
] as const;

const NO_TASKS = {
  icon: SOURCE_ICONS.process,
  title: 'No tasks yet',
  text: 'The tasks of every run show here, with any that you add.',
};

function ProcessView({ template, unsent }: { template: Process; unsent: Unsent[] }): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('steps');
  const [running, setRunning] = useState(false);
  const { id, name, ownerId, steps } = template;
  const preset = { source: 'process', sourceId: id } as const;
  const edit = (): void => navigation.navigate('ProcessEditor', { id });
  return (
    <Screen
      title={name}
      subtitle={`Process · ${stepsInWords(steps)}`}
      scroll={false}
      actions={<EditButton source="process" ownerId={ownerId} onPress={edit} />}
      footer={
        view !== 'tasks' && (
          <Button kind="primary" icon={Play} label="Run process" onPress={() => setRunning(true)} />
        )
      }
    >
      <Stack gap="sm" pad="md" style={{ paddingBottom: 0 }}>
        <Choices options={VIEWS} value={view} onChange={setView} />
        <NotSent unsent={unsent} routes={processRoutes} />
      </Stack>
      {view === 'steps' && (
        <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.md }}>
          <Section>
            {steps.map((step, index) => (
              <StepRow key={index} step={step} index={index} />
            ))}
          </Section>
        </ScrollView>
      )}
      {view === 'runs' && <RunList processId={id} />}
      {view === 'tasks' && (
        <>
          <TaskList filter={{ sourceId: id }} empty={<NoTasks {...NO_TASKS} preset={preset} />} />
          <AddTaskButton preset={preset} />
        </>
      )}
      {running && <RunSheet template={template} onClose={() => setRunning(false)} />}
    </Screen>
  );
}

export default function ProcessScreen(): ReactNode {
  const reading = useRead(processRoutes.getProcess, { id: useParams<'Process'>().id });
  return (
    <LoadedScreen title="Process" reading={reading}>
      {(template) => <ProcessView template={template} unsent={reading.unsent} />}
    </LoadedScreen>
  );
}
