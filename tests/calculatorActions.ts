import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushPendingWork } from './renderApp';

export function getExpressionField() {
  return screen.getByTestId('calculator-expression');
}

/** Presses each control by its spoken label. */
export function pressKeys(...labels: string[]): void {
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));
}

async function fireGesture(testId: string, event: { x?: number }): Promise<void> {
  // GestureDetector takes over the callbacks of the last render asynchronously.
  await flushPendingWork();
  act(() => fireGestureHandler(getByGestureTestId(testId), [{ ...event, state: State.ACTIVE }]));
}

export function tapExpression(x: number): Promise<void> {
  return fireGesture('expression-tap', { x });
}

export function longPressExpression(): Promise<void> {
  return fireGesture('expression-long-press', {});
}
