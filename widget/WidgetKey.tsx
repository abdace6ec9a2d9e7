'use no memo';

import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { AccentPalette } from '@/constants/accentPalette';
import { KEY_APPEARANCES } from '@/constants/keyAppearances';
import { KEY_DEFINITIONS } from '@/constants/keyDefinitions';
import type { EditorKey } from '@/lib/expression/editor/editorKey';
import { convertSeparators, type NumberFormat } from '@/lib/number/numberFormat';

import { toWidgetColor } from './toWidgetColor';
import type { WidgetLayout } from './widgetLayout';
import { WidgetText } from './WidgetText';

type WidgetKeyProps = {
  keyId: EditorKey;
  numberFormat: NumberFormat;
  layout: WidgetLayout;
  colors: AccentPalette;
};

function BackspaceIcon({ color, size }: { color: string; size: number }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="M8 5h14v14H8l-6-7zM11.5 9l6 6M17.5 9l-6 6" fill="none" stroke="${color}"
      stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

export function WidgetKey({ keyId, numberFormat, layout, colors }: WidgetKeyProps) {
  const { variant, text, spokenLabel } = KEY_DEFINITIONS[keyId];
  const appearance = KEY_APPEARANCES[variant];
  const color = colors[appearance.text];
  const fontSize = Math.round(appearance.fontSizes.small * layout.keyFontScale);

  return (
    <FlexWidget
      clickAction={keyId}
      accessibilityLabel={spokenLabel}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        padding: layout.inset,
        borderRadius: layout.keyRadius + layout.inset,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 'match_parent',
          alignItems: 'center',
          justifyContent: 'center',
          borderWidth: 1,
          borderColor: toWidgetColor(colors.border),
          borderRadius: layout.keyRadius,
          backgroundColor: toWidgetColor(colors[appearance.background]),
        }}
      >
        {keyId === 'backspace' ? (
          <BackspaceIcon color={color} size={fontSize} />
        ) : (
          <WidgetText
            text={convertSeparators(text, numberFormat)}
            color={color}
            fontSize={fontSize}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
