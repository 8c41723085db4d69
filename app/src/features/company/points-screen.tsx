import { SETTING_WORDS } from '@tam/core/company/words';
import type { ReactNode } from 'react';
import { FieldRow } from '../../ui/fields/field-row';
import { NumberField } from '../../ui/fields/number-field';
import { FormScreen } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { FROM_TOMORROW, useSettingsForm } from './use-settings-form';

const PENALTY_ROWS = [
  ['latePlanPoints', 'missingPlanPoints'],
  ['lateReportPoints', 'missingReportPoints'],
  ['lateCheckinPoints'],
] as const;

export default function PointsScreen(): ReactNode {
  const form = useSettingsForm('Change the rewards and penalties');

  /** Asked for as a plain amount, because a phone's number pad has no minus. */
  function penaltyField(name: (typeof PENALTY_ROWS)[number][number]): ReactNode {
    const { value, onChange, error } = form.field(name);
    return (
      <NumberField
        key={name}
        label={SETTING_WORDS[name][0]}
        value={Math.abs(value)}
        onChange={(points) => onChange(0 - Math.abs(points))}
        error={error && 'Enter a whole number from 0 to 100.'}
      />
    );
  }

  return (
    <FormScreen title="Rewards and penalties" form={form} submitLabel="Save">
      <Notice text={FROM_TOMORROW} />
      <Section title="Streak badge" note="A day counts when every planned task is reported done." padded>
        <FieldRow>
          <NumberField label="Days in a row" {...form.field('streakRewardDays')} />
          <NumberField label="Points earned" {...form.field('streakRewardPoints')} />
        </FieldRow>
      </Section>
      <Section title="Points lost" note="0 points turns a penalty or the reward off." padded>
        {PENALTY_ROWS.map((names) => (
          <FieldRow key={names[0]}>{names.map(penaltyField)}</FieldRow>
        ))}
      </Section>
    </FormScreen>
  );
}
