import { BUNDLED_RATE_SET } from './bundledRateSet';
import { CURRENCIES } from './currencies';

it('has a rate for each of the 166 currencies', () => {
  const actual = Object.keys(BUNDLED_RATE_SET.rates).sort();

  expect(actual).toHaveLength(166);
  expect(actual).toEqual(CURRENCIES.map(({ code }) => code));
});
