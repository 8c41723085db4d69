import { useNavigation } from '@react-navigation/native';
import { companyRoutes } from '@tam/core/company/contract';
import type { ListedMember } from '@tam/core/company/entities';
import { possibleManagers } from '@tam/core/company/membership';
import { ROLES, type Role } from '@tam/core/company/roles';
import { ROLE_NAMES } from '@tam/core/company/words';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { ChoiceField } from '../../ui/fields/choice-field';
import { DateField } from '../../ui/fields/date-field';
import { FieldRow } from '../../ui/fields/field-row';
import { PersonField } from '../../ui/fields/person-field';
import { SwitchField } from '../../ui/fields/switch-field';
import { TextField } from '../../ui/fields/text-field';
import { FormScreen } from '../../ui/form';
import { LoadedScreen } from '../../ui/loaded-screen';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { toast } from '../../ui/toast';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';
import { getChangedFields } from './changed-fields';
import { MemberAccess, Reactivation, useHandOverWords } from './member-access';
import { MemberLinks } from './member-links';
import { PastDaysWarning } from './past-days-warning';

const { getMember, updateMember } = companyRoutes;
const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role] }));
const ROLE_HINTS: Record<Role, string> = {
  employee: 'Sees only their own attendance, leave and points.',
  manager: 'Also reviews the people who report to them.',
  admin: 'Sees everyone, and can change every setting.',
};

const serializeFields = (member: ListedMember): string => JSON.stringify(updateMember.body.parse(member));

function MemberForm({ member, resetForm }: { member: ListedMember; resetForm: () => void }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { id, name } = member;
  const me = useMe();
  const managers = possibleManagers(me.colleagues, id);
  const handOver = useHandOverWords(id);
  const [opened] = useState(member);
  const form = useForm(updateMember.body, opened, async (values) => {
    const changes = getChangedFields(opened, values);
    if (await send(updateMember, { id, ...changes }, `Change the details of ${name}`)) toast('Saved.');
    navigation.goBack();
  });
  const { role = member.role, startDate } = form.values;

  // The form may have opened on a cached response. It is reset to newer values only while it has no edits.
  const shouldReset = !form.dirty && serializeFields(member) !== serializeFields(opened);
  useEffect(() => {
    if (shouldReset) resetForm();
  }, [shouldReset, resetForm]);

  return (
    <FormScreen title={name} subtitle={member.email} form={form} submitLabel="Save">
      {!member.active && <Reactivation member={member} />}
      <Section padded>
        <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
        <ChoiceField label="Role" hint={ROLE_HINTS[role]} options={ROLE_OPTIONS} {...form.field('role')} />
        {role === 'employee' && handOver ? <Notice tone="warn" text={handOver} /> : null}
        {id === me.member.id && role !== 'admin' && (
          <Notice
            tone="warn"
            text="You will lose the admin settings. Only another admin can give them back."
          />
        )}
        <PersonField
          label="Reports to"
          among={(colleague) => managers.includes(colleague)}
          none={{ label: 'No manager: the admins review', onPick: () => form.set('managerId', null) }}
          {...form.field('managerId')}
        />
      </Section>
      <Section title="Duties" note="A change applies from tomorrow, or at once on their first day." padded>
        <SwitchField label="Clocks in" hint="Off: never absent or late." {...form.field('clocksIn')} />
        <SwitchField
          label="Plans and reports daily"
          hint="Off: no plan or report is due."
          {...form.field('plansDaily')}
        />
      </Section>
      <Section
        title="Employment"
        note="No day counts outside these dates, or before they joined the app."
        padded
      >
        <FieldRow>
          <DateField label="First day" {...form.field('startDate')} />
          <DateField
            label="Last day"
            placeholder="None"
            min={startDate}
            onClear={() => form.set('endDate', null)}
            {...form.field('endDate')}
          />
        </FieldRow>
        <PastDaysWarning member={opened} dates={form.values} />
      </Section>
      <MemberLinks member={member} />
      {member.active && <MemberAccess member={member} />}
    </FormScreen>
  );
}

export default function MemberScreen(): ReactNode {
  const { id } = useParams<'Member'>();
  const reading = useRead(getMember, { id });
  const nameOf = useNames();
  const [formVersion, resetForm] = useReducer((version: number) => version + 1, 0);
  return (
    <LoadedScreen title={nameOf(id)} reading={reading}>
      {(member) => <MemberForm key={`${member.id}:${formVersion}`} member={member} resetForm={resetForm} />}
    </LoadedScreen>
  );
}
