'use no memo';

import { FlexWidget } from 'react-native-android-widget';

import type { AccentPalette } from '@/constants/accentPalette';
import { ACCENTS, CALCULATOR_ACCENT, ON_GRADIENT, RADII, SPACING } from '@/constants/theme';

import type { DisplayContent } from './displayContent';
import { toWidgetColor } from './toWidgetColor';
import type { WidgetLayout } from './widgetLayout';
import { WidgetText } from './WidgetText';

const GRADIENT = {
  from: toWidgetColor(ACCENTS[CALCULATOR_ACCENT].gradientStart),
  to: toWidgetColor(ACCENTS[CALCULATOR_ACCENT].light),
  orientation: 'TL_BR',
} as const;

type WidgetDisplayProps = {
  content: DisplayContent;
  calculatorUrl: string;
  layout: WidgetLayout;
  colors: AccentPalette;
};

export function WidgetDisplay({ content, calculatorUrl, layout, colors }: WidgetDisplayProps) {
  const errorStyle = {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: toWidgetColor(colors.errorContainer),
  };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: calculatorUrl }}
      accessibilityLabel={`${content.spokenText}. Open calculator`}
      style={{
        width: 'match_parent',
        height: layout.displayHeight - 2 * layout.inset,
        margin: layout.inset,
        paddingHorizontal: layout.displayPadding,
        alignItems: 'flex-end',
        justifyContent: 'center',
        borderRadius: RADII.lg,
        backgroundGradient: GRADIENT,
      }}
    >
      <WidgetText
        text={content.detailText}
        color={content.hasError ? colors.error : ON_GRADIENT.text}
        fontSize={layout.detailFontSize}
        style={content.hasError ? errorStyle : undefined}
      />
      <WidgetText
        text={content.mainText}
        color={ON_GRADIENT.text}
        fontSize={content.mainFontSize}
      />
    </FlexWidget>
  );
}
