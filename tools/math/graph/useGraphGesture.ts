import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panViewport, pinchViewport, type Size, type Viewport } from '@/lib/graph/viewport';

/** A one-finger drag pans once it has moved this far sideways; a vertical one scrolls the screen. */
const PAN_THRESHOLD = 8;
const TRACE_DELAY_MS = 250;

type GraphGestureOptions = {
  viewport: Viewport;
  size: Size;
  /** Called when a pan or pinch ends. */
  onViewportChange: (viewport: Viewport) => void;
  onTrace: (pixelX: number) => void;
};

/** Pan, pinch and trace. `liveViewport` follows the fingers on the UI thread. */
export function useGraphGesture({
  viewport,
  size,
  onViewportChange,
  onTrace,
}: GraphGestureOptions) {
  const liveViewport = useSharedValue(viewport);
  useLayoutEffect(() => liveViewport.set(viewport), [liveViewport, viewport]);

  const moveViewport = ({ changeX, changeY }: { changeX: number; changeY: number }) => {
    'worklet';
    liveViewport.set(panViewport(liveViewport.get(), { x: changeX, y: changeY }, size));
  };
  const commitViewport = () => {
    'worklet';
    scheduleOnRN(onViewportChange, liveViewport.get());
  };

  const oneFingerPan = Gesture.Pan()
    .withTestId('graph-pan')
    .maxPointers(1)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onChange(moveViewport)
    .onEnd(commitViewport);
  // It activates at once, before the scroll view can claim a vertical pinch.
  const twoFingerPan = Gesture.Pan()
    .minPointers(2)
    .minDistance(1)
    .averageTouches(true)
    .onChange(moveViewport)
    .onEnd(commitViewport);
  const pinch = Gesture.Pinch()
    .withTestId('graph-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      liveViewport.set(
        pinchViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }, size),
      );
    })
    .onEnd(commitViewport);
  const traceDrag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(TRACE_DELAY_MS)
    .onStart(({ x }) => onTrace(x))
    .onUpdate(({ x }) => onTrace(x));
  const traceTap = Gesture.Tap()
    .withTestId('graph-tap')
    .runOnJS(true)
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x }) => onTrace(x));

  const gesture = Gesture.Race(
    Gesture.Simultaneous(oneFingerPan, twoFingerPan, pinch),
    traceDrag,
    traceTap,
  );
  return { gesture, liveViewport };
}
