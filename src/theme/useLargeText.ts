import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from './textStyles';

/** True when the system text size is so large that side-by-side content must stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
