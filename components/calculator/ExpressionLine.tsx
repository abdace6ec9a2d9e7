import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CalculatorText } from './CalculatorText';
import { Cursor } from './Cursor';
import {
  FIELD_PADDING,
  findCursorIndex,
  getCursorX,
  getScrollXForCursor,
  getSegmentsNearField,
  LINE_HEIGHT_RATIO,
  type ExpressionLayout,
} from './expressionLayout';
import { OverflowMarker } from './OverflowMarker';

const MAX_TAP_DISTANCE = 12;

type SegmentProps = { text: string; left: number; fontSize: number };

const Segment = memo(function Segment({ text, left, fontSize }: SegmentProps) {
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return (
    <CalculatorText
      allowFontScaling={false}
      style={[styles.segment, { left, fontSize, lineHeight }]}
    >
      {text}
    </CalculatorText>
  );
});

type ExpressionLineProps = {
  layout: ExpressionLayout;
  fieldWidth: number;
  cursor: number;
  showsCursor: boolean;
  onTap: (cursorIndex: number) => void;
  onLongPress: () => void;
};

/** Draws the expression and its cursor, and scrolls to keep the cursor in view. */
export function ExpressionLine({
  layout,
  fieldWidth,
  cursor,
  showsCursor,
  onTap,
  onLongPress,
}: ExpressionLineProps) {
  const scrollView = useRef<ScrollView>(null);
  const [scrollX, setScrollX] = useState(0);
  const { fontSize, contentWidth } = layout;
  const cursorX = getCursorX(layout, cursor);
  const maxScrollX = contentWidth - fieldWidth;
  const cursorScrollX = Math.min(getScrollXForCursor(cursorX, scrollX, fieldWidth), maxScrollX);
  // After an edit the view jumps to the cursor, and reports its new offset only afterwards.
  const segments = getSegmentsNearField(layout, fieldWidth, [scrollX, cursorScrollX]);

  function scrollToCursor() {
    scrollView.current?.scrollTo({ x: cursorScrollX, animated: false });
  }

  const handleCursorMove = useEffectEvent(scrollToCursor);
  useEffect(() => handleCursorMove(), [cursorX, fieldWidth]);

  const gesture = Gesture.Race(
    Gesture.LongPress().withTestId('expression-long-press').runOnJS(true).onStart(onLongPress),
    Gesture.Tap()
      .withTestId('expression-tap')
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x }) => onTap(findCursorIndex(layout, x))),
  );

  return (
    <>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrollX(nativeEvent.contentOffset.x)}
        // The native view clamps a scroll to its content width, which it may receive after the effect.
        onContentSizeChange={scrollToCursor}
      >
        <GestureDetector gesture={gesture} touchAction="pan-x">
          <View style={[styles.content, { width: contentWidth }]}>
            {segments.map(({ text, left, startIndex }) => (
              <Segment key={startIndex} text={text} left={left} fontSize={fontSize} />
            ))}
            {/* A new key restarts the blink, so the cursor is visible after each move. */}
            {showsCursor && <Cursor key={`cursor-${cursor}`} x={cursorX} height={fontSize} />}
          </View>
        </GestureDetector>
      </ScrollView>
      {Math.min(scrollX, maxScrollX) > FIELD_PADDING && <OverflowMarker side="left" />}
      {fieldWidth > 0 && maxScrollX - scrollX > FIELD_PADDING && <OverflowMarker side="right" />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  segment: { position: 'absolute' },
});
