import { useNavigation } from '@react-navigation/native';
import { companyRoutes } from '@tam/core/company/contract';
import { companySettings } from '@tam/core/company/settings';
import { leaveRoutes } from '@tam/core/leave/contract';
import type { LeaveEntitlement } from '@tam/core/leave/entities';
import { balanceInWords } from '@tam/core/leave/words';
import { yearOf } from '@tam/core/time/dates';
import { counted } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Avatar } from '../../ui/avatar';
import { NumberField } from '../../ui/fields/number-field';
import { FormDialog } from '../../ui/form';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { getChangedFields } from '../company/changed-fields';
import { YearStepper } from './year-stepper';

const terms = companySettings.pick({ leaveDaysPerYear: true, carryOverMaxDays: true });

function TermsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const [initialTerms] = useState(terms.parse(useMe().company));
  const year = yearOf(useDate());
  const send = useSend();
  const form = useForm(terms, initialTerms, async (values) => {
    await send(
      companyRoutes.updateCompany,
      getChangedFields(initialTerms, values),
      'Change the leave settings',
    );
    onClose();
  });
  return (
    <FormDialog title="Leave for everyone" form={form} submitLabel="Save" onClose={onClose}>
      <NumberField kind="decimal" label="Days a year" {...form.field('leaveDaysPerYear')} />
      <NumberField
        kind="decimal"
        label="Most days carried over"
        hint="Unused days move into the next year, up to this many. With 0, none do."
        {...form.field('carryOverMaxDays')}
      />
      <Notice text={`Applies at once, to ${year} and later. Past years stay as they were.`} />
    </FormDialog>
  );
}

const detailOf = (person: LeaveEntitlement): string =>
  balanceInWords(person) +
  (person.ownAllowance === null && person.proRata !== null ? `\nPro rata would be ${person.proRata}` : '');

export default function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { leaveDaysPerYear, carryOverMaxDays } = useMe().company;
  const [year, setYear] = useState(yearOf(useDate()));
  const [editing, setEditing] = useState(false);
  const people = usePages(leaveRoutes.listLeaveEntitlements, { year });
  const edit = (): void => setEditing(true);

  return (
    <Screen title="Leave allowance" scroll={false}>
      <List
        reading={people}
        keyOf={({ memberId }) => memberId}
        header={
          <>
            <Section title="For everyone" note="Open a person to set or adjust theirs.">
              <Row title="Allowance" detail={`${counted(leaveDaysPerYear, 'day')} a year`} onPress={edit} />
              <Row
                title="Carry-over"
                detail={carryOverMaxDays > 0 ? `Up to ${counted(carryOverMaxDays, 'day')}` : 'None'}
                onPress={edit}
              />
            </Section>
            <YearStepper year={year} onYear={setYear} />
          </>
        }
        row={(person) => (
          <Row
            leading={<Avatar name={person.name} />}
            title={person.name}
            detail={detailOf(person)}
            value={`${person.remaining} left`}
            onPress={() => navigation.navigate('Entitlement', { id: person.memberId, year: String(year) })}
          />
        )}
        empty={null}
      />
      {editing && <TermsDialog onClose={() => setEditing(false)} />}
    </Screen>
  );
}
