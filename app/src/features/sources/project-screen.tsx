import type { Project } from '@tam/core/sources/entities';
import { canManage } from '@tam/core/sources/rights';
import { projectRoutes } from '@tam/core/sources/routes/projects';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';
import type { Unsent } from '../../sync/outbox-entries';
import { useRead } from '../../sync/use-read';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { AddTaskButton, NoTasks } from '../tasks/add-task-button';
import { SOURCE_ICONS } from '../tasks/tags';
import { TaskList } from '../tasks/task-list';
import { NotSent } from './not-sent';
import { EditButton } from './owner-buttons';
import { ProgressLine } from './progress-line';
import { ArchiveButton, EditProjectDialog } from './project-dialogs';

const NO_TASKS = {
  icon: SOURCE_ICONS.project,
  title: 'Add its first task',
  text: 'Everyone in the company sees the tasks of a project.',
};

function ProjectView({ project, unsent }: { project: Project; unsent: Unsent[] }): ReactNode {
  const { member } = useMe();
  const nameOf = useNames();
  const [editing, setEditing] = useState(false);
  const { id, ownerId, archived } = project;
  const preset = { source: 'project', sourceId: id } as const;
  return (
    <Screen
      title={project.name}
      subtitle="Project"
      scroll={false}
      actions={<EditButton source="project" ownerId={ownerId} onPress={() => setEditing(true)} />}
    >
      <TaskList
        filter={{ sourceId: id }}
        header={
          <>
            <NotSent unsent={unsent} routes={projectRoutes} />
            {archived && (
              <Notice icon={Archive} text="This project is archived, and takes no new tasks.">
                {canManage(member, ownerId) && <ArchiveButton project={project} />}
              </Notice>
            )}
            <Section padded>
              <ProgressLine text={`Started by ${nameOf(ownerId)}`} progress={project.progress} />
            </Section>
          </>
        }
        empty={!archived && <NoTasks {...NO_TASKS} preset={preset} />}
      />
      {!archived && <AddTaskButton preset={preset} />}
      {editing && <EditProjectDialog project={project} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export default function ProjectScreen(): ReactNode {
  const reading = useRead(projectRoutes.getProject, { id: useParams<'Project'>().id });
  return (
    <LoadedScreen title="Project" reading={reading}>
      {(project) => <ProjectView project={project} unsent={reading.unsent} />}
    </LoadedScreen>
  );
}
