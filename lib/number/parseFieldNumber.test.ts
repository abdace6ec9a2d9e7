import { parseFieldNumber } from './parseFieldNumber';

it.each(['1/0', '-3 / 0.0 ', '2 1/0', '１／０'])('names the zero denominator of %p', (text) => {
  expect(() => parseFieldNumber(text)).toThrow('The denominator cannot be 0');
});

it.each(['12abc', '1/', '1/2/10'])('reports that %p is not a number', (text) => {
  expect(() => parseFieldNumber(text)).toThrow('This is not a number');
});
