import { screen } from '@testing-library/react-native';

import { tapChart } from '@/tests/chartActions';
import {
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

it.each([
  ['interest', 'Final balance', '16,470.09'],
  ['investment', 'Final balance', '176,471.69'],
  ['retirement', 'Savings at retirement', '803,386.28'],
  ['retirement', 'In today’s money', '383,008.53'],
  ['cash-flow', 'Net present value', '1,307.29'],
  ['cash-flow', 'IRR', '16.34%'],
  ['cash-flow', 'Payback', '2.41 periods'],
])('opens %s with its example for “%s”', async (toolId, label, expected) => {
  await renderTool(toolId);
  expect(getResultText(label)).toBe(expected);
});

it.each([
  ['interest', 'Simple', 'Final balance', '15,000.00'],
  ['interest', 'Simple', 'Effective annual rate', '4.138%'],
  ['investment', 'Goal', 'Monthly deposit needed', '441.15'],
  ['investment', 'Return', 'Annual return (CAGR)', '12.47%'],
  ['retirement', 'How long they last', 'Savings last', '17 years 3 months'],
])('calculates %s in the mode %s for “%s”', async (toolId, mode, label, expected) => {
  await renderTool(toolId);
  selectOption(mode);
  expect(getResultText(label)).toBe(expected);
});

it.each([
  [
    'investment',
    { Time: '1.3' },
    'monthCount',
    'Deposits are monthly, so enter a whole number of months',
  ],
  [
    'retirement',
    { 'Retirement age': '35' },
    'retirementAge',
    'Enter an age above your current age',
  ],
  ['cash-flow', { 'Cash flows': '-100' }, 'flows', 'Enter at least two cash flows'],
  [
    'cash-flow',
    { 'Cash flows': '-100; 2e12' },
    'flows',
    'Item 2 is too large. The limit is 1 trillion.',
  ],
])('shows the error of %s for %j under its field', async (toolId, texts, fieldName, expected) => {
  await renderTool(toolId);
  fillFields(texts);
  expect(getFieldError(fieldName)).toBe(expected);
});

it('compounds interest continuously', async () => {
  await renderTool('interest');
  pickOption('Compounding', 'Continuous');
  expect(getResultText('Final balance')).toBe('16,487.21');
});

it('says when the starting amount meets the goal', async () => {
  await renderTool('investment');
  selectOption('Goal');
  fillFields({ 'Goal amount': '20000' });
  expect(
    screen.getByText('The starting amount alone meets the goal: it ends at 20,193.69'),
  ).toBeOnTheScreen();
});

it('says when the savings never run out', async () => {
  await renderTool('retirement');
  selectOption('How long they last');
  fillFields({ 'Monthly spending in today’s money': '500' });
  expect(getResultText('Savings last')).toBe('Indefinitely');
});

it('shows every IRR that it finds', async () => {
  await renderTool('cash-flow');
  fillFields({ 'Cash flows': '-100, 230, -132' });
  expect(getResultText('IRR')).toBe('10%, 20%');
});

it.each([
  ['100, 200', /^No IRR exists: it needs both/],
  ['-100, 100, -100', /^No IRR exists: the NPV does not reach 0/],
  ['-100, 230, -132', /there are several IRRs/],
  ['-100, 200, -150, 100', /have only this IRR/],
  ['1 -12 66 -220 495 -792 924 -792 495 -220 66 -12 1', /IRRs that were not found/],
])('explains the IRR of %s', async (text, expected) => {
  await renderTool('cash-flow');
  fillFields({ 'Cash flows': text });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['one period', '-100, 30, 80', 'Period 2: 80.00'],
  ['several periods of a long series', '5\n'.repeat(300), 'Periods 297 to 299: 15.00'],
])('reads a touched bar of %s', async (_, text, expected) => {
  await renderTool('cash-flow');
  fillFields({ 'Cash flows': text });
  await tapChart(/cash flows/, 299);
  expect(screen.getByTestId('chart-readout')).toHaveTextContent(expected);
});

it('promises no retirement income without savings', async () => {
  await renderTool('retirement');
  const caption = screen.getByText('Pays a monthly income until age 90');
  fillFields({ 'Current savings': '0', 'Monthly deposit': '0' });
  expect(caption).not.toBeOnTheScreen();
});
