import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApprovalCount } from '../features/team/use-approval-count';
import { Count } from '../ui/count';
import { Icon } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import type { TabName } from './screens';
import { useTabs } from './use-tabs';

const TAB = { flex: 1, minHeight: 56, alignItems: 'center', gap: 2, borderTopWidth: 3 } as const;

interface Props {
  current: string | undefined;
  onPick: (tab: TabName) => void;
}

export function TabBar({ current, onPick }: Props): ReactNode {
  const { band, fill } = useColors();
  const waiting = useApprovalCount();
  return (
    <View role="navigation" style={{ paddingBottom: useSafeAreaInsets().bottom, backgroundColor: band }}>
      <View role="tablist" style={{ flexDirection: 'row' }}>
        {useTabs().map(({ name, glyph }) => {
          const selected = name === current;
          const count = name === 'Team' ? waiting : 0;
          return (
            <Tap
              key={name}
              role="tab"
              label={name}
              accessibilityHint={count > 0 ? `${count} waiting for you` : undefined}
              aria-selected={selected}
              onPress={() => onPick(name)}
              style={[TAB, { borderColor: selected ? fill : 'transparent' }]}
            >
              <Icon glyph={glyph} tone={selected ? 'fill' : 'onBandMuted'} size={22} />
              <Text
                variant="tag"
                tone={selected ? 'onBand' : 'onBandMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {name}
              </Text>
              {count > 0 && <Count count={count} style={{ position: 'absolute', top: 2, left: '60%' }} />}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
