import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 360;

/** True when the window is too narrow for two columns at the current font size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
