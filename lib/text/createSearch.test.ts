import { createSearch } from './createSearch';

const ITEMS = [
  { name: 'Resistor code', keywords: ['ohm', 'color bands'] },
  { name: "Ohm's law", keywords: ['Ampère'] },
  { name: 'Multiplication', keywords: [] },
  { name: 'Tip', keywords: ['gratuity'] },
];

it.each([
  ['lists name matches before keyword matches', 'ohm', ["Ohm's law", 'Resistor code']],
  ['lists a word match before a match inside a word', 'tip', ['Tip', 'Multiplication']],
  ['ignores case', 'GRATUITY', ['Tip']],
  ['ignores accents in the query', 'résistor', ['Resistor code']],
  ['ignores accents in a keyword', 'ampere', ["Ohm's law"]],
  ['ignores a missing apostrophe', 'ohms law', ["Ohm's law"]],
  ['ignores a curly apostrophe', 'ohm’s', ["Ohm's law"]],
  ['matches words in any order', ' bands  resistor ', ['Resistor code']],
  ['requires every word to match', 'resistor law', []],
  ['treats pattern characters as text', '.*', []],
])('%s', (_description, query, expected) => {
  const searchItems = createSearch(ITEMS, (item) => item);
  expect(searchItems(query).map(({ name }) => name)).toEqual(expected);
});
