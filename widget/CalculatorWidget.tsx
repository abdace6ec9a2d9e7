// The library calls widget components as plain functions, so React Compiler must add no hooks.
'use no memo';

import { FlexWidget } from 'react-native-android-widget';

import { createAccentPalette } from '@/constants/accentPalette';
import { CALCULATOR_ACCENT, RADII, type ColorScheme } from '@/constants/theme';
import type { DisplayOptions } from '@/lib/number/formatDecimal';

import { getDisplayContent } from './displayContent';
import { toWidgetColor } from './toWidgetColor';
import { WidgetDisplay } from './WidgetDisplay';
import { WidgetKey } from './WidgetKey';
import { calculateWidgetLayout, type WidgetSize } from './widgetLayout';
import type { WidgetSnapshot } from './widgetStorage';

type CalculatorWidgetProps = {
  snapshot: WidgetSnapshot;
  size: WidgetSize;
  colorScheme: ColorScheme;
  displayOptions: DisplayOptions;
  calculatorUrl: string;
};

export function CalculatorWidget({
  snapshot,
  size,
  colorScheme,
  displayOptions,
  calculatorUrl,
}: CalculatorWidgetProps) {
  const layout = calculateWidgetLayout(size);
  const colors = createAccentPalette(colorScheme, CALCULATOR_ACCENT);

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: layout.padding,
        borderRadius: RADII.xl,
        backgroundColor: toWidgetColor(colors.background),
      }}
    >
      <WidgetDisplay
        content={getDisplayContent(snapshot, displayOptions, layout)}
        calculatorUrl={calculatorUrl}
        layout={layout}
        colors={colors}
      />
      {layout.keyRows.map((row) => (
        <FlexWidget
          key={row[0]}
          style={{ flex: 1, flexDirection: 'row', width: 'match_parent', height: 0 }}
        >
          {row.map((keyId) => (
            <WidgetKey
              key={keyId}
              keyId={keyId}
              numberFormat={displayOptions.numberFormat}
              layout={layout}
              colors={colors}
            />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
