import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { PositionResult } from '../../ports/location';
import { useServices } from '../../sync/context';
import { useForeground } from '../../ui/use-foreground';

/** Follows the position only while the screen is in view, and forgets it as soon as it is not. */
export function usePosition({ ask }: { ask: boolean }): PositionResult | 'searching' {
  const { location } = useServices();
  const [focused, inForeground] = [useIsFocused(), useForeground()];
  const [position, setPosition] = useState<PositionResult | 'searching'>('searching');
  // Android's prompt itself sends the app to the background, so asking again on each return would never end.
  const mayAsk = useRef(ask);

  useEffect(() => {
    if (!focused || !inForeground) return;
    const stop = location.watch(setPosition, { ask: mayAsk.current });
    mayAsk.current = false;
    return () => {
      stop();
      setPosition('searching');
    };
  }, [location, focused, inForeground]);

  return position;
}
