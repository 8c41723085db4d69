import { useRef } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';

/**
 * Keeps a task's row at its last measured height when it loses its buttons or a line, so that later rows do not move.
 * The measurement is discarded when the row is recycled, or the window width or font scale changes.
 */
export function useSteadyHeight(taskId: string): { minHeight?: number; onLayout: ViewProps['onLayout'] } {
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = `${taskId} ${width} ${fontScale}`;
  const measurement = useRef({ layoutKey, height: 0 });
  return {
    minHeight: measurement.current.layoutKey === layoutKey ? measurement.current.height : undefined,
    onLayout: ({ nativeEvent }) => (measurement.current = { layoutKey, height: nativeEvent.layout.height }),
  };
}
