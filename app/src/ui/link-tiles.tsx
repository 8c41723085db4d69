import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { RADIUS, space, useColors } from './theme';

interface Link {
  screen: keyof ReactNavigation.RootParamList;
  label: string;
  icon: Glyph;
}

const TILE = {
  flexGrow: 1,
  minWidth: '23%',
  minHeight: 60,
  alignItems: 'center',
  gap: space.xs,
  padding: space.xs,
  borderRadius: RADIUS,
} as const;

/** The ways from a tab to its other screens, side by side. */
export function LinkTiles({ links }: { links: readonly Link[] }): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useColors().surface;
  return (
    <Inline wrap gap="xs">
      {links.map(({ screen, label, icon }) => (
        <Tap
          key={screen}
          label={label}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
          style={[TILE, { backgroundColor }]}
        >
          <Icon glyph={icon} tone="plain" />
          <Text variant="tag">{label}</Text>
        </Tap>
      ))}
    </Inline>
  );
}
