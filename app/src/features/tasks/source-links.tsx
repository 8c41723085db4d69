import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/theme';
import { SOURCE_ICONS } from './tags';

const LINKS = [
  { screen: 'Projects', label: 'Projects', icon: SOURCE_ICONS.project },
  { screen: 'Processes', label: 'Processes', icon: SOURCE_ICONS.process },
  { screen: 'Meetings', label: 'Meetings', icon: SOURCE_ICONS.meeting },
  { screen: 'Repeats', label: 'Repeating', icon: Repeat },
] as const;

const TILE = {
  flexGrow: 1,
  alignItems: 'center',
  gap: space.xs,
  padding: space.xs,
  minHeight: 60,
  borderRadius: RADIUS,
} as const;

export function SourceLinks(): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useColors().surface;
  return (
    <Inline wrap gap="xs">
      {LINKS.map(({ screen, label, icon }) => (
        <Tap
          key={screen}
          label={label}
          onPress={() => navigation.navigate(screen)}
          style={[TILE, { backgroundColor }]}
        >
          <Icon glyph={icon} tone="plain" />
          <Text variant="tag">{label}</Text>
        </Tap>
      ))}
    </Inline>
  );
}
