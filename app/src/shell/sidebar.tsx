import { getFocusedRouteNameFromRoute, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { TabBar } from './tab-bar';

/** Stands outside of the stack, so that it stays in view beside every screen. */
export function Sidebar(): ReactNode {
  const root = use(NavigationContainerRefContext);
  const [current, setCurrent] = useState<string>();
  useEffect(() => {
    function follow(): void {
      const tabs = root?.isReady() ? root.getRootState()?.routes[0] : undefined;
      setCurrent((tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Today');
    }
    follow();
    return root?.addListener('state', follow);
  }, [root]);
  return (
    <TabBar
      sidebar
      current={current}
      onPick={(screen) => root?.navigate('Tabs', { screen }, { pop: true })}
    />
  );
}
