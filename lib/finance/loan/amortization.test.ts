import fc from 'fast-check';

import { Decimal, sumDecimals } from '@/lib/number/decimal';
import { createLoan } from '@/tests/createLoan';

import { buildAmortizationSchedule } from './amortization';
import { solveForPayment } from './solveLoan';

it.each([
  ['25000', '7.5', 60, '500.95', 60, '500.91', '5056.96'],
  ['320000', '6.5', 360, '2022.62', 360, '2020.06', '408140.64'],
  ['25000', '7.5', 30, '916.49', 30, '916.57', '2494.78'],
  ['1000', '12', 1, '1010.00', 1, '1010.00', '10.00'],
  ['100', '0', 600, '0.17', 589, '0.04', '0.00'],
  ['1', '0', 600, '0.00', 600, '1.00', '0.00'],
  ['25000', '1e-100', 60, '416.67', 60, '416.47', '0.00'],
  ['1000', '24', 360, '20.02', 350, '19.97', '6006.95'],
  ['1000', '30', 360, '25.00', 360, '1025.00', '9000.00'],
  ['1e12', '7.5', 600, '6402335960.18', 600, '6402335962.71', '2841401576110.53'],
  ['1e12', '100', 600, '83333333333.33', 600, '1083333333333.33', '49999999999998.00'],
])(
  'repays %s at %s%% over %i months with a payment of %s',
  (principal, rate, termMonths, ...expected) => {
    const loan = createLoan(principal, rate, termMonths);
    const { rows, lastPayment, totalInterest } = buildAmortizationSchedule(loan);
    expect([
      loan.payment.toFixed(2),
      rows.length,
      lastPayment.toFixed(2),
      totalInterest.toFixed(2),
    ]).toEqual(expected);
  },
);

// 1501.50 × 4% ÷ 12 = 5.005, and 1530 × 6⅓% ÷ 12 = 8.075.
it.each([
  ['monthly', '1501.50', '4', '5.01'],
  ['yearly', '1530', Decimal.div(19, 3), '8.08'],
])(
  'rounds half a cent of interest up when the %s rate is a repeating decimal',
  (_, principal, rate, expected) => {
    const { rows } = buildAmortizationSchedule(createLoan(principal, rate, 12));
    expect(rows[0].interest.toString()).toBe(expected);
  },
);

it('pays only what is owed when the extra payment exceeds the balance', () => {
  const { rows } = buildAmortizationSchedule(createLoan('1000', '12', 12), 5000);
  expect(rows.map((row) => row.payment.toString())).toEqual(['1010']);
});

describe('any schedule', () => {
  const amountArbitrary = fc
    .integer({ min: 0, max: 14 })
    .chain((exponent) => fc.integer({ min: 1, max: 10 ** exponent }))
    .map((cents) => Decimal.div(cents, 100));
  const loanArbitrary = fc
    .record({
      principal: amountArbitrary,
      annualRatePercent: fc
        .integer({ min: 0, max: 100_000 })
        .map((rate) => Decimal.div(rate, 1000)),
      termMonths: fc.integer({ min: 1, max: 600 }),
    })
    .map(solveForPayment);

  function assertForAllSchedules(assertSchedule) {
    fc.assert(
      fc.property(
        loanArbitrary,
        fc.oneof(fc.constant(0), amountArbitrary),
        (loan, extraPayment) => {
          assertSchedule(buildAmortizationSchedule(loan, extraPayment), loan);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  }

  it('has a principal column that sums to the loan', () => {
    assertForAllSchedules(({ rows }, loan) => {
      expect(sumDecimals(rows.map((row) => row.principal)).toString()).toBe(
        loan.principal.toString(),
      );
    });
  });

  it('ends with a balance of 0', () => {
    assertForAllSchedules(({ rows }) => expect(rows.at(-1).balance.toString()).toBe('0'));
  });

  it('has no negative balance or principal', () => {
    assertForAllSchedules(({ rows }) => {
      expect(rows.filter((row) => row.balance.lessThan(0) || row.principal.lessThan(0))).toEqual(
        [],
      );
    });
  });

  it('has an interest column that sums to the total interest', () => {
    assertForAllSchedules(({ rows, totalInterest }) => {
      expect(sumDecimals(rows.map((row) => row.interest)).toString()).toBe(
        totalInterest.toString(),
      );
    });
  });
});
