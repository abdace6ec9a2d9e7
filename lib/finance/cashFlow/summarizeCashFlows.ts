import { MAX_MONEY_AMOUNT } from '@/lib/finance/money';
import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { discountCashFlows } from './discountCashFlows';
import { findInternalRates } from './findInternalRates';
import { convertToFixedPoint } from './fixedPoint';
import { createPolynomial } from './polynomial';

const MAX_FLOW = new Decimal(MAX_MONEY_AMOUNT);

export type CashFlowSummary = ReturnType<typeof summarizeCashFlows>;

function assertCashFlows(flows: readonly Decimal[]): void {
  if (flows.length < 2) throw new InputError('Enter at least two cash flows', 'flows');
  // The exponent settles almost every case, which matters for 10,000 flows.
  const index = flows.findIndex((flow) => flow.e >= MAX_FLOW.e && flow.abs().greaterThan(MAX_FLOW));
  if (index !== -1) {
    throw new InputError(`Item ${index + 1} is too large. The limit is 1 trillion.`, 'flows');
  }
}

/** Returns the figures that do not depend on a discount rate. */
export function summarizeCashFlows(flows: readonly Decimal[]) {
  assertCashFlows(flows);
  const fixedPointFlows = convertToFixedPoint(flows);
  const undiscounted = discountCashFlows(fixedPointFlows, new Decimal(0));
  const npvPolynomial = createPolynomial(fixedPointFlows);
  return {
    fixedPointFlows,
    netTotal: undiscounted.netPresentValue,
    paybackPeriods: undiscounted.paybackPeriods,
    signChangeCount: npvPolynomial.signChangeCount,
    internalRates: findInternalRates(npvPolynomial),
  };
}
