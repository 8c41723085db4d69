import { useNavigation } from '@react-navigation/native';
import { hasRole } from '@tam/core/company/roles';
import { processRoutes } from '@tam/core/sources/routes/processes';
import { stepsInWords } from '@tam/core/sources/words';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SOURCE_ICONS } from '../tasks/tags';
import { NotSent } from './not-sent';

export default function ProcessesScreen(): ReactNode {
  const navigation = useNavigation();
  const canAdd = hasRole(useMe().member, processRoutes.createProcess.role);
  const reading = usePages(processRoutes.listProcesses, {});
  const add = (): void => navigation.navigate('ProcessEditor');
  return (
    <Screen
      title="Processes"
      scroll={false}
      footer={canAdd && <Button kind="primary" icon={Plus} label="New process" onPress={add} />}
    >
      <List
        reading={reading}
        keyOf={({ id }) => id}
        header={<NotSent unsent={reading.unsent} routes={processRoutes} />}
        row={({ id, name, steps }) => (
          <Row
            icon={SOURCE_ICONS.process}
            title={name}
            detail={stepsInWords(steps)}
            onPress={() => navigation.navigate('Process', { id })}
          />
        )}
        empty={
          <Empty
            icon={SOURCE_ICONS.process}
            title={canAdd ? 'Add your first process' : 'Ask a manager to add a process'}
            text="Write down the steps of a routine once. Each run makes a task of every step."
          />
        }
      />
    </Screen>
  );
}
