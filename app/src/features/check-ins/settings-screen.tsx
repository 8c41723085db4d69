import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { ChoiceField } from '../../ui/fields/choice-field';
import { NumberField } from '../../ui/fields/number-field';
import { SwitchField } from '../../ui/fields/switch-field';
import { FormScreen } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useSettingsForm } from '../company/use-settings-form';
import { LeaverPhotos } from './leaver-photos';

const BROWSER_POLICIES = [
  { value: 'allow', label: 'Allow' },
  { value: 'review', label: 'Send to review' },
  { value: 'off', label: 'Turn off' },
] as const;

export default function SettingsScreen(): ReactNode {
  const { company } = useMe();
  const form = useSettingsForm('Change the check-in settings');
  const keepDays = form.values.photoKeepDays ?? Infinity;

  return (
    <FormScreen title="Check-ins and photos" form={form} submitLabel="Save">
      <Section padded title="Review" note="These apply to check-ins from now on.">
        <SwitchField
          label="Warnings need approval"
          hint="Such as a reused photo or a shared phone. With this off, the check-in counts and is listed under Worth a look."
          {...form.field('warningsFlag')}
        />
        <ChoiceField
          label="Check-ins from a browser"
          hint="A browser cannot tell a faked position from a real one."
          options={BROWSER_POLICIES}
          {...form.field('browserCheckIns')}
        />
      </Section>
      <Section padded title="Photos">
        <NumberField
          label="Days to keep a photo"
          placeholder="For ever"
          hint="A photo under review is kept until it is decided."
          onClear={() => form.set('photoKeepDays', null)}
          {...form.field('photoKeepDays')}
        />
        {keepDays > 0 && keepDays < (company.photoKeepDays ?? Infinity) && (
          <Notice
            tone="warn"
            text={`Saving erases every photo older than ${counted(keepDays, 'day')}, for good.`}
          />
        )}
      </Section>
      <LeaverPhotos />
    </FormScreen>
  );
}
