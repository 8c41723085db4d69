import { zoneInWords } from '@tam/core/company/words';
import type { ReactNode } from 'react';
import type { Option } from '../../ui/fields/choice-field';
import { SelectDialog } from '../../ui/fields/select-field';
// From zone.tab of the IANA time zone database, since Hermes has no Intl.supportedValuesOf.
import zonesByCountry from './zones-by-country.json';

const optionOf = (zone: string, detail?: string): Option<string> => ({
  value: zone,
  label: zoneInWords(zone),
  detail,
  keywords: zone,
});

const ZONES = Object.entries(zonesByCountry).flatMap(([country, zones]) =>
  zones.map((zone) => optionOf(zone, country)),
);

interface Props {
  chosen: string;
  deviceZone: string;
  onPick: (zone: string) => void;
  onClose: () => void;
}

/** The chosen zone and the device's own come first, even under a name that the list lacks. */
export default function TimeZoneDialog({ chosen, deviceZone, ...dialog }: Props): ReactNode {
  const first = [...new Set([chosen, deviceZone])];
  const options = [
    ...first.map((zone) => ZONES.find(({ value }) => value === zone) ?? optionOf(zone)),
    ...ZONES.filter(({ value }) => !first.includes(value)),
  ];
  return (
    <SelectDialog title="Time zone, by city or country" options={options} chosen={[chosen]} {...dialog} />
  );
}
