import { hasRole } from '@tam/core/company/roles';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenSpec } from '../navigation/screens';
import { useMe } from '../sync/context';
import { Icon, type Glyph } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';
import { tabScreens, type TabName } from './screens';

const GLYPHS: Record<TabName, Glyph> = {
  Today: SquareCheckBig,
  Work: Briefcase,
  Time: Clock,
  Team: Users,
  Me: User,
};

const IN_BAR: ViewStyle = { flex: 1, minHeight: 56, alignItems: 'center', gap: 2, borderTopWidth: 3 };
const IN_SIDEBAR: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'flex-start',
  minHeight: 48,
  gap: space.md,
  paddingLeft: space.lg,
  borderLeftWidth: 4,
};

interface Props {
  current: string | undefined;
  onPick: (tab: TabName) => void;
  sidebar?: boolean;
}

/** The tabs that the member's role may open: a bar on a phone, a sidebar at a desk. */
export function TabBar({ current, onPick, sidebar }: Props): ReactNode {
  const { member, company } = useMe();
  const { band, bandPressed, fill } = useColors();
  const insets = useSafeAreaInsets();
  const names = Object.entries<ScreenSpec>(tabScreens).flatMap(([name, { role = 'employee' }]) =>
    hasRole(member, role) ? (name as TabName) : [],
  );
  const frame = sidebar
    ? { width: 220, paddingTop: insets.top, borderRightWidth: 1, borderColor: bandPressed }
    : { paddingBottom: insets.bottom };

  return (
    <View role="navigation" style={[frame, { backgroundColor: band }]}>
      {sidebar && (
        <Text variant="label" tone="onBandMuted" numberOfLines={3} style={{ margin: 20 }}>
          {company.name}
        </Text>
      )}
      <View role="tablist" style={{ flexDirection: sidebar ? 'column' : 'row' }}>
        {names.map((name) => {
          const selected = name === current;
          return (
            <Tap
              key={name}
              role="tab"
              label={name}
              aria-selected={selected}
              onPress={() => onPick(name)}
              style={[sidebar ? IN_SIDEBAR : IN_BAR, { borderColor: selected ? fill : 'transparent' }]}
            >
              <Icon glyph={GLYPHS[name]} tone={selected ? 'fill' : 'onBandMuted'} size={22} />
              <Text
                variant={sidebar ? 'strong' : 'tag'}
                tone={selected ? 'onBand' : 'onBandMuted'}
                maxFontSizeMultiplier={1.5}
              >
                {name}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
