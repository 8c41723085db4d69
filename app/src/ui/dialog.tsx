import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Layer } from './layer';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, space, useColors, useWide } from './theme';
import { DialogToastHost } from './toast-host';
import { useUnloadGuard } from './use-unload-guard';

interface Props {
  title: string;
  onClose: () => void;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
  /** Buttons that stay in view above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A sheet on a phone and a dialog at a desk. It is open for as long as it is rendered. */
export function Dialog({ title, onClose, dirty, footer, children }: Props): ReactNode {
  const { scrim, surface } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWide();
  const [asking, setAsking] = useState(false);
  useUnloadGuard(dirty);
  const close = (): void => (dirty ? setAsking(true) : onClose());
  const panel = {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    marginTop: top + space.xl,
    marginBottom: wide ? space.xl : 0,
    paddingBottom: bottom,
    borderRadius: RADIUS,
  } as const;

  return (
    <Layer label={title} onRequestClose={close}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, alignItems: 'center', justifyContent: wide ? 'center' : 'flex-end' }}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
        />
        <View style={[panel, { backgroundColor: surface }]}>
          <Inline justify="space-between" pad="xs" style={{ paddingLeft: space.lg }}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={1.5}
              style={{ paddingVertical: space.sm }}
            >
              {title}
            </Text>
            <IconButton label="Close" icon={X} tone="muted" onPress={close} />
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
            <Stack pad="lg" style={{ paddingTop: space.xs }}>
              {children}
            </Stack>
          </ScrollView>
          {footer ? (
            <Stack gap="sm" pad="lg" style={{ paddingTop: space.xs }}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <DialogToastHost topInset={top} />
      {asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </Layer>
  );
}

export function DiscardDialog({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}): ReactNode {
  return (
    <Dialog title="Discard your changes?" onClose={onKeep}>
      <Inline wrap>
        <Button grow label="Keep editing" onPress={onKeep} />
        <Button grow kind="danger" label="Discard" onPress={onDiscard} />
      </Inline>
    </Dialog>
  );
}
