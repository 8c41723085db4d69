import { useNavigation } from '@react-navigation/native';
import { deadlinesOf, type CompanyDeadlines, type Deadline } from '@tam/core/schedule/shift-rules';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { FieldRow } from '../../ui/fields/field-row';
import { NumberField } from '../../ui/fields/number-field';
import { TimeField } from '../../ui/fields/time-field';
import { FormScreen } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { FROM_TOMORROW, useSettingsForm } from './use-settings-form';

const deadlineInWords = ({ time, nextDay }: Deadline): string => (nextDay ? `${time} next day` : time);

function ShiftsWithOwnDeadlines({ company }: { company: CompanyDeadlines }): ReactNode {
  const { navigate } = useNavigation();
  const shifts = useMe().schedule.shifts.flatMap(({ id, versions }) => {
    const terms = versions.at(-1)?.terms;
    return terms?.planDeadline || terms?.reportDeadline
      ? { id, name: terms.name, ...deadlinesOf(terms, company) }
      : [];
  });
  if (shifts.length === 0) return null;
  return (
    <Section title="Shifts with their own deadlines">
      {shifts.map(({ id, name, plan, report }) => (
        <Row
          key={id}
          title={name}
          detail={`Plan by ${deadlineInWords(plan)} · report by ${deadlineInWords(report)}`}
          onPress={() => navigate('Shift', { id })}
        />
      ))}
    </Section>
  );
}

export default function RulesScreen(): ReactNode {
  const form = useSettingsForm('Change the deadlines and hours');
  const overtime = form.field('overtimeWeeklyMin');
  return (
    <FormScreen title="Deadlines and hours" form={form} submitLabel="Save">
      <Notice text={FROM_TOMORROW} />
      <Section
        title="Daily deadlines"
        note="A day closes an hour after its report deadline. Until then, a plan or report is only late."
        padded
      >
        <FieldRow>
          <TimeField label="Plan by" {...form.field('planDeadline')} />
          <TimeField label="Report by" {...form.field('reportDeadline')} />
        </FieldRow>
      </Section>
      <ShiftsWithOwnDeadlines company={form.values} />
      <Section title="Hours" padded>
        <NumberField
          label="Grace for lateness, in minutes"
          hint="A clock-in this long after the shift starts is not yet late."
          {...form.field('lateGraceMin')}
        />
        <NumberField
          label="Overtime after, in hours a week"
          hint="Paid time from Monday to Sunday. Leave it empty for no overtime."
          kind="decimal"
          placeholder="Off"
          error={overtime.error && 'Enter from 1 to 168 hours, or leave it empty.'}
          value={overtime.value && Number((overtime.value / 60).toFixed(2))}
          onChange={(hours) => overtime.onChange(Math.round(hours * 60))}
          onClear={() => overtime.onChange(null)}
        />
      </Section>
    </FormScreen>
  );
}
