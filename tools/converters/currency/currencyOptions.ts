import type { Option } from '@/components/option';
import { CURRENCIES, getCurrency, type Currency } from '@/lib/currency/currencies';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CNY', 'INR', 'CAD', 'AUD', 'CHF'];

function createCurrencyOption({ code, name, symbol }: Currency): Option {
  return { value: code, label: name, description: symbol === code ? code : `${code} · ${symbol}` };
}

/** The common currencies, then the others by name. */
export const CURRENCY_OPTIONS = [
  ...COMMON_CODES.map(getCurrency),
  ...CURRENCIES.filter(({ code }) => !COMMON_CODES.includes(code)).sort((left, right) =>
    left.name < right.name ? -1 : 1,
  ),
].map(createCurrencyOption);
