import countryTable from '@/assets/data/purchasingPower.json';
import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { convertCurrency } from '@/lib/currency/convertCurrency';
import type { RateSet } from '@/lib/currency/rateSet';
import { subtractWithoutResidue, type Decimal } from '@/lib/number/decimal';

export type Country = {
  /** The ISO 3166-1 alpha-2 code. */
  code: string;
  name: string;
  currencyCode: string;
  /** The year of `factor`. */
  year: number;
  /** Local currency units per international dollar: World Bank indicator PA.NUS.PPP. */
  factor: number;
};

/** `income` is greater than 0 and in the currency of `source`. */
export type IncomeComparison = { income: Decimal; source: Country; target: Country };

export const COUNTRIES: readonly Country[] = countryTable;

export function getCountry(code: string): Country {
  const country = COUNTRIES.find((candidate) => candidate.code === code);
  if (!country) throw new RangeError(`code must be a known country code, received ${code}`);
  return country;
}

/** Returns the unrounded income, in the currency of `target`, that buys as much there. */
export function calculateEquivalentIncome({ income, source, target }: IncomeComparison): Decimal {
  return income.times(target.factor).dividedBy(source.factor);
}

/**
 * `rateSet` must have both currencies. `priceDifferencePercent` is negative when prices in `target`
 * are lower than in `source`.
 */
export function compareWithMarketRate(comparison: IncomeComparison, rateSet: RateSet) {
  const { income, source, target } = comparison;
  const marketIncome = convertCurrency(income, source.currencyCode, target.currencyCode, rateSet);
  const difference = subtractWithoutResidue(calculateEquivalentIncome(comparison), marketIncome);
  return { marketIncome, priceDifferencePercent: calculatePercentRatio(difference, marketIncome) };
}
