import Color from 'color';
import type { HexColor } from 'react-native-android-widget';

/** Converts a theme color to the notation and the type that widget styles take. */
export function toWidgetColor(color: string): HexColor {
  return `#${Color(color).hexa().slice(1)}`;
}
