import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONTS, ON_GRADIENT } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

type TextColor = 'text' | 'secondaryText' | 'primary' | 'onPrimary' | 'error' | 'onGradient';

export type AppTextProps = TextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: TextColor;
};

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const { colors } = useAppTheme();
  const colorValue = color === 'onGradient' ? ON_GRADIENT.text : colors[color];
  return (
    <Text
      {...textProps}
      style={[styles.text, TEXT_VARIANTS[variant], { color: colorValue }, style]}
    />
  );
}

const TEXT_VARIANTS = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 18 },
  value: { fontFamily: FONTS.semiBold, fontSize: 16 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  // Without a minimum width, a long number widens its row in the browser preview.
  text: { minWidth: 0, fontVariant: ['tabular-nums'] },
});
