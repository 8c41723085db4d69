import { useNavigation } from '@react-navigation/native';
import { processRoutes } from '@tam/core/sources/routes/processes';
import { dateInWords } from '@tam/core/time/words';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Empty } from '../../ui/empty';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { ProgressLine } from './progress-line';

export function RunList({ processId }: { processId: string }): ReactNode {
  const navigation = useNavigation();
  const nameOf = useNames();
  const today = useDate();
  return (
    <List
      reading={usePages(processRoutes.listRuns, { processId })}
      keyOf={({ id }) => id}
      row={({ id, startDate, assigneeId, progress }) => (
        <Row
          title={dateInWords(startDate, today)}
          detail={<ProgressLine text={nameOf(assigneeId)} progress={progress} />}
          onPress={() => navigation.navigate('Run', { id })}
        />
      )}
      empty={<Empty icon={Play} title="It has not been run yet" text="Run it to make a task of each step." />}
    />
  );
}
