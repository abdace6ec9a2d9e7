import { Text, type TextProps } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

/** The average width of a character of an SvgLabel. */
export const LABEL_CHARACTER_WIDTH = 7.5;

/** Text inside a drawing, centered on `x` by default. */
export function SvgLabel(textProps: TextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      fontFamily={FONTS.medium}
      fontSize={12}
      fill={colors.secondaryText}
      textAnchor="middle"
      {...textProps}
    />
  );
}
