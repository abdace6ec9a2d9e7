import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { solveForPrincipal, solveForTerm } from './solveLoan';

describe('solveForPrincipal', () => {
  function calculatePrincipal(payment, rate, termMonths) {
    return solveForPrincipal({
      payment: new Decimal(payment),
      annualRatePercent: new Decimal(rate),
      termMonths,
    }).principal.toFixed(2);
  }

  it.each([
    ['500', '7.5', 60, '24952.65'],
    ['500', '0', 60, '30000.00'],
    ['0.01', '100', 1, '0.01'],
  ])('finds the principal for %s at %s%% over %i months', (payment, rate, termMonths, expected) => {
    expect(calculatePrincipal(payment, rate, termMonths)).toBe(expected);
  });

  it('rejects a principal above 1e12', () => {
    expect(() => calculatePrincipal('1e12', '0', 2)).toThrow('above the limit of 1 trillion');
  });
});

describe('solveForTerm', () => {
  function calculateTermMonths(principal, rate, payment) {
    return solveForTerm(
      {
        principal: new Decimal(principal),
        annualRatePercent: new Decimal(rate),
        payment: new Decimal(payment),
      },
      createDisplayFormatter({ decimals: 6, numberFormat: 'dot' }),
    ).termMonths;
  }

  it.each([
    ['25000', '7.5', '500.95', 60],
    ['25000', '7.5', '500', 61],
    ['25000', '7.5', '30000', 1],
    ['600', '0', '1', 600],
  ])('finds the term of %s at %s%% with a payment of %s', (principal, rate, payment, expected) => {
    expect(calculateTermMonths(principal, rate, payment)).toBe(expected);
  });

  it('rejects a payment that equals the interest', () => {
    expect(() => calculateTermMonths('25000', '7.5', '156.25')).toThrow('never repays');
  });

  it('rejects a term of 601 months', () => {
    expect(() => calculateTermMonths('600.01', '0', '1')).toThrow('more than 600 months');
  });
});
