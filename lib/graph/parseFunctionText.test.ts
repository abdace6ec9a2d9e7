import { calculateExpression } from '@/lib/expression/calculateExpression';

import { createGraphFunction } from './graphFunction';
import { parseFunctionText } from './parseFunctionText';

it.each([
  ['x^2-2', 7],
  ['x²−2', 7],
  ['x**2', 9],
  ['2x+1', 7],
  ['2 x', 6],
  ['x(x+1)', 12],
  ['(x-1) (x+1)', 8],
  ['sin(x)/x', 0.0470400027],
  ['sin x', 0.1411200081],
  ['sqrt(x)', 1.7320508076],
  ['√x', 1.7320508076],
  ['e^x', 20.0855369232],
  ['exp(x)', 20.0855369232],
  ['exp(x)^2', 403.4287934927],
  ['xexp(-(x-1))', 0.4060058497],
  ['1/exp(x)', 0.0497870684],
  ['|x-5|', 2],
  ['2|1-x|^2 - |x|', 5],
  ['ln|1-x|', 0.6931471806],
  ['xe^-x', 0.1493612051],
  ['xsin(x)', 0.4233600242],
  ['xsinx', 0.4233600242],
  ['2*pi*x', 18.8495559215],
  ['2pix', 18.8495559215],
  ['y = x^2', 9],
  ['f(x)=X^3', 27],
  ['0,5x', 1.5],
  [' x\n', 3],
])('reads %j, which at x = 3 is %d', (text, expected) => {
  const { evaluateDecimal } = createGraphFunction(parseFunctionText(text), 'rad');
  expect(evaluateDecimal(3)?.toNumber()).toBeCloseTo(expected, 9);
});

it.each([
  ['y =', 'Enter a function of x'],
  ['2t+1', 'Unknown name “t”'],
  ['max(x)', 'Unknown name “max”'],
  ['x + extra', 'Unknown name “extra”'],
  ['log2(x)', 'Unknown function: log2'],
  ['|x', 'A closing | is missing'],
  ['|2|x|-1|', 'Use abs(x) to show which bars belong together'],
  ['||x|-1|', 'Use abs(x) to show which bars belong together'],
  ['x^2 = 4', 'Cannot use the “=” in the function'],
  ['x)', 'Cannot use the “)” in the function'],
  ['x²3', 'The function has two separate numbers'],
  ['1.2.3x', 'The function has digits that do not form one number'],
  ['x2', 'Put ^ or * between x and the number after it'],
  ['sin 2x', 'Add parentheses to show what “sin” applies to'],
  ['x+', 'A number or x is missing'],
  ['sin(', 'A number or x is missing'],
])('refuses %j with %j', (text, expected) => {
  expect(() => parseFunctionText(text)).toThrow(expected);
});

it('leaves x invalid in the calculator', () => {
  expect(() => calculateExpression('2x', 'rad')).toThrow('Invalid input');
});
