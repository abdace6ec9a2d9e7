import { formatMatrix } from './fixtures';
import { createMatrixInput, parseMatrixInput, writeBlock } from './matrixInput';

describe('parseMatrixInput', () => {
  it.each([
    ['', '0'],
    [' −1/3 ', '-1/3'],
    ['0,5', '1/2'],
    ['1e3', '1000'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(formatMatrix(parseMatrixInput(createMatrixInput([[text]])))).toBe(expected);
  });

  it('names the invalid cell', () => {
    expect(() => parseMatrixInput(createMatrixInput([['1', 'x']]))).toThrow(
      'Row 1, column 2: This is not a number',
    );
  });

  it.each(['1 200', '1 1/2'])('rejects "%s", which may be a pasted column', (text) => {
    expect(() => parseMatrixInput(createMatrixInput([[text]]))).toThrow('without spaces');
  });
});

describe('writeBlock', () => {
  const input = createMatrixInput([
    ['1', '2'],
    ['3', '4'],
  ]);

  it('enlarges the matrix to contain the block', () => {
    const actual = writeBlock(input, { rowIndex: 1, columnIndex: 1 }, [['8', '9']]);
    expect(formatMatrix(parseMatrixInput(actual))).toBe('1 2 0; 3 8 9');
  });

  it('rejects a block that ends past column 6', () => {
    expect(() => writeBlock(input, { rowIndex: 0, columnIndex: 5 }, [['8', '9']])).toThrow(
      'A 1×2 block does not fit from this cell',
    );
  });
});
