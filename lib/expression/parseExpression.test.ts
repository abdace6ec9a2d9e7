import { parseExpression } from './parseExpression';

describe('parseExpression', () => {
  it.each([
    ['2+3×4', '+', 1],
    ['10-2-3', '-', 4],
    ['[-5]×-3', '×', 4],
    ['2^3^2', '^', 1],
  ])(
    'makes the last operation of %s the root: %s at index %i',
    (expression, operator, operatorIndex) => {
      expect(parseExpression(expression)).toMatchObject({
        kind: 'binary',
        operator,
        operatorIndex,
      });
    },
  );

  it('gives an implicit multiplication no operator index', () => {
    expect(parseExpression('2π')).toMatchObject({ operator: '×', operatorIndex: null });
  });

  it('keeps parentheses as a group node', () => {
    expect(parseExpression('(2+3)')).toMatchObject({ kind: 'group', operand: { operator: '+' } });
  });
});
