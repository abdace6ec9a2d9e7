import { parsePastedBlock, recoverBlockText } from './pastedBlock';

describe('parsePastedBlock', () => {
  it.each([
    '1\t2\r\n3\t4\r\n',
    ' 1  2\n 3  4',
    '1,2\n3,4',
    '1, 2\n3, 4',
    '1;2\n3;4',
    '[1 2; 3 4]',
    '[[1,2],[3,4]]',
    '[[1, 2],\n [3, 4]]',
  ])('reads %j as a 2×2 block', (text) => {
    expect(parsePastedBlock(text, 'dot')).toEqual([
      ['1', '2'],
      ['3', '4'],
    ]);
  });

  it.each(['dot', 'comma'] as const)(
    'splits a nested list at every comma in the %s format',
    (numberFormat) => {
      expect(parsePastedBlock('[[1,200],[3,400]]', numberFormat)).toEqual([
        ['1', '200'],
        ['3', '400'],
      ]);
    },
  );

  it('keeps the position of empty cells', () => {
    expect(parsePastedBlock('\t2\n3\t\n', 'dot')).toEqual([
      ['', '2'],
      ['3', ''],
    ]);
  });

  it('keeps an empty cell of a single column', () => {
    expect(parsePastedBlock('1\r\n\r\n3\r\n', 'dot')).toEqual([['1'], [''], ['3']]);
  });

  it('converts decimal commas to the dot format', () => {
    expect(parsePastedBlock('1,5\n2,5', 'comma')).toEqual([['1.5'], ['2.5']]);
  });

  it.each([
    [' ', 'There is nothing to paste'],
    ['x\ty\n1\t2', '“x” is not a number'],
    ['1\t2\n3', 'The pasted rows have different lengths'],
    ['1 2 3 4 5 6 7', 'The pasted block is 1×7. The limit is 6×6.'],
    ['1,200\n3,400', '“1,200” could be one number or several'],
  ])('rejects %j', (text, expected) => {
    expect(() => parsePastedBlock(text, 'dot')).toThrow(expected);
  });
});

describe('recoverBlockText', () => {
  it.each(['1 200', '41 200'])('takes the line breaks of %j from the clipboard', (cellText) => {
    expect(recoverBlockText(cellText, '1\n200\n')).toBe('1\n200\n');
  });

  it('restores the line breaks between tab-separated rows without the clipboard', () => {
    expect(recoverBlockText('1\t2 3\t4', '')).toBe('1\t2\n3\t4');
  });

  it.each(['1 2 3 4', '1\t2 300\t4'])('returns null for the ambiguous %j', (cellText) => {
    expect(recoverBlockText(cellText, '5\t6')).toBeNull();
  });
});
