import { createToolSearch } from '@/lib/catalog/createToolSearch';

import { TOOLS } from './registry';

it.each([
  ['math', 23],
  ['geometry', 9],
  ['converters', 11],
  ['finance', 14],
  ['health', 6],
  ['datetime', 6],
  ['specialized', 11],
])('lists the %s category with %i tools', (categoryId, expected) => {
  expect(TOOLS.filter((tool) => tool.categoryId === categoryId)).toHaveLength(expected);
});

it('has 80 distinct ids', () => {
  expect(new Set(TOOLS.map(({ id }) => id)).size).toBe(80);
});

it.each([
  ['EMI', 'loan'],
  ['HCF', 'gcd-lcm'],
  ['GST', 'vat'],
  ['Fahrenheit', 'unit-conversion'],
  ['quadratic', 'equation-solver'],
  ['standard deviation', 'statistics'],
  ['hex', 'base-conversion'],
  ['AWG', 'wire-size'],
  ['mortgage calculator', 'mortgage'],
  ['currency converter', 'currency'],
  ['length converter', 'unit-conversion'],
  ['length', 'unit-conversion'],
])('finds %s first in the tool %s', (query, expected) => {
  expect(createToolSearch(TOOLS)(query)[0].id).toBe(expected);
});
