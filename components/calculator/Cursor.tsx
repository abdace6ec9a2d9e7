import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ON_GRADIENT } from '@/constants/theme';

const CURSOR_WIDTH = 2;
const FADE_TIMING = { duration: 550, easing: Easing.inOut(Easing.exp) };

/** Even, so that the cursor ends visible. An endless blink would keep an idle screen rendering. */
const FADE_COUNT = 20;

type CursorProps = { x: number; height: number };

/** Blinks from the moment it is mounted. */
export function Cursor({ x, height }: CursorProps) {
  const opacity = useSharedValue(1);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0, FADE_TIMING), FADE_COUNT, true));
  }, [opacity]);

  return (
    <Animated.View
      testID="calculator-cursor"
      style={[styles.cursor, { left: x - CURSOR_WIDTH / 2, height }, blinkStyle]}
    />
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    borderRadius: CURSOR_WIDTH / 2,
    backgroundColor: ON_GRADIENT.text,
  },
});
