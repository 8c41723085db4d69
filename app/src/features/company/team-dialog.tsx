import { companyRoutes } from '@tam/core/company/contract';
import type { Colleague } from '@tam/core/company/entities';
import * as input from '@tam/core/contract/input';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useNames } from '../../sync/context';
import { PeopleField } from '../../ui/fields/person-field';
import { FormDialog } from '../../ui/form';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { useTeamIds } from './use-team-ids';

const schema = z.object({ memberIds: z.array(input.id) });

/** Sets the manager of many people at once. */
export function TeamDialog({ manager, onClose }: { manager: Colleague; onClose: () => void }): ReactNode {
  const send = useSend();
  const nameOf = useNames();
  const [opened] = useState(useTeamIds(manager.id));
  const move = (id: string, managerId: string | null): Promise<unknown> =>
    send(companyRoutes.updateMember, { id, managerId }, `Change the manager of ${nameOf(id)}`);
  const form = useForm(schema, { memberIds: opened }, ({ memberIds }) =>
    Promise.all([
      ...memberIds.filter((id) => !opened.includes(id)).map((id) => move(id, manager.id)),
      ...opened.filter((id) => !memberIds.includes(id)).map((id) => move(id, null)),
    ]).then(onClose),
  );
  return (
    <FormDialog
      title={`Who reports to ${manager.name}`}
      form={form}
      submitLabel="Save team"
      onClose={onClose}
    >
      <PeopleField
        label="People"
        hint="Anyone you add leaves their present manager."
        among={({ id, active }) => active && id !== manager.id && id !== manager.managerId}
        {...form.field('memberIds')}
      />
    </FormDialog>
  );
}
