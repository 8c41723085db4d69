import { useNavigation } from '@react-navigation/native';
import { projectRoutes } from '@tam/core/sources/routes/projects';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Choices } from '../../ui/fields/choice-field';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SOURCE_ICONS } from '../tasks/tags';
import { NotSent } from './not-sent';
import { ProgressLine } from './progress-line';
import { NewProjectDialog } from './project-dialogs';

const VIEWS = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

const NO_ACTIVE = {
  title: 'Start a project',
  text: 'Gather the tasks that serve one goal, and see how far they have come.',
};
const NO_ARCHIVED = { title: 'Nothing is archived', text: 'Archive a finished project to keep it here.' };

export default function ProjectsScreen(): ReactNode {
  const navigation = useNavigation();
  const nameOf = useNames();
  const [archived, setArchived] = useState(false);
  const [adding, setAdding] = useState(false);
  const reading = usePages(projectRoutes.listProjects, { archived: `${archived}` });
  return (
    <Screen
      title="Projects"
      scroll={false}
      footer={<Button kind="primary" icon={Plus} label="New project" onPress={() => setAdding(true)} />}
    >
      <List
        reading={reading}
        keyOf={({ id }) => id}
        header={
          <>
            <Choices options={VIEWS} value={archived} onChange={setArchived} />
            <NotSent unsent={reading.unsent} routes={projectRoutes} />
          </>
        }
        row={({ id, name, ownerId, progress }) => (
          <Row
            title={name}
            detail={<ProgressLine text={nameOf(ownerId)} progress={progress} />}
            onPress={() => navigation.navigate('Project', { id })}
          />
        )}
        empty={<Empty icon={SOURCE_ICONS.project} {...(archived ? NO_ARCHIVED : NO_ACTIVE)} />}
      />
      {adding && <NewProjectDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
