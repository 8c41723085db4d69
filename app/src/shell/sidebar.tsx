import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native';
import { Fragment, use, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApprovalCount } from '../features/team/use-approval-count';
import { useMe } from '../sync/context';
import { Count } from '../ui/count';
import { Icon, type Glyph } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';
import { isAboutSomeone, isChildScreen } from './screens';
import { useTabs, type Tab } from './use-tabs';

const WIDTH = 220;
const ICON_SIZE = 22;
const LINE = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'flex-start',
  gap: space.md,
  paddingHorizontal: space.lg,
  borderLeftWidth: 4,
} as const;

interface LineProps {
  name: string;
  /** A shortcut has none, and stands under its tab's name. */
  glyph?: Glyph;
  selected: boolean;
  onPress: () => void;
}

const WaitingCount = (): ReactNode => <Count count={useApprovalCount()} />;

function Line({ name, glyph, selected, onPress }: LineProps): ReactNode {
  const { fill, bandPressed } = useColors();
  const look = selected
    ? { borderColor: fill, backgroundColor: bandPressed }
    : { borderColor: 'transparent' };
  return (
    <Tap role="tab" label={name} aria-selected={selected} onPress={onPress} style={[LINE, look]}>
      <View style={{ width: ICON_SIZE }}>
        {glyph && <Icon glyph={glyph} tone={selected ? 'fill' : 'onBandMuted'} size={ICON_SIZE} />}
      </View>
      <Text
        variant={glyph ? 'strong' : 'body'}
        tone={glyph || selected ? 'onBand' : 'onBandMuted'}
        maxFontSizeMultiplier={1.5}
        style={{ flex: 1 }}
      >
        {name}
      </Text>
      {name === 'Approvals' && <WaitingCount />}
    </Tap>
  );
}

function useStack(): NavigationState['routes'] {
  const root = use(NavigationContainerRefContext);
  const [state, setState] = useState<NavigationState>();
  useEffect(() => {
    const follow = (): void => setState(root?.isReady() ? root.getRootState() : undefined);
    follow();
    return root?.addListener('state', follow);
  }, [root]);
  return state?.routes ?? [];
}

/** Returns the topmost shortcut on the stack, else the shortcut that is a stacked screen's parent, else the tab. */
function getSelectedName([tabsRoute, ...stackedRoutes]: NavigationState['routes'], tabs: Tab[]): string {
  const tabName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Today';
  const screenNames = stackedRoutes.filter((route) => !isAboutSomeone(route)).map(({ name }) => name);
  const allShortcuts: string[] = tabs.flatMap(({ shortcuts }) => shortcuts);
  const tabShortcuts = tabs.find(({ name }) => name === tabName)?.shortcuts ?? [];
  return (
    screenNames.findLast((name) => allShortcuts.includes(name)) ??
    tabShortcuts.find((shortcut) => screenNames.some((name) => isChildScreen(name, shortcut))) ??
    tabName
  );
}

/** Stands outside of the stack, so that it stays in view beside every screen. */
export function Sidebar(): ReactNode {
  const root = use(NavigationContainerRefContext);
  const { band, bandPressed } = useColors();
  const tabs = useTabs();
  const selectedName = getSelectedName(useStack(), tabs);
  const open = (name: string, params?: object): void => root?.navigate(name, params, { pop: true });
  const frameStyle = { borderRightWidth: 1, borderColor: bandPressed, backgroundColor: band };
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    width: WIDTH + insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View role="navigation" style={[frameStyle, safeAreaStyle]}>
      <Text variant="label" tone="onBandMuted" numberOfLines={3} style={{ margin: 20, flexShrink: 0 }}>
        {useMe().company.name}
      </Text>
      <ScrollView role="tablist">
        {tabs.map(({ name, glyph, shortcuts }) => (
          <Fragment key={name}>
            <Line
              name={name}
              glyph={glyph}
              selected={name === selectedName}
              onPress={() => open('Tabs', { screen: name })}
            />
            {shortcuts.map((screen) => (
              <Line
                key={screen}
                name={screen}
                selected={screen === selectedName}
                onPress={() => open(screen)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
