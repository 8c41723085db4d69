import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { RADIUS, space, useColors, useWide } from './theme';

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

/** Just above the tab bar, or a screen's main button. */
const LIFT = 68;
/** On a phone it stands beside the button that adds a task. */
const BESIDE_ADD_BUTTON = { alignItems: 'stretch', right: 72 } as const;

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { maxWidth: '100%', minHeight: 52, paddingHorizontal: space.lg, borderRadius: RADIUS },
  untouchable: { pointerEvents: 'none' },
});

export function Toasts(): ReactNode {
  const shown = useToast();
  const backgroundColor = useColors().bandPressed;
  const wide = useWide();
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
      style={[
        styles.place,
        !shown?.action && styles.untouchable,
        !wide && BESIDE_ADD_BUTTON,
        { bottom: bottom + LIFT },
      ]}
    >
      {shown && (
        <Inline gap="lg" justify="space-between" style={[styles.toast, { backgroundColor }]}>
          <Text
            tone="onBand"
            numberOfLines={5}
            maxFontSizeMultiplier={1.5}
            style={{ paddingVertical: space.sm }}
          >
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
