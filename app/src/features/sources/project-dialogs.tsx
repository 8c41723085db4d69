import { useNavigation } from '@react-navigation/native';
import type { Project } from '@tam/core/sources/entities';
import { projectRoutes } from '@tam/core/sources/routes/projects';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { FormDialog } from '../../ui/form';
import { Inline } from '../../ui/layout';
import { useForm } from '../../ui/use-form';
import { useAction, useSend } from '../../ui/use-write';
import { RemoveButton } from './owner-buttons';

const { createProject, updateProject } = projectRoutes;

export function NewProjectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const form = useForm(createProject.body, { name: '' }, async ({ name }) => {
    const project = await send(createProject, { name }, `Add the project “${name}”`);
    onClose();
    if (project) navigation.navigate('Project', { id: project.id });
  });
  return (
    <FormDialog title="New project" form={form} submitLabel="Add project" onClose={onClose}>
      <TextField
        label="Name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
    </FormDialog>
  );
}

/** Archives a project, or restores one that is archived. */
export function ArchiveButton({ project, onDone }: { project: Project; onDone?: () => void }): ReactNode {
  const send = useSend();
  const label = project.archived ? 'Restore' : 'Archive';
  const toggle = useAction(async () => {
    await send(updateProject, { id: project.id, archived: !project.archived }, `${label} “${project.name}”`);
    onDone?.();
  });
  return <Button label={label} {...toggle} />;
}

export function EditProjectDialog({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactNode {
  const send = useSend();
  const form = useForm(createProject.body, { name: project.name }, async ({ name }) => {
    await send(updateProject, { id: project.id, name }, `Rename “${project.name}” to “${name}”`);
    onClose();
  });
  return (
    <FormDialog title="Edit project" form={form} submitLabel="Save" onClose={onClose}>
      <TextField label="Name" enterKeyHint="done" onSubmitEditing={form.submit} {...form.field('name')} />
      <Inline wrap>
        <ArchiveButton project={project} onDone={form.dirty ? undefined : onClose} />
        <RemoveButton source="project" id={project.id} name={project.name} />
      </Inline>
    </FormDialog>
  );
}
