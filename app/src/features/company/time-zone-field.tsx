import { zoneInWords } from '@tam/core/company/words';
import type { ReactNode } from 'react';
import type { Option } from '../../ui/fields/choice-field';
import type { FieldProps } from '../../ui/fields/field';
import { SelectField } from '../../ui/fields/select-field';
// From zone.tab of the IANA time zone database, since Hermes has no Intl.supportedValuesOf.
import zonesByCountry from './zones-by-country.json';

const ZONES: Option<string>[] = Object.entries(zonesByCountry).flatMap(([country, zones]) =>
  zones.map((zone) => ({ value: zone, label: zoneInWords(zone), detail: country })),
);

export const deviceZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The chosen zone and the device's own come first, even under a name that the list lacks. */
export function TimeZoneField(field: Omit<FieldProps<string>, 'label'>): ReactNode {
  const own = deviceZone();
  const first = [...new Set([field.value ?? own, own])];
  const options = [
    ...first.map(
      (zone) => ZONES.find(({ value }) => value === zone) ?? { value: zone, label: zoneInWords(zone) },
    ),
    ...ZONES.filter(({ value }) => !first.includes(value)),
  ];
  return (
    <SelectField
      label="Time zone"
      hint="Every shift and deadline follows it, on any phone."
      options={options}
      {...field}
    />
  );
}
