import fc from 'fast-check';

import { Decimal } from './decimal';
import { convertSeparators, NUMBER_FORMATS, type NumberFormat } from './numberFormat';
import { createDisplayFormatter } from './numberFormatter';
import {
  getDecimalAlternative,
  MAX_NUMBER_TEXT_LENGTH,
  parseDecimal,
  parsePercent,
  parseQuotient,
} from './parseDecimal';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

const numberLikeText = fc.string({
  unit: fc.constantFrom('0', '1', '12', '234', '000', 'Rs', ...".,.,' /-e$½，．٫٬"),
  maxLength: 6,
});

describe('parseDecimal', () => {
  it.each<[string, NumberFormat, string]>([
    ['1,234.56', 'dot', '1234.56'],
    ['1.234,56', 'dot', '1234.56'],
    ['1,234.56', 'comma', '1234.56'],
    ['1,5', 'dot', '1.5'],
    ['1.5', 'comma', '1.5'],
    ['1,234', 'dot', '1234'],
    ['1,234', 'comma', '1.234'],
    ['1.234', 'comma', '1234'],
    ['0,125', 'dot', '0.125'],
    ['200,000', 'dot', '200000'],
    ['1 234,5', 'comma', '1234.5'],
    ["1'234.50", 'dot', '1234.5'],
    ['12,34,567.8', 'dot', '1234567.8'],
    [' $1,200 ', 'dot', '1200'],
    ['−4', 'dot', '-4'],
    ['.5', 'dot', '0.5'],
    ['5.', 'dot', '5'],
    ['1e-3', 'dot', '0.001'],
    ['１２３', 'dot', '123'],
    ['1 1/2', 'dot', '1.5'],
    ['½', 'dot', '0.5'],
  ])('reads "%s" in the %s format as %s', (text, numberFormat, expected) => {
    expect(parseDecimal(text, numberFormat)?.toString()).toBe(expected);
  });

  describe.each(NUMBER_FORMATS)('in the %s format', (numberFormat) => {
    const parseToText = (text: string) => parseDecimal(text, numberFormat)?.toString();

    it.each([
      ['1234,567', '1234.567'],
      ['1,2345', '1.2345'],
      ['1 234,567', '1234.567'],
      ['1.234.567', '1234567'],
      ['1,23,456', '123456'],
      ['1,234.', '1234'],
      ['6.626e-34', '6.626e-34'],
      ['6,022E+23', '6.022e+23'],
    ])('reads the unambiguous separators of "%s"', (text, expected) => {
      expect(parseToText(text)).toBe(expected);
    });

    it.each([
      ['+5', '5'],
      ['- 5', '-5'],
      ['-$5', '-5'],
      ['$-5', '-5'],
      ['–5 €', '-5'],
      ['R$ 5', '5'],
      ['₹5', '5'],
      ['Rs.500', '500'],
      ['5 zł', '5'],
    ])('reads the sign and currency of "%s"', (text, expected) => {
      expect(parseToText(text)).toBe(expected);
    });

    it.each([
      ['a no-break space', '1\u00a0234.5'],
      ['a narrow no-break space', '1\u202f234,5'],
      ['a thin space', '1\u2009234.5'],
      ['a curly apostrophe', '1’234.5'],
      ['direction marks', '\u200e1234.5\u202c'],
      ['a line break after it', '1234.5\r\n'],
      ['Persian digits', '۱۲۳۴٫۵'],
      ['Arabic separators', '١٬٢٣٤٫٥'],
      ['full-width separators', '１，２３４．５'],
    ])('reads a number with %s', (_description, text) => {
      expect(parseToText(text)).toBe('1234.5');
    });

    it('never reads the Arabic decimal separator as grouping', () => {
      expect(parseToText('١٫٢٣٤')).toBe('1.234');
    });

    it.each([
      ['3/4', '0.75'],
      ['3 ⁄ 4', '0.75'],
      ['1½', '1.5'],
      ['2 ¾', '2.75'],
      ['-½', '-0.5'],
      ['-1 1/2', '-1.5'],
      ['1 127/128', '1.9921875'],
      ['1 234/5', '246.8'],
      ['1 000/8', '125'],
      ['1.5/2', '0.75'],
    ])('reads the fraction "%s" as %s', (text, expected) => {
      expect(parseToText(text)).toBe(expected);
    });

    it.each([
      '12abc',
      '1.2.3',
      '0x10',
      'Infinity',
      '1/0',
      '',
      'NaN',
      '.',
      '-',
      '$',
      '--5',
      '-$-5',
      '$5€',
      '5M€',
      '5%',
      '2²',
      '12 34',
      '1\n234',
      '1\t234',
      '1,23.4',
      '1,234,56',
      '1e',
      'e5',
      '1/',
      '1/2/3',
      '1 3/2',
      '1.5½',
      '½3',
      '1e99999999999999999999',
      '1e-99999999999999999999',
    ])('rejects %j', (text) => {
      expect(parseDecimal(text, numberFormat)).toBeNull();
    });
  });

  it.each(['-0', '−0,0'])('reads "%s" as a zero without a sign', (text) => {
    expect(parseDecimal(text, 'dot')?.isNegative()).toBe(false);
  });

  it('keeps every digit of a text of the maximum length', () => {
    const digits = '7'.repeat(MAX_NUMBER_TEXT_LENGTH - 1);
    expect(parseDecimal(`+${digits}`, 'dot')?.toFixed()).toBe(digits);
  });

  it('rejects a text beyond the maximum length', () => {
    expect(parseDecimal('7'.repeat(MAX_NUMBER_TEXT_LENGTH + 1), 'dot')).toBeNull();
  });

  it('reads a text in the comma format like its stored form in the dot format', () => {
    fc.assert(
      fc.property(numberLikeText, (text) => {
        expect(parseDecimal(convertSeparators(text, 'comma'), 'dot')).toEqual(
          parseDecimal(text, 'comma'),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a finite value or null for any text', () => {
    fc.assert(
      fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), (text) => {
        expect(parseDecimal(text, 'dot')?.isFinite()).not.toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(NUMBER_FORMATS)('reads back any number displayed in the %s format', (numberFormat) => {
    const { formatExact } = createDisplayFormatter({ decimals: 10, numberFormat });
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: -20, max: 20 }), (digits, exponent) => {
        const value = new Decimal(`${digits}e${exponent}`);
        expect(parseDecimal(formatExact(value), numberFormat)).toEqual(value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseQuotient', () => {
  it.each([
    ['1/3', '1', '3'],
    ['-2 1/3', '-7', '3'],
    ['⅔', '2', '3'],
    ['1,234.5', '1234.5', '1'],
    [`${'3'.repeat(60)} 1/2`, `${'6'.repeat(59)}7`, '2'],
  ])('reads "%s" as %s over %s', (text, numerator, denominator) => {
    expect(parseQuotient(text, 'dot')).toEqual({
      numerator: new Decimal(numerator),
      denominator: new Decimal(denominator),
    });
  });
});

describe('parsePercent', () => {
  it.each([
    ['6,125', '6.125'],
    ['6.125', '6.125'],
    ['6,125 %', '6.125'],
    ['-５％', '-5'],
    ['1,234.5%', '1234.5'],
    ['4½%', '4.5'],
  ])('reads %j', (text, expected) => {
    expect(parsePercent(text)?.toString()).toBe(expected);
  });

  it.each(['', '%', '5%%', '5%5'])('rejects %j', (text) => {
    expect(parsePercent(text)).toBeNull();
  });
});

describe('getDecimalAlternative', () => {
  it.each<[string, NumberFormat, string | null]>([
    ['1,234', 'dot', '1.234'],
    ['1.234', 'comma', '1,234'],
    ['-$200,000', 'dot', '-$200.000'],
    ['1.234', 'dot', null],
    ['1,5', 'dot', null],
    ['0,125', 'dot', null],
    ['1,234,567', 'dot', null],
    ['1,234.5', 'dot', null],
    ['1 234', 'dot', null],
    ['1,234abc', 'dot', null],
  ])('for "%s" in the %s format returns %j', (text, numberFormat, expected) => {
    expect(getDecimalAlternative(text, numberFormat)).toBe(expected);
  });
});
