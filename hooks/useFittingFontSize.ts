import { useWindowDimensions } from 'react-native';

import { clampNumber } from '@/lib/number/clampNumber';

import { useLayoutSize } from './useLayoutSize';

/** The width of a bold tabular digit, relative to the font size. */
const CHARACTER_WIDTH = 0.63;

type FitOptions = { minSize: number; maxSize: number; horizontalPadding: number };

/** The font size at which `characterCount` digits fit one line of the view that receives `onLayout`. */
export function useFittingFontSize(
  characterCount: number,
  { minSize, maxSize, horizontalPadding }: FitOptions,
) {
  const { width, onLayout } = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const textWidth = width - 2 * horizontalPadding;
  const fittingSize = Math.floor(
    textWidth / (Math.max(characterCount, 1) * CHARACTER_WIDTH * fontScale),
  );
  return {
    fontSize: width === 0 ? maxSize : clampNumber(fittingSize, minSize, maxSize),
    onLayout,
  };
}
