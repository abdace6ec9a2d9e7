import {
  addWithoutResidue,
  Decimal,
  dropGuardDigits,
  subtractWithoutResidue,
  sumDecimals,
} from './decimal';

describe('dropGuardDigits', () => {
  it('rounds half up to 34 significant digits', () => {
    const actual = dropGuardDigits(new Decimal('1.0000000000000000000000000000000005'));

    expect(actual.toString()).toBe('1.000000000000000000000000000000001');
  });
});

describe('addWithoutResidue', () => {
  it.each([
    ['0.1', '0.2', '0.3'],
    ['0', '1e-100', '1e-100'],
    ['1e+100', '0', '1e+100'],
    [`0.${'9'.repeat(50)}`, '-1', '0'],
  ])('%s + %s is %s', (left, right, expected) => {
    expect(addWithoutResidue(new Decimal(left), new Decimal(right)).toString()).toBe(expected);
  });
});

describe('subtractWithoutResidue', () => {
  it('keeps a difference in the 34th digit', () => {
    const left = new Decimal('1.000000000000000000000000000000001');

    expect(subtractWithoutResidue(left, new Decimal(1)).toString()).toBe('1e-33');
  });

  it('drops a difference in the 35th digit', () => {
    const left = new Decimal('1.0000000000000000000000000000000001');

    expect(subtractWithoutResidue(left, new Decimal(1)).toString()).toBe('0');
  });
});

describe('sumDecimals', () => {
  it('returns 0 for an empty array', () => {
    expect(sumDecimals([]).toString()).toBe('0');
  });

  it('leaves no residue when the values cancel', () => {
    const third = Decimal.div(1, 3);

    expect(sumDecimals([third, third, third, new Decimal(-1)]).toString()).toBe('0');
  });
});
