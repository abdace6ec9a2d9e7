import { createToolSearch } from './createToolSearch';

const searchTools = createToolSearch([
  { name: 'Loan', keywords: [], description: 'Monthly payment' },
  { name: 'Currency', keywords: [], description: 'Exchange rates' },
  { name: 'Sales tax', keywords: [], description: 'Gross price' },
  { name: 'Investment', keywords: [], description: 'Future value' },
  { name: 'Circle', keywords: ['area'], description: 'Radius' },
]);

it.each([
  ['loans', ['Loan']],
  ['Currencies', ['Currency']],
  ['taxes calculator', ['Sales tax']],
  ['investing', ['Investment']],
  ['area of a circle', ['Circle']],
  ['the ', []],
])('finds for %p the tools %p', (query, expected) => {
  expect(searchTools(query).map(({ name }) => name)).toEqual(expected);
});
