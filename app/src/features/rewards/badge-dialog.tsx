import type { DailyToday } from '@tam/core/daily/today';
import { streakInWords } from '@tam/core/rewards/words';
import { counted } from '@tam/core/time/words';
import Award from 'lucide-react-native/icons/award';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useServices } from '../../sync/context';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/theme';

const AUTO_CLOSE_DELAY_MS = 5000;

export type Badge = NonNullable<DailyToday['newBadge']>;

export default function BadgeDialog({ badge, onClose }: { badge: Badge; onClose: () => void }): ReactNode {
  const { device } = useServices();
  const backgroundColor = useColors().fill;
  const [scale] = useState(() => new Animated.Value(0.7));
  const closeDialog = useEffectEvent(onClose);
  useEffect(() => {
    device.buzz?.();
    const animation = Animated.spring(scale, {
      toValue: 1,
      friction: 3,
      useNativeDriver: device.kind === 'phone',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      isMotionReduced ? scale.setValue(1) : animation.start(),
    );
    const timer = setTimeout(() => closeDialog(), AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, scale]);

  return (
    <Dialog title="New badge" onClose={onClose}>
      <Stack align="center" pad="lg">
        <Animated.View
          style={{ padding: space.lg, borderRadius: RADIUS, backgroundColor, transform: [{ scale }] }}
        >
          <Icon glyph={Award} tone="onFill" size={64} />
        </Animated.View>
        <Text variant="figure" center>
          {streakInWords(badge.streakLength)}
        </Text>
        <Text tone="muted" center>
          You earned {counted(badge.points, 'point')}.
        </Text>
      </Stack>
    </Dialog>
  );
}
