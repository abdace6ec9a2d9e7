import { usesAngleUnit } from './usesAngleUnit';

it.each([
  ['sin(30)', true],
  ['2×acos(0.5)', true],
  ['sinh(1)+tan(45)', true],
  ['atanh(0.5)', false],
  ['2+3', false],
])('reports whether %s depends on the angle unit', (expression, expected) => {
  expect(usesAngleUnit(expression)).toBe(expected);
});
