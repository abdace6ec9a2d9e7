import type { JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
} from 'react-native-android-widget';

const BASE_STYLE = `display: flex; flex-direction: column; box-sizing: border-box; min-height: 0;
  border: 0 solid; white-space: pre`;

function toCssValue(name: string, value: unknown): unknown {
  if (value === 'match_parent') return '-webkit-fill-available';
  return typeof value === 'number' && name !== 'flex' ? `${value}px` : value;
}

/** Covers the style properties that the widget uses; most have the same name in CSS. */
function applyStyle(
  element: HTMLElement,
  { paddingHorizontal, backgroundGradient: gradient, ...style }: FlexWidgetStyle,
): void {
  const properties = {
    paddingInline: paddingHorizontal,
    backgroundImage:
      gradient && `linear-gradient(to bottom right, ${gradient.from}, ${gradient.to})`,
    ...style,
  };
  element.style.cssText = BASE_STYLE;
  for (const [name, value] of Object.entries(properties)) {
    Object.assign(element.style, { [name]: toCssValue(name, value) });
  }
}

/** Approximates the Android views of a widget element with DOM elements. */
export function convertWidgetToDom({ type, props }: JSX.Element): HTMLElement {
  if (![FlexWidget, SvgWidget, TextWidget].includes(type)) return convertWidgetToDom(type(props));

  const element = document.createElement('div');
  applyStyle(element, props.style);
  if (type === TextWidget) element.textContent = props.text;
  if (type === SvgWidget) element.innerHTML = props.svg;
  if (type === FlexWidget) element.append(...[props.children].flat(2).map(convertWidgetToDom));
  return element;
}
