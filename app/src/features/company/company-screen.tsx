import type { ReactNode } from 'react';
import { TextField } from '../../ui/fields/text-field';
import { FormScreen } from '../../ui/form';
import { Section } from '../../ui/section';
import { TimeZoneField } from './time-zone-field';
import { useSettingsForm } from './use-settings-form';

export default function CompanyScreen(): ReactNode {
  const form = useSettingsForm("Change the company's name or time zone");
  return (
    <FormScreen title="Name and time zone" form={form} submitLabel="Save">
      <Section padded note="A new time zone applies from tomorrow. Past days stay as they were.">
        <TextField label="Company name" autoCapitalize="words" {...form.field('name')} />
        <TimeZoneField {...form.field('timezone')} />
      </Section>
    </FormScreen>
  );
}
