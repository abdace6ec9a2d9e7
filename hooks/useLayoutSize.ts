import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that receives `onLayout`. It is 0 × 0 until the first layout. */
export function useLayoutSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    setWidth(nativeEvent.layout.width);
    setHeight(nativeEvent.layout.height);
  }

  return { width, height, onLayout };
}
