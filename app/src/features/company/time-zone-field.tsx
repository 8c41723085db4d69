import { zoneInWords } from '@tam/core/company/words';
import { lazy, Suspense, type ReactNode } from 'react';
import { PickerField, type FieldProps } from '../../ui/fields/field';

const TimeZoneDialog = lazy(() => import('./time-zone-dialog'));

export const deviceZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function TimeZoneField({ value, onChange, error }: Omit<FieldProps<string>, 'label'>): ReactNode {
  const chosen = value ?? deviceZone();
  return (
    <PickerField
      label="Time zone"
      hint="Every shift and deadline follows it, on any phone."
      error={error}
      text={zoneInWords(chosen)}
      dialog={(close) => (
        <Suspense>
          <TimeZoneDialog chosen={chosen} deviceZone={deviceZone()} onPick={onChange} onClose={close} />
        </Suspense>
      )}
    />
  );
}
