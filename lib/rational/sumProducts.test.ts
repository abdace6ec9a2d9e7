import Fraction from 'fraction.js';

import { sumProducts } from './sumProducts';

it.each([
  [[['1/2', '2/3'], ['1/6']], '1/2'],
  [
    [
      ['-3/4', '2/9'],
      ['-1/2', '-1/5'],
    ],
    '-1/15',
  ],
  [[['2/3', '3/2'], ['-1']], '0'],
])('reduces the sum of the products %j to %s', (terms, expected) => {
  const actual = sumProducts(terms.map((factors) => factors.map((text) => new Fraction(text))));
  expect(actual.toFraction()).toBe(expected);
});
