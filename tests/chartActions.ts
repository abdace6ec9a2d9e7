import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushPendingWork } from './renderApp';

export function fireLayout(element) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
}

export function fireTap(gestureTestId, position) {
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [{ state: State.ACTIVE, ...position }]),
  );
}

/** Gives the chart whose text summary matches `summary` a width of 300, and taps it at `x`. */
export async function tapChart(summary, x) {
  fireLayout(screen.getByRole('img', { name: summary }));
  await flushPendingWork();
  fireTap('chart-tap', { x });
}
