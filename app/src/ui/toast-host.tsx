import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { RADIUS, space, useColors, useWide } from './theme';
import { dismissToast, useDialogId, useToast, type Toast } from './toast';

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  besideAddButton: { alignItems: 'stretch', right: 72 },
  noPointerEvents: { pointerEvents: 'none' },
  toast: { maxWidth: '100%', minHeight: 52, paddingHorizontal: space.lg, borderRadius: RADIUS },
});

function ToastView({ text, action }: Toast): ReactNode {
  const backgroundColor = useColors().bandPressed;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Inline gap="lg" justify="space-between" style={[styles.toast, { backgroundColor }]}>
      <Text tone="onBand" numberOfLines={5} maxFontSizeMultiplier={1.5} style={{ paddingVertical: space.sm }}>
        {text}
      </Text>
      {action && (
        <Tap label={action.label} onPress={runAction}>
          <Text variant="strong" tone="onBand" style={{ textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        </Tap>
      )}
    </Inline>
  );
}

/** A separate component, so that screens subscribe to focus changes only while there is a toast. */
function FocusedToastView(toast: Toast): ReactNode {
  const isFocused = useIsFocused();
  return isFocused && <ToastView {...toast} />;
}

/** Renders the toast at the bottom of the focused screen's content, above its footer and the keyboard. */
export function ScreenToastHost({ bottomInset }: { bottomInset: number }): ReactNode {
  const toast = useToast();
  const isWide = useWide();
  return (
    <View
      role="status"
      style={[
        styles.host,
        !isWide && styles.besideAddButton,
        !toast?.action && styles.noPointerEvents,
        { bottom: bottomInset + space.md },
      ]}
    >
      {toast?.dialogIds.length === 0 && <FocusedToastView {...toast} />}
    </View>
  );
}

/** A dialog covers the screen's host, so it renders the toasts that are raised while it is on top. */
export function DialogToastHost({ topInset }: { topInset: number }): ReactNode {
  const toast = useToast();
  const dialogId = useDialogId();
  return (
    <View
      role="status"
      style={[styles.host, !toast?.action && styles.noPointerEvents, { top: topInset + space.md }]}
    >
      {toast?.dialogIds.at(-1) === dialogId && <ToastView {...toast} />}
    </View>
  );
}
