import { describeRowOperation } from './describeRowOperation';
import { formatMatrix, parseMatrix } from './fixtures';
import { reduceRows } from './reduceRows';

describe.each([
  ['1 2 3; 4 5 6; 7 8 9', '1 0 -1; 0 1 2; 0 0 0', [0, 1]],
  ['0 2 1; 0 4 3', '0 1 0; 0 0 1', [1, 2]],
  ['3 1; 6 2; 9 3', '1 1/3; 0 0; 0 0', [0]],
  ['0 0; 0 0', '0 0; 0 0', []],
])('reduceRows of [%s]', (text, expectedMatrix, expectedPivots) => {
  it('returns the reduced row echelon form', () => {
    expect(formatMatrix(reduceRows(parseMatrix(text)).reducedMatrix)).toBe(expectedMatrix);
  });

  it('returns the pivot columns', () => {
    expect(reduceRows(parseMatrix(text)).pivotColumnIndices).toEqual(expectedPivots);
  });
});

it.each([
  ['0 1; 2 -2', ['Swap row 1 and row 2', 'Divide row 1 by 2', 'Add row 2 to row 1']],
  ['1 2; 3 6', ['Subtract 3 × row 1 from row 2']],
])('records the row operations of [%s]', (text, expected) => {
  const { operations } = reduceRows(parseMatrix(text));
  expect(operations.map((operation) => describeRowOperation(operation, String))).toEqual(expected);
});
