import { Text, type TextProps } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { getEmWidth } from '@/lib/text/getEmWidth';

const FONT_SIZE = 12;

/** Returns the width of an SvgLabel at its default size. */
export function getLabelWidth(text: string): number {
  return getEmWidth(text) * FONT_SIZE;
}

/** Text inside a drawing, centered on `x` by default. */
export function SvgLabel(textProps: TextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      fontFamily={FONTS.medium}
      fontSize={FONT_SIZE}
      fill={colors.secondaryText}
      textAnchor="middle"
      {...textProps}
    />
  );
}
