import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@/constants/theme';

/** A phone in landscape is below this height, and its keyboard leaves about 140 dp. */
const SHORT_WINDOW_HEIGHT = 480;
/** From this font scale, controls that share a row have no room for their text. */
const LARGE_FONT_SCALE = 1.3;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= BREAKPOINTS.medium,
    isShort: height < SHORT_WINDOW_HEIGHT,
    hasLargeFont: fontScale >= LARGE_FONT_SCALE,
  };
}
