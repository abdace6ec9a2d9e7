import fc from 'fast-check';

import { Decimal } from '@/lib/number/decimal';

import { createValueToken, parseValueToken, tokenizeExpression } from './tokenizeExpression';

describe('tokenizeExpression', () => {
  it.each([
    ['6.02E23', 'number'],
    ['1.', 'number'],
    ['.', 'number'],
    ['2E', 'number'],
    ['2E-', 'number'],
    ['[-1.5E-30]', 'value'],
    ['π', 'constant'],
    ['e', 'constant'],
    ['asinh(', 'function'],
    ['√(', 'function'],
    ['÷', 'operator'],
    ['%', 'postfix'],
    ['(', 'open-parenthesis'],
    [')', 'close-parenthesis'],
    ['[', 'unknown'],
    ['E', 'unknown'],
    ['\n', 'unknown'],
  ])('reads %j as one %s token', (text, kind) => {
    expect(tokenizeExpression(text)).toEqual([
      { kind, text, startIndex: 0, endIndex: text.length },
    ]);
  });

  it('records the source range of each token', () => {
    expect(tokenizeExpression('12×sin(3')).toMatchObject([
      { startIndex: 0, endIndex: 2 },
      { startIndex: 2, endIndex: 3 },
      { startIndex: 3, endIndex: 7 },
      { startIndex: 7, endIndex: 8 },
    ]);
  });

  it('reads the Unicode minus sign as the minus operator', () => {
    expect(tokenizeExpression('−')).toMatchObject([{ kind: 'operator', text: '-' }]);
  });

  it('keeps every character of any input', () => {
    const character = fc.constantFrom(...'01.Ee+-×()[]!asinh√ \n😀');
    fc.assert(
      fc.property(fc.string({ unit: character }), (expression) => {
        const texts = tokenizeExpression(expression).map(({ text }) => text);
        expect(texts.join('')).toBe(expression);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe.each([
  ['42', '[42]'],
  ['1.5e-30', '[1.5E-30]'],
  ['-1e+308', '[-1E308]'],
  [`0.${'3'.repeat(50)}`, `[0.${'3'.repeat(50)}]`],
])('the value token of %s', (value, token) => {
  it(`is ${token}`, () => {
    expect(createValueToken(new Decimal(value))).toBe(token);
  });

  it('parses back to the value', () => {
    expect(parseValueToken(token).toString()).toBe(value);
  });
});
