import { createGraphFunction } from './graphFunction';
import { parseFunctionText } from './parseFunctionText';

const createInDegrees = (text: string) => createGraphFunction(parseFunctionText(text), 'deg');

describe.each([
  ['floating point', (text: string, x: number) => createInDegrees(text).evaluateFloat(x)],
  [
    'decimal',
    (text: string, x: number) => createInDegrees(text).evaluateDecimal(x)?.toNumber() ?? NaN,
  ],
])('%s evaluation', (_, evaluate) => {
  it.each([
    ['x^(1/3)', -8, -2],
    ['x^(2/3)', -8, 4],
    ['x^0.2', -32, -2],
    ['-x^2', 3, -9],
    ['(-2)^x', 3, -8],
    ['x+10%', 50, 55],
    ['200-x%', 10, 180],
    ['50*x%', 10, 5],
    ['x!', 5, 120],
    ['sin(x)', 30, 0.5],
    ['cos(x)', -120, -0.5],
    ['tan(x)', 45, 1],
    ['asin(x)', 0.5, 30],
    ['log(x)', 1000, 3],
  ])('gives %s at %d the value %d', (text, x, expected) => {
    expect(evaluate(text, x)).toBeCloseTo(expected, 10);
  });

  it.each([
    ['1/x', 0],
    ['1/(1/x)', 0],
    ['x^0', 0],
    ['x^0.5', -4],
    ['sqrt(x)^0', -1],
    ['ln(x)', 0],
    ['tan(x)', 90],
    ['x!', 2.5],
    ['10^x', 400],
    ['x+1/0', 1],
  ])('gives %s at %d no value', (text, x) => {
    expect(evaluate(text, x)).toBeNaN();
  });
});
