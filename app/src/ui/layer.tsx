import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, TextInput, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Android's Back, Escape, or VoiceOver's scrub. */
  onRequestClose: () => void;
  children: ReactNode;
}

const WINDOW_FOCUS_MS = 200;

/** Android focuses a field before its Modal's window can take input, and then shows no keyboard. */
function raiseKeyboard(): void {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || Keyboard.isVisible()) return;
  field.blur();
  field.focus();
}

/** Draws its children over the whole window. Layers may be nested, and may close together. */
export function Layer({ label, onRequestClose, children }: Props): ReactNode {
  // A keyboard that is up for the screen beneath would cover the layer.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // On iOS a Modal that closes while it presents another stays behind, unseen, and swallows every touch.
  if (Platform.OS === 'ios')
    return (
      <FullWindowOverlay>
        <View collapsable={false} onAccessibilityEscape={onRequestClose} style={{ flex: 1 }}>
          {children}
        </View>
      </FullWindowOverlay>
    );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
      onShow={() => Platform.OS === 'android' && setTimeout(raiseKeyboard, WINDOW_FOCUS_MS)}
    >
      {children}
    </Modal>
  );
}
