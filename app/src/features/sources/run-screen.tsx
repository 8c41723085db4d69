import { processRoutes } from '@tam/core/sources/routes/processes';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Empty } from '../../ui/empty';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SOURCE_ICONS } from '../tasks/tags';
import { TaskList } from '../tasks/task-list';
import { ProgressLine } from './progress-line';

export default function RunScreen(): ReactNode {
  const { id } = useParams<'Run'>();
  const nameOf = useNames();
  const today = useDate();
  return (
    <LoadedScreen title="Run" reading={useRead(processRoutes.getRun, { id })}>
      {(run) => (
        <Screen
          title={run.processName}
          subtitle={`Run · ${dateInWords(run.startDate, today)}`}
          scroll={false}
        >
          <TaskList
            filter={{ runId: id }}
            header={
              <Section padded>
                <ProgressLine text={`Started by ${nameOf(run.runnerId)}`} progress={run.progress} />
              </Section>
            }
            empty={<Empty icon={SOURCE_ICONS.process} title="Its tasks were deleted" />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
