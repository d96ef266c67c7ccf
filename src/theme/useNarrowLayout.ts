import { useWindowDimensions } from 'react-native';

import { useLargeText } from './useLargeText';

const NARROW_SCREEN_WIDTH = 370;

/** True on a small phone and with large text, where a row has room for few columns. */
export function useNarrowLayout(): boolean {
  const { width } = useWindowDimensions();
  return useLargeText() || width < NARROW_SCREEN_WIDTH;
}
