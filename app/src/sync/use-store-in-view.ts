import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** As `useStore`, but a screen that is out of view does not redraw. It catches up when it comes back. */
export function useStoreInView<State, Picked>(
  store: StoreApi<State>,
  pick: (state: State) => Picked,
): Picked {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (look: () => void) => {
      const stopFollowing = store.subscribe(() => navigation.isFocused() && look());
      const stopWaiting = navigation.addListener('focus', look);
      return (): void => {
        stopFollowing();
        stopWaiting();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => pick(store.getState()));
}
