import { useWindowDimensions } from 'react-native';

/** The window width that fits the sidebar, the name column and "22:00–06:00" seven times, at font scale 1. */
const MIN_WINDOW_WIDTH = 1100;

/** True when names fit beside the week. Otherwise each name takes a line above its days. */
export function useWideRoster(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH * fontScale;
}
