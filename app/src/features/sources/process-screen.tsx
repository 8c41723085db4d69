import { useNavigation } from '@react-navigation/native';
import type { Process } from '@tam/core/sources/entities';
import { processRoutes } from '@tam/core/sources/routes/processes';
import { stepsInWords } from '@tam/core/sources/words';
import { dateInWords } from '@tam/core/time/words';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages, useRead } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section, SectionTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { NotSent } from './not-sent';
import { EditButton } from './owner-buttons';
import { ProgressLine } from './progress-line';
import { RunSheet } from './run-sheet';
import { StepRow } from './step-row';

function ProcessView({ template }: { template: Process }): ReactNode {
  const navigation = useNavigation();
  const nameOf = useNames();
  const today = useDate();
  const [running, setRunning] = useState(false);
  const { id, name, ownerId, steps } = template;
  const runs = usePages(processRoutes.listRuns, { processId: id });
  const edit = (): void => navigation.navigate('ProcessEditor', { id });
  return (
    <Screen
      title={name}
      subtitle={`Process · ${stepsInWords(steps)}`}
      scroll={false}
      actions={<EditButton source="process" ownerId={ownerId} onPress={edit} />}
      footer={<Button kind="primary" icon={Play} label="Run process" onPress={() => setRunning(true)} />}
    >
      <List
        reading={runs}
        keyOf={(run) => run.id}
        header={
          <>
            <NotSent unsent={runs.unsent} routes={processRoutes} />
            <Section title="Steps">
              {steps.map((step, index) => (
                <StepRow key={index} step={step} index={index} />
              ))}
            </Section>
            <SectionTitle title="Runs" />
          </>
        }
        row={(run) => (
          <Row
            title={dateInWords(run.startDate, today)}
            detail={<ProgressLine text={nameOf(run.assigneeId)} progress={run.progress} />}
            onPress={() => navigation.navigate('Run', { id: run.id })}
          />
        )}
        empty={<Text tone="muted">None yet. Run it to make a task of each step.</Text>}
      />
      {running && <RunSheet template={template} onClose={() => setRunning(false)} />}
    </Screen>
  );
}

export default function ProcessScreen(): ReactNode {
  const reading = useRead(processRoutes.getProcess, { id: useParams<'Process'>().id });
  return (
    <LoadedScreen title="Process" reading={reading}>
      {(template) => <ProcessView template={template} />}
    </LoadedScreen>
  );
}
