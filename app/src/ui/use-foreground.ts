import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(look: () => void): () => void {
  const subscription = AppState.addEventListener('change', look);
  return () => subscription.remove();
}

/** False while the app is in the background, or its browser tab is hidden. */
export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
