import { AppText, type AppTextProps } from '@/components/AppText';

const MAX_FONT_SCALE = 1.15;

/** The calculator does not scroll, so its text follows the font scale only as far as it has room. */
export function CalculatorText(textProps: AppTextProps) {
  return (
    <AppText
      variant="value"
      color="onGradient"
      {...textProps}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}
