import currencyTable from '@/assets/data/currencies.json';

export type Currency = {
  /** The upper-case ISO 4217 code, or a local code in common use. */
  code: string;
  name: string;
  /** Equals `code` for a currency without a symbol. */
  symbol: string;
  /** The decimals of an amount. Null for metals and XDR, which have no minor unit. */
  minorUnits: number | null;
};

export const CURRENCIES: readonly Currency[] = currencyTable;

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new RangeError(`code must be a known currency code, received ${code}`);
  return currency;
}
