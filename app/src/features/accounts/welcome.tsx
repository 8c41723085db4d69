import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import icon from '../../../public/icon-192.png';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';

const USES = [
  { glyph: ListChecks, text: "All of today's tasks on one screen" },
  { glyph: MapPin, text: 'Clock in with two taps, even with no signal' },
  { glyph: CalendarRange, text: 'Shifts, leave and hours, ready for payroll' },
];

export const Welcome = ({ onBand }: { onBand?: boolean }): ReactNode => (
  <Inline gap="md">
    <Image aria-hidden source={icon} style={{ width: 56, height: 56, borderRadius: RADIUS }} />
    <Stack grow gap="none">
      <Text variant={onBand ? 'figure' : 'heading'} tone={onBand ? 'onBand' : 'plain'}>
        Your working day
      </Text>
      <Text tone={onBand ? 'onBandMuted' : 'muted'}>Tasks, hours and leave in one place.</Text>
    </Stack>
  </Inline>
);

/** Stands beside the form at a desk. */
export function WelcomePanel(): ReactNode {
  const { band, fill } = useColors();
  const panel = { backgroundColor: band, borderRadius: RADIUS, borderBottomWidth: 6, borderColor: fill };
  return (
    <Stack grow gap="xl" pad="xl" justify="space-between" style={panel}>
      <Welcome onBand />
      <Stack gap="lg">
        {USES.map(({ glyph, text }) => (
          <Inline key={text} gap="md">
            <Icon glyph={glyph} tone="fill" />
            <Text tone="onBand">{text}</Text>
          </Inline>
        ))}
      </Stack>
    </Stack>
  );
}
