import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { RADIUS, space, TARGET, useColors } from './theme';

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

const useToast = create<Toast | null>(() => null);
const dismiss = (): void => useToast.setState(null, true);

/** Says briefly what just happened, perhaps with one thing to do about it. */
export const toast = (text: string, options?: Omit<Toast, 'text'>): void =>
  useToast.setState({ text, ...options }, true);

/** Clear of the tab bar, and of a button that stands above it. */
const LIFT = 132;

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { maxWidth: '100%', minHeight: TARGET, paddingHorizontal: space.lg, borderRadius: RADIUS },
  untouchable: { pointerEvents: 'none' },
});

export function Toasts(): ReactNode {
  const shown = useToast();
  const backgroundColor = useColors().bandPressed;
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(dismiss, shown.durationMs ?? 5000);
    return () => clearTimeout(timer);
  }, [shown]);

  function act(): void {
    dismiss();
    shown?.action?.onPress();
  }

  return (
    <View
      role="status"
      style={[styles.place, !shown?.action && styles.untouchable, { bottom: bottom + LIFT }]}
    >
      {shown && (
        <Inline gap="lg" style={[styles.toast, { backgroundColor }]}>
          <Text tone="onBand" numberOfLines={4} style={{ paddingVertical: space.sm }}>
            {shown.text}
          </Text>
          {shown.action && (
            <Tap label={shown.action.label} onPress={act}>
              <Text variant="strong" tone="onBand" style={{ textDecorationLine: 'underline' }}>
                {shown.action.label}
              </Text>
            </Tap>
          )}
        </Inline>
      )}
    </View>
  );
}
