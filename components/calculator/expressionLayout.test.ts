import { createRange } from '@/lib/createRange';
import { createDisplaySegments } from '@/lib/expression/editor/formatExpression';

import {
  findCursorIndex,
  getScrollXForCursor,
  getSegmentsNearField,
  layOutExpression,
} from './expressionLayout';

// The field has 300 dp for text, at a font size of 50 or less. A digit is then 31 dp wide.
function createLayout(expression: string) {
  const segments = createDisplaySegments(expression, { decimals: 10, numberFormat: 'dot' });
  return layOutExpression(segments, { width: 312, height: 63 }, 24);
}

it.each([
  [4, 50],
  [8, 30],
  [20, 24],
])('draws %d repetitions of "1+" at font size %d', (repetitionCount, expected) => {
  expect(createLayout('1+'.repeat(repetitionCount)).fontSize).toBe(expected);
});

it('grows wider than the field at the minimum font size', () => {
  expect(createLayout('1+'.repeat(20)).contentWidth).toBeCloseTo(607.2);
});

it.each([
  [0, 0],
  [259, 0],
  [260, 1],
  [290, 1],
  [291, 2],
])('maps a tap at x = %d on "12" to cursor index %d', (x, expected) => {
  expect(findCursorIndex(createLayout('12'), x)).toBe(expected);
});

it.each([
  [250, 100],
  [500, 240],
  [90, 50],
  [6, 0],
])('shows a cursor at x = %d by scrolling from 100 to %d', (cursorX, expected) => {
  expect(getScrollXForCursor(cursorX, 100, 300)).toBe(expected);
});

describe('getSegmentsNearField', () => {
  // Each of the 1,000 segments is 14.88 dp wide, and the first starts at x = 6.
  const layout = createLayout('1+'.repeat(500));

  function getStartIndexes(scrollOffsets: number[]): number[] {
    return getSegmentsNearField(layout, 312, scrollOffsets).map(({ startIndex }) => startIndex);
  }

  it('omits the segments more than 600 dp from the field', () => {
    expect(getStartIndexes([7000])).toEqual(createRange(103, 429));
  });

  it('covers each of several scroll offsets', () => {
    expect(getStartIndexes([0, 14_580])).toEqual([...createRange(61), ...createRange(61, 939)]);
  });
});
