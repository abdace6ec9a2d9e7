import { screen } from '@testing-library/react-native';

import {
  copyToClipboard,
  fillFields,
  getFieldError,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

const COMMA_LOCALE = { locale: { decimalSeparator: ',' } };

function getPrimaryResult() {
  return screen.getByTestId('primary-result');
}

it.each([
  ['percentage', '12'],
  ['proportion', '12'],
  ['ratio', '16:9'],
  ['fractions', '7/12'],
  ['exponents', '1,024'],
  ['rounding', '1,230'],
])('opens %s with the result %s', async (toolId, expected) => {
  await renderTool(toolId);
  expect(getPrimaryResult()).toHaveTextContent(expected);
});

it.each([
  ['percentage', 'X as % of Y', { Part: '3', Whole: '8' }, '37.5%'],
  ['percentage', 'Change', { From: '-100', To: '-50' }, '+50%'],
  ['percentage', 'Increase or decrease', { Percent: '150' }, '200'],
  ['percentage', 'Before a change', { 'Final value': '230' }, '200'],
  ['proportion', 'Inverse', { C: '6' }, '2'],
  ['ratio', 'Split a total', { A: '1', B: '2', C: '3' }, '100 : 200 : 300'],
  ['ratio', 'Scale', { Value: '1280' }, '1,280 : 720'],
  ['fractions', 'Simplify', { Fraction: '18/24' }, '3/4'],
  ['fractions', 'To fraction', { Decimal: '1.(27)' }, '14/11'],
  ['fractions', 'To decimal', { Fraction: '22/7' }, '3.(142857)'],
  ['exponents', 'Power', { Base: '-8', Exponent: '1/3' }, '−2'],
  ['exponents', 'Root', { Number: '81', Degree: '4' }, '3'],
  ['exponents', 'Logarithm', { Number: '10', Base: 'e' }, '2.302585093'],
  ['rounding', 'Decimal places', { Number: '2.675' }, '2.68'],
  ['rounding', 'Decimal places', { Number: '-0.5', Places: '12' }, '−0.500000000000'],
  ['rounding', 'Nearest multiple', { Multiple: '50' }, '1,250'],
  ['rounding', 'Notation', { Number: '12300' }, '1.23 × 10⁴'],
])('calculates %s, %s, with %j as %s', async (toolId, option, inputs, expected) => {
  await renderTool(toolId);
  selectOption(option);
  fillFields(inputs);
  expect(getPrimaryResult()).toHaveTextContent(expected);
});

it.each([
  ['percentage', 'X as % of Y', { Whole: '0' }, 'whole', 'cannot be 0'],
  ['percentage', 'Change', { From: '0' }, 'oldValue', 'A change from 0'],
  ['proportion', 'Direct', { B: '0' }, 'B', 'cannot be 0'],
  ['ratio', 'Scale', { A: '0' }, 'A', '0 stays 0'],
  ['fractions', 'Divide', { 'Second fraction': '0' }, 'right', 'Cannot divide by zero'],
  ['exponents', 'Power', { Base: '0', Exponent: '0' }, 'exponent', 'no defined value'],
  ['exponents', 'Root', { Number: '-4', Degree: '2' }, 'radicand', 'even root'],
  ['exponents', 'Logarithm', { Base: '1' }, 'logarithmBase', 'cannot be 1'],
  ['exponents', 'Logarithm', { Number: '0' }, 'argument', 'above 0'],
  ['rounding', 'Nearest multiple', { Multiple: '1/3' }, 'multiple', 'Use a decimal'],
])('rejects %s, %s, with %j at field %s', async (toolId, option, inputs, fieldName, message) => {
  await renderTool(toolId);
  selectOption(option);
  fillFields(inputs);
  expect(getFieldError(fieldName)).toContain(message);
});

it('rejects reversing a 100% decrease', async () => {
  await renderTool('percentage');
  selectOption('Before a change');
  selectOption('Decrease');
  fillFields({ Percent: '100' });
  expect(getFieldError('changePercent')).toBe('A 100% decrease turns every value into 0');
});

it('marks a rounded step as approximate', async () => {
  await renderTool('percentage');
  selectOption('X as % of Y');
  fillFields({ Part: '1', Whole: '3' });
  expect(screen.getByText(/1 ÷ 3 × 100 ≈ 33\.3333333333%/)).toBeOnTheScreen();
});

it('rounds a number of 64 digits only once', async () => {
  await renderTool('rounding');
  fillFields({ Number: `2.674${'9'.repeat(60)}` });
  expect(getPrimaryResult()).toHaveTextContent('2.67');
});

it('shows a repeating decimal in the comma format', async () => {
  await renderTool('fractions', COMMA_LOCALE);
  selectOption('To decimal');
  fillFields({ Fraction: '10000/3' });
  expect(getPrimaryResult()).toHaveTextContent('3.333,(3)');
});

it('copies a rounded number with its trailing zeros and without grouping', async () => {
  await renderTool('rounding', COMMA_LOCALE);
  fillFields({ Number: '-1234,5', Digits: '6' });
  expect(await copyToClipboard()).toBe('-1234,50');
});
