import { formatClipboardText } from './formatClipboardText';

it.each([
  ['[-1234.5]', 'dot', '-1234.5'],
  ['[-1234.5]', 'comma', '-1234,5'],
  ['2e-3', 'dot', '2×e-3'],
  ['[-3]%^2', 'dot', '(-3)%^2'],
  ['2[-3]^2', 'dot', '2×(-3)^2'],
  [`[0.${'3'.repeat(50)}]`, 'dot', `0.${'3'.repeat(34)}`],
] as const)('copies %s in the %s format as %s', (expression, numberFormat, expected) => {
  expect(formatClipboardText(expression, numberFormat, 'deg')).toBe(expected);
});

it('copies the result when the value tokens expand beyond the length limit', () => {
  const expression = `${`[0.${'3'.repeat(50)}]+`.repeat(21)}sin(30)`;

  expect(formatClipboardText(expression, 'comma', 'deg')).toBe('7,5');
});
