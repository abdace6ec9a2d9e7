'use no memo';

import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { FONTS } from '@/constants/theme';

import { toWidgetColor } from './toWidgetColor';

type WidgetTextProps = { text: string; color: string; fontSize: number; style?: TextWidgetStyle };

/** One line whose size follows the widget's size and not the system font scale, which would cut it. */
export function WidgetText({ text, color, fontSize, style }: WidgetTextProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color: toWidgetColor(color), fontFamily: FONTS.semiBold, fontSize }}
    />
  );
}
