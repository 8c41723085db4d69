import { useNavigation } from '@react-navigation/native';
import { companyRoutes } from '@tam/core/company/contract';
import { assertDeadlinesInOrder, companySettings, type CompanySettings } from '@tam/core/company/settings';
import { useState } from 'react';
import { useMe } from '../../sync/context';
import { toast } from '../../ui/toast';
import { useForm, type Form } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { getChangedFields } from './changed-fields';

export const FROM_TOMORROW = 'Changes apply from tomorrow, or at once for anyone on their first day.';

/** A form over the company's settings that saves what was changed, then goes back. */
export function useSettingsForm(label: string): Form<CompanySettings> {
  const navigation = useNavigation();
  const send = useSend();
  const [opened] = useState<CompanySettings>(useMe().company);
  return useForm(companySettings, opened, async (values) => {
    assertDeadlinesInOrder(values, 'reportDeadline');
    if (await send(companyRoutes.updateCompany, getChangedFields(opened, values), label)) toast('Saved.');
    navigation.goBack();
  });
}
