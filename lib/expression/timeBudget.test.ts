import { createRange } from '@/lib/createRange';

import { calculateWithGuardDigits } from './calculateExpression';
import { runWithTimeBudget } from './timeBudget';

const CALL_DURATION_MS = 10;

/** The budget covers one uncached call. */
function runSlice(expression: string): string {
  return runWithTimeBudget(CALL_DURATION_MS, (budget) =>
    calculateWithGuardDigits(expression, 'deg', budget).toString(),
  );
}

beforeEach(() => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += CALL_DURATION_MS));
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['√(4)+√(9)+√(16)', '9'],
  ['2^3+3^2+4^2', '33'],
  ['3!+4!+5!', '150'],
])('advances %s by one call per slice', (expression, expected) => {
  const actual = createRange(3).map(() => runSlice(expression));

  expect(actual).toEqual(['pending', 'pending', expected]);
});

it('finishes an expression of the maximum length without repeating a call', () => {
  // A value token counts as one character, so the product of these powers has 999.
  const terms = createRange(333, 1).map((exponent) => `1^[${exponent}]`);

  const actual = terms.map(() => runSlice(terms.join('')));

  expect(actual.at(-1)).toBe('1');
});

it('passes on a calculation error', () => {
  expect(() => runSlice('1÷0')).toThrow(expect.objectContaining({ code: 'division-by-zero' }));
});
