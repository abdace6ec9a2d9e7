import { toggleSign } from './toggleSign';

it.each([
  ['5', '-5'],
  ['-5', '5'],
  ['−5', '5'],
  ['+5', '-5'],
  ['', '-'],
])('converts %j to %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
