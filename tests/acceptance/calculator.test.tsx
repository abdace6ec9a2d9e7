import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getExpressionField, pressKeys, tapExpression } from '@/tests/calculatorActions';
import { renderApp, restartApp } from '@/tests/renderApp';

it('check 1: evaluates 2+3×4 to 14 and saves one history entry', async () => {
  await renderApp();

  pressKeys('2', 'plus', '3', 'multiply', '4', 'equals');

  expect(getExpressionField()).toHaveTextContent('14');
  pressKeys('Open history');
  expect(await screen.findAllByRole('button', { name: /^2\+3×4.*14/ })).toHaveLength(1);
});

it('check 2: inserts a digit where the expression was tapped', async () => {
  await renderApp();
  fireEvent(getExpressionField(), 'layout', {
    nativeEvent: { layout: { width: 320, height: 80 } },
  });
  pressKeys('1', '2', 'plus', '5');
  const secondDigit = within(getExpressionField()).getByText('2');

  await tapExpression(StyleSheet.flatten(secondDigit.props.style).left);
  pressKeys('0');

  expect(getExpressionField()).toHaveTextContent('102+5');
});

it('check 3: evaluates sin(30) to 0.5 in degrees', async () => {
  await renderApp();
  pressKeys('Scientific', 'DEG');

  pressKeys('sine', '3', '0', 'close parenthesis', 'equals');

  expect(getExpressionField()).toHaveTextContent('0.5');
});

it('check 4: reports a division by zero and saves no history entry', async () => {
  await renderApp();

  pressKeys('5', 'divide', '0', 'equals');

  expect(screen.getByText('Cannot divide by zero')).toBeOnTheScreen();
  pressKeys('Open history');
  expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
});

it('check 5: recalls the memory after a restart', async () => {
  const { storage } = await renderApp();
  pressKeys('7', 'equals', 'memory add');

  await restartApp({ storage });
  pressKeys('memory recall');

  expect(screen.getByLabelText('Memory holds 7')).toBeOnTheScreen();
  expect(getExpressionField()).toHaveTextContent('7');
});
