import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { convertToPixels, type Size, type Viewport } from '@/lib/graph/viewport';

type GraphLayerProps = {
  /** The viewport for which `children` are drawn. */
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  size: Size;
  /** SVG elements. */
  children: ReactNode;
};

/** Moves and scales a finished drawing to `liveViewport` on the UI thread. */
export function GraphLayer({ viewport, liveViewport, size, children }: GraphLayerProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const center = convertToPixels(
      { x: viewport.centerX, y: viewport.centerY },
      liveViewport.get(),
      size,
    );
    return {
      transform: [
        { translateX: center.x - size.width / 2 },
        { translateY: center.y - size.height / 2 },
        { scale: viewport.spanX / liveViewport.get().spanX },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      <Svg {...size}>{children}</Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
