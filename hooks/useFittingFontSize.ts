import { useWindowDimensions } from 'react-native';

import { clampNumber } from '@/lib/number/clampNumber';
import { getEmWidth } from '@/lib/text/getEmWidth';

import { useLayoutSize } from './useLayoutSize';

/** Covers the error of the estimated width, in em. */
const WIDTH_MARGIN = 0.3;

type FitOptions = { minSize: number; maxSize: number; horizontalPadding: number };

/** The font size at which each line of `text` fits the view that receives `onLayout`. */
export function useFittingFontSize(
  text: string,
  { minSize, maxSize, horizontalPadding }: FitOptions,
) {
  const { width, onLayout } = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const emWidth = Math.max(...text.split('\n').map(getEmWidth)) + WIDTH_MARGIN;
  const fittingSize = Math.floor((width - 2 * horizontalPadding) / (emWidth * fontScale));
  return {
    fontSize: width === 0 ? maxSize : clampNumber(fittingSize, minSize, maxSize),
    onLayout,
  };
}
