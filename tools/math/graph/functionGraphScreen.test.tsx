import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushPendingWork, restartApp } from '@/tests/renderApp';
import {
  copyToClipboard,
  fillFields,
  getFieldError,
  getResultText,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

async function renderGraph(options = {}) {
  await renderTool('function-graph', options);
  fireEvent(screen.getByRole('img', { name: /^Graph/ }), 'layout', {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
  await flushPendingWork();
}

it('opens on the zeros of x²−2', async () => {
  await renderGraph();
  expect(getResultText('Zeros of f(x)')).toBe('−1.41421, 1.41421');
});

it('copies the zeros of each function', async () => {
  await renderGraph();
  fillFields({ 'g(x)': '2x+1' });
  expect(await copyToClipboard()).toBe('f(x): -1.41421, 1.41421\ng(x): -0.5');
});

it('names an unknown word and keeps the other function', async () => {
  await renderGraph();
  fillFields({ 'g(x)': 'cot(x)' });
  expect(getFieldError('g')).toBe('Unknown name “cot”');
  expect(getResultText('Zeros of f(x)')).toBe('−1.41421, 1.41421');
});

it('shows full turns of a sine in degrees', async () => {
  await renderGraph();
  selectOption('sin(x)');
  selectOption('Degrees');
  expect(getResultText('Zeros of f(x)')).toBe('−360, −180, 0, 180, 360');
});

it('finds the zeros that zooming out reveals', async () => {
  await renderGraph();
  fillFields({ 'f(x)': 'x-10' });
  pressButton('Zoom out');
  expect(getResultText('Zeros of f(x)')).toBe('10');
});

it('moves the view when a drag ends', async () => {
  await renderGraph();
  act(() =>
    fireGestureHandler(getByGestureTestId('graph-pan'), [
      { translationX: 0 },
      { translationX: -100 },
    ]),
  );
  await flushPendingWork();
  expect(
    screen.getByRole('img', { name: 'Graph with x from −2 to 10 and y from −4 to 4' }),
  ).toBeVisible();
});

it('reads the value at a tap', async () => {
  await renderGraph();
  act(() => fireGestureHandler(getByGestureTestId('graph-tap'), [{ state: State.ACTIVE, x: 188 }]));
  expect(screen.getByText('f(x) = 0.25')).toBeVisible();
});

it('shows a dash in the table where the function has no value', async () => {
  await renderGraph();
  fillFields({ 'f(x)': '1/x', Start: '-0.1', Step: '0.1' });
  expect(await copyToClipboard('Copy table')).toContain('x\tf(x)\n-0.1\t-10\n0\t—\n0.1\t10\n');
});

it('reads and shows numbers in the comma format', async () => {
  await renderGraph({ locale: { decimalSeparator: ',' } });
  fillFields({ 'f(x)': 'x^2-2,250' });
  expect(getResultText('Zeros of f(x)')).toBe('−1,5; 1,5');
});

it('keeps a function across a restart', async () => {
  const { storage } = await renderTool('function-graph');
  fillFields({ 'h(x)': 'y = 0.5x' });
  await restartApp({ route: '/tools/function-graph', storage });
  await flushPendingWork();
  expect(screen.getByLabelText('h(x)')).toHaveDisplayValue('y = 0.5x');
});

it('resets the function and the view', async () => {
  await renderGraph();
  fillFields({ 'f(x)': 'x' });
  pressButton('Zoom in');
  pressButton('Reset');
  expect(screen.getByLabelText('f(x)')).toHaveDisplayValue('x²−2');
  expect(screen.getByRole('img', { name: /x from −6 to 6/ })).toBeVisible();
});
