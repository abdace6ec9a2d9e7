import fc from 'fast-check';

import { catchInputError } from '@/lib/InputError';
import { convertSeparators, NUMBER_FORMATS, type NumberFormat } from '@/lib/number/numberFormat';

import { calculateExpression } from './calculateExpression';
import { formatClipboardText } from './editor/formatClipboardText';
import { normalizePastedText } from './normalizePastedText';
import { tokenizeExpression } from './tokenizeExpression';

describe('normalizePastedText', () => {
  it.each<[string, NumberFormat, string]>([
    ['5,120.25 + 1,000.50', 'dot', '6120.75'],
    ['12.25 + 1.5', 'comma', '13.75'],
    ['Total: 42.50 EUR', 'dot', '42.5'],
    ['1.299,00 €', 'dot', '1299'],
    ['12abc+3', 'dot', '15'],
    ['3 x 4', 'dot', '12'],
    ['2**10', 'dot', '1024'],
    ['3²+4²', 'dot', '25'],
    ['SQRT(16)*2', 'dot', '8'],
    ['1/1.0E-9', 'dot', '1000000000'],
    ['1e-3', 'dot', '0.001'],
    ['7 – 2 =\r\n', 'dot', '5'],
  ])('gives %j in the %s format the value %s', (text, numberFormat, expected) => {
    const expression = normalizePastedText(text, numberFormat) ?? '';
    expect(calculateExpression(expression, 'deg').toString()).toBe(expected);
  });

  it.each(['12 apples 3', '12\n34', 'cot(30)', 'hello'])('returns null for %j', (text) => {
    expect(normalizePastedText(text, 'dot')).toBeNull();
  });

  it('returns null or only tokens of the keypad for any text', () => {
    const fragment = fc.oneof(
      {
        weight: 9,
        arbitrary: fc.constantFrom('12', '345', 'sin', 'pi', 'kg', ...'1.,  eEx+-*/^!%()[]=√²½$\n'),
      },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment }), (text) => {
        const tokens = tokenizeExpression(normalizePastedText(text, 'dot') ?? '');
        expect(tokens.filter(({ kind }) => kind === 'unknown' || kind === 'value')).toEqual([]);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });

  describe.each(NUMBER_FORMATS)('after Copy in the %s format', (numberFormat) => {
    it.each([
      '2×e-3',
      '1.234',
      '123.456+1000',
      'πe',
      'e-e',
      'e-sin(30)',
      '2sin(30)',
      'esin(30)',
      'eπasinh(1)',
      '1E-3',
      '1E99999',
      `0.${'3'.repeat(50)}`,
      '2×(3+√(4',
      '2+∛(',
      '(2)3',
      '200+10%',
      '3!!',
      '2^-3',
    ])('restores %j', (expression) => {
      const copiedText = convertSeparators(expression, numberFormat);
      expect(normalizePastedText(copiedText, numberFormat)).toBe(expression);
    });

    it('keeps the value of any expression', () => {
      const token = fc.constantFrom(
        '2',
        '234',
        '0',
        'sin(',
        'abs(',
        '√(',
        '[-1.234]',
        ...'.Eeπ+-×÷^!%()',
      );
      fc.assert(
        fc.property(fc.string({ unit: token, maxLength: 7 }), (expression) => {
          const { value } = catchInputError(() => calculateExpression(expression, 'deg'));
          fc.pre(value !== undefined);
          const copiedText = formatClipboardText(expression, numberFormat);
          const pastedExpression = normalizePastedText(copiedText, numberFormat) ?? '';
          expect(calculateExpression(pastedExpression, 'deg')).toEqual(value);
        }),
        { seed: 1, numRuns: 1000 },
      );
    });
  });
});
