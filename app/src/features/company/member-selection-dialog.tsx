import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '../../ui/button';
import type { Option } from '../../ui/fields/choice-field';
import { OptionList } from '../../ui/fields/option-list';
import { FormDialog } from '../../ui/form';
import { Text } from '../../ui/text';
import { useForm } from '../../ui/use-form';

/** `selectionById` holds only the members who were toggled in the dialog. */
const schema = z.object({ selectionById: z.record(z.string(), z.boolean()) });

interface MemberOption extends Option<string> {
  /** The saved state, before any toggle in the dialog. */
  isSelected: boolean;
}

interface Props {
  title: string;
  hint: string;
  options: MemberOption[];
  /** Called on submit, once for each member whose selection changed. */
  saveMember: (memberId: string, isSelected: boolean) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Edits one boolean property of many members at once. */
export function MemberSelectionDialog({
  title,
  hint,
  options,
  saveMember,
  onClose,
  children,
}: Props): ReactNode {
  const form = useForm(schema, { selectionById: {} }, async ({ selectionById }) => {
    const changedOptions = options.filter(
      ({ value, isSelected }) => value in selectionById && selectionById[value] !== isSelected,
    );
    await Promise.all(changedOptions.map(({ value, isSelected }) => saveMember(value, !isSelected)));
    onClose();
  });
  const { selectionById } = form.values;
  const selectedIds = options
    .filter(({ value, isSelected }) => selectionById[value] ?? isSelected)
    .map(({ value }) => value);
  const isNoneSelected = selectedIds.length === 0;
  const toggleAll = (): void =>
    form.set('selectionById', Object.fromEntries(options.map(({ value }) => [value, isNoneSelected])));

  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={`Save · ${selectedIds.length} of ${options.length}`}
      onClose={onClose}
    >
      <Text tone="muted">{hint}</Text>
      <Button label={isNoneSelected ? 'Tick everyone' : 'Untick everyone'} onPress={toggleAll} />
      <OptionList
        several
        options={options}
        chosen={selectedIds}
        onPick={(id) => form.set(`selectionById.${id}`, !selectedIds.includes(id))}
      />
      {children}
    </FormDialog>
  );
}
