import { calculateWithGuardDigits } from '../calculateExpression';
import { formatSimpleFraction } from './formatSimpleFraction';

it.each([
  ['1÷3+1÷4', '7/12'],
  ['-22÷7', '−22/7'],
  ['0.125', '1/8'],
  ['1÷9999', '1/9999'],
  ['1÷10001', null],
  ['1÷3×3', null],
  ['0', null],
  ['π', null],
  ['0.3333333333', null],
  ['1÷3+1E-34', null],
  ['1E33+1÷3', null],
  ['1E-9000', null],
])('writes %s as %p', (expression, expected) => {
  expect(formatSimpleFraction(calculateWithGuardDigits(expression, 'deg'))).toBe(expected);
});
