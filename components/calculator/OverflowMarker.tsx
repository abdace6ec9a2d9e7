import { StyleSheet, View } from 'react-native';

import { ON_GRADIENT } from '@/constants/theme';

const MARKER_SIZE = 8;

/**
 * A chevron that shows where the expression continues out of view. It is a rotated corner, because
 * an icon glyph would become part of the field's text.
 */
export function OverflowMarker({ side }: { side: 'left' | 'right' }) {
  return <View style={[styles.marker, styles[side]]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: '50%',
    marginTop: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderColor: ON_GRADIENT.text,
  },
  left: { left: -MARKER_SIZE, transform: [{ rotate: '-45deg' }] },
  right: { right: -MARKER_SIZE, transform: [{ rotate: '135deg' }] },
});
