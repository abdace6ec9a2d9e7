import { createClipboardFormatter, createDisplayFormatter } from './numberFormatter';

describe('createDisplayFormatter', () => {
  const {
    formatNumber,
    formatExact,
    formatFixed,
    formatMoney,
    formatPercent,
    formatSignificant,
    formatInteger,
  } = createDisplayFormatter({ decimals: 4, numberFormat: 'dot' });

  it('rounds a number to the decimals option', () => {
    expect(formatNumber('1234.56789')).toBe('1,234.5679');
  });

  it('prefers maxDecimals to the decimals option', () => {
    expect(formatNumber('1234.56789', 1)).toBe('1,234.6');
  });

  it.each([
    [`0.${'6'.repeat(50)}`, '0.6666666666666666666666666666666667'],
    ['-1234.5000', '−1,234.5'],
    ['1267650600228229401496703205376', '1.267650600228229401496703205376E30'],
    ['-0', '0'],
  ])('shows up to 34 digits of %s', (value, expected) => {
    expect(formatExact(value)).toBe(expected);
  });

  it.each([
    ['5', 3, '5.000'],
    ['-0.004', 2, '0.00'],
    ['1e-1000000000000', 2, '0.00'],
    [`1.004${'9'.repeat(46)}`, 2, '1.01'],
    ['1e20', 1, '100,000,000,000,000,000,000.0'],
    ['999999999999999999999.999', 2, '1E21'],
    ['1.23456e1000000000000', 0, '1.2346E1000000000000'],
  ])('shows %s with %i fixed decimals as %s', (value, decimals, expected) => {
    expect(formatFixed(value, decimals)).toBe(expected);
  });

  it.each([
    [undefined, '−1,234.50'],
    [0, '−1,235'],
    [3, '−1,234.500'],
  ])('shows money with %s minor units as %s', (minorUnits, expected) => {
    expect(formatMoney('-1234.5', minorUnits)).toBe(expected);
  });

  it.each([
    [undefined, '12.345%'],
    [1, '12.3%'],
  ])('shows a percentage with maxDecimals %s as %s', (maxDecimals, expected) => {
    expect(formatPercent('12.345', maxDecimals)).toBe(expected);
  });

  it.each([
    ['123456', '123,000'],
    ['0.00012345', '0.000123'],
    ['1.999', '2'],
    ['1.2345e-9', '1.23E−9'],
    ['9.999e20', '1E21'],
  ])('shows %s with 3 significant digits as %s', (value, expected) => {
    expect(formatSignificant(value, 3)).toBe(expected);
  });

  it('shows every digit of a bigint', () => {
    expect(formatInteger(-(2n ** 100n))).toBe('−1,267,650,600,228,229,401,496,703,205,376');
  });

  it('shows every digit of an integer beyond the working precision', () => {
    expect(formatInteger(`7${'123'.repeat(12_000)}`)).toBe(`7${',123'.repeat(12_000)}`);
  });

  it('throws an overflow error for an integer too long to write out', () => {
    expect(() => formatInteger('1e1000000000000')).toThrow('Overflow');
  });

  it.each([
    ['dot', 'a, b'],
    ['comma', 'a; b'],
  ] as const)('joins a list in the %s format as "%s"', (numberFormat, expected) => {
    const { formatList } = createDisplayFormatter({ decimals: 4, numberFormat });
    expect(formatList(['a', 'b'])).toBe(expected);
  });

  describe.each(Object.entries({ formatNumber, formatExact, formatMoney, formatInteger }))(
    '%s',
    (_name, formatValue) => {
      it.each([
        [NaN, 'invalid-input'],
        [-Infinity, 'overflow'],
      ])('rejects %d with the code %s', (value, code) => {
        expect(() => formatValue(value)).toThrow(expect.objectContaining({ code }));
      });
    },
  );
});

describe('createClipboardFormatter', () => {
  it.each([
    ['-1234567.5', 'dot', '-1234567.5'],
    ['-1234567.5', 'comma', '-1234567,5'],
    ['6.626e-34', 'dot', '6.626E-34'],
  ] as const)('writes %s in the %s format as %s', (value, numberFormat, expected) => {
    const { formatNumber } = createClipboardFormatter({ decimals: 4, numberFormat });
    expect(formatNumber(value)).toBe(expected);
  });
});
