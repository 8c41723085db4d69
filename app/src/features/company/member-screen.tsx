import { useNavigation } from '@react-navigation/native';
import { companyRoutes } from '@tam/core/company/contract';
import type { ListedMember } from '@tam/core/company/entities';
import { firstDayAffected, possibleManagers } from '@tam/core/company/membership';
import { ROLES, type Role } from '@tam/core/company/roles';
import { ROLE_NAMES } from '@tam/core/company/words';
import { dateInWords } from '@tam/core/time/words';
import { localDate } from '@tam/core/time/zones';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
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

const { getMember, updateMember } = companyRoutes;
const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role] }));
const ROLE_HINTS: Record<Role, string> = {
  employee: 'Sees only their own attendance, leave and points.',
  manager: 'Also reviews the people who report to them.',
  admin: 'Sees everyone, and can change every setting.',
};

type EmploymentDates = Pick<ListedMember, 'startDate' | 'endDate'>;

/** Renders a warning when saving `dates` would add or remove past days of `member`. */
function PastDaysWarning({ member, dates }: { member: ListedMember; dates: EmploymentDates }): ReactNode {
  const today = useDate();
  const { timezone } = useMe().company;
  if (!member.joinedAt || !member.startDate || !dates.startDate) return null;
  const firstDate = firstDayAffected(
    { startDate: member.startDate, endDate: member.endDate ?? null },
    { startDate: dates.startDate, endDate: dates.endDate ?? null },
    localDate(member.joinedAt, timezone),
  );
  if (!firstDate || firstDate > today) return null;
  return (
    <Notice
      tone="warn"
      text={`Their days from ${dateInWords(firstDate)} on are counted again, which can add or remove paid hours and penalties.`}
    />
  );
}

function MemberForm({ member }: { member: ListedMember }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { id, name } = member;
  const me = useMe();
  const managers = possibleManagers(me.colleagues, id);
  const handOver = useHandOverWords(id);
  const [opened] = useState(member);
  const form = useForm(updateMember.body, opened, async (values) => {
    if (
      await send(updateMember, { id, ...getChangedFields(opened, values) }, `Change the details of ${name}`)
    )
      toast('Saved.');
    navigation.goBack();
  });
  const { role = member.role, startDate } = form.values;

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
        <PastDaysWarning member={member} dates={form.values} />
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
  // The cached answer may be from before the last save, so the form starts again when the saved terms change.
  return (
    <LoadedScreen title={nameOf(id)} reading={reading}>
      {(member) => <MemberForm key={JSON.stringify(updateMember.body.parse(member))} member={member} />}
    </LoadedScreen>
  );
}
