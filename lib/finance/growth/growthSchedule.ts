import { createRange } from '@/lib/createRange';
import { roundToCents } from '@/lib/finance/money';
import { Decimal } from '@/lib/number/decimal';

export type BalanceSnapshot = {
  /** The time since the start. */
  years: Decimal;
  balance: Decimal;
  /** The opening balance plus all deposits, less all withdrawals. */
  contributions: Decimal;
};

/** Amounts are in whole cents: the previous `balance` + `deposits` + `interest` = `balance`. */
export type GrowthRow = BalanceSnapshot & { deposits: Decimal; interest: Decimal };

export type GrowthSchedule = {
  /** The opening balance, then one row per year. */
  rows: GrowthRow[];
  finalBalance: Decimal;
  totalContributions: Decimal;
  totalInterest: Decimal;
};

/** Returns 0, each whole year before `years`, and `years` itself. */
export function listYearEnds(years: Decimal): Decimal[] {
  return [...createRange(years.ceil().toNumber()).map((year) => new Decimal(year)), years];
}

/** Rounds the running totals and takes their differences, so that no rounding error accumulates. */
export function buildGrowthSchedule(snapshots: readonly BalanceSnapshot[]): GrowthSchedule {
  const totals = snapshots.map(({ years, balance, contributions }) => ({
    years,
    balance: roundToCents(balance),
    contributions: roundToCents(contributions),
  }));
  const rows = totals.map((current, index) => {
    const previous = totals[Math.max(0, index - 1)];
    const deposits = current.contributions.minus(previous.contributions);
    const interest = current.balance.minus(previous.balance).minus(deposits);
    return { ...current, deposits, interest };
  });
  const { balance, contributions } = totals[totals.length - 1];
  return {
    rows,
    finalBalance: balance,
    totalContributions: contributions,
    totalInterest: balance.minus(contributions),
  };
}
