import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/theme';

/** True when the system font is so large that side-by-side layouts have to stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
