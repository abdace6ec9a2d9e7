import { CURRENCIES, type Currency } from '@/lib/currency/currencies';

import { createSpellingIndex } from './spellingIndex';

/** Everyday names by code. They settle a name or sign that several currencies share. */
const ALIASES: Partial<Record<string, string[]>> = {
  AED: ['dirham', 'UAE dirham'],
  AUD: ['A$', 'AU$'],
  BRL: ['reais'],
  CAD: ['C$', 'CA$'],
  CHF: ['franc'],
  CNY: ['yuan', 'renminbi', 'RMB', 'CN¥'],
  GBP: ['£', 'pound', 'sterling', 'pound sterling', 'pounds sterling', 'quid'],
  HKD: ['HK$'],
  INR: ['rupee', 'Rs'],
  JPY: ['¥', 'JP¥'],
  KRW: ['₩', 'won'],
  MXN: ['peso', 'MX$'],
  NZD: ['NZ$'],
  RUB: ['ruble', 'rouble'],
  SGD: ['S$'],
  TWD: ['NT$'],
  USD: ['$', 'US$', 'dollar', 'buck'],
  XAG: ['silver'],
  XAU: ['gold'],
};

const CURRENCY_ENTRIES = CURRENCIES.map((currency) => ({ currency }));

const findByName = createSpellingIndex(CURRENCY_ENTRIES, ({ currency: { code, name } }) => [
  code,
  name,
  ...(ALIASES[code] ?? []),
]);

/** The last words of "Mexican Investment Unit" and "Special Drawing Rights". */
const GENERIC_NOUNS = ['Unit', 'Rights'];

const findByNoun = createSpellingIndex(CURRENCY_ENTRIES, ({ currency }) => {
  const [noun] = currency.name.split(' ').slice(-1);
  return GENERIC_NOUNS.includes(noun) ? [] : [noun];
});

/** Returns the currencies that `text` can name: one for "yen", several for "dinar". */
export function findCurrencies(text: string): Currency[] {
  const nameMatches = findByName(text);
  const matches = nameMatches.length > 0 ? nameMatches : findByNoun(text);
  if (matches.length > 0) return matches.map(({ currency }) => currency);
  // A symbol needs its exact case: "Ft" is the forint, and "ft" is not.
  const symbolText = text.trim();
  return CURRENCIES.filter(({ symbol }) => symbol === symbolText);
}
