import { convertListText } from './listInput';
import { parseNumberList } from './parseNumberList';

it.each([
  ['1,2,3', 'dot', ['1', '2', '3']],
  ['1,2,3,', 'comma', ['1', '2', '3']],
  ['100,200,300', 'dot', ['100', '200', '300']],
  ['100 200 300', 'dot', ['100', '200', '300']],
  ['1.5, 2.5, 3', 'dot', ['1.5', '2.5', '3']],
  ['-10,000, 3,000', 'dot', ['-10000', '3000']],
  ['1,5; 2,5; 3', 'comma', ['1.5', '2.5', '3']],
  ['1,5 2,5', 'comma', ['1.5', '2.5']],
  ['1,5', 'comma', ['1.5']],
  ['Sales\r\n1,200.50\r\n\r\n980\r\n', 'dot', ['1200.5', '980']],
  ['Sales\n1,200.50', 'dot', ['1200.5']],
  ['-10,000, ', 'dot', ['-10000']],
  ['\ufeffSales 2026\n"1,200"\n"980"', 'dot', ['1200', '980']],
  ['4\t5\t6', 'dot', ['4', '5', '6']],
  ['1 2 3\n4 5 6', 'dot', ['1', '2', '3', '4', '5', '6']],
  ['1 200,50 €\n980 €', 'comma', ['1200.5', '980']],
  ['1\u00a0200 3\u202f400', 'comma', ['1200', '3400']],
  ['5 € 6 €', 'dot', ['5', '6']],
  ['1 1/2; ¾', 'dot', ['1.5', '0.75']],
  ['($10,000)\n$3,000', 'dot', ['-10000', '3000']],
  ['[1, 2, 3]', 'dot', ['1', '2', '3']],
  ['Report 2026\n\nSales\n1\n2', 'dot', ['1', '2']],
  ['Growth\n12%\n-9.5%', 'dot', ['12', '-9.5']],
  ['12,125 %\n9 %', 'comma', ['12.125', '9']],
])('reads %j in the %s format', (text, numberFormat, expected) => {
  expect(parseNumberList(text, numberFormat).values.map(String)).toEqual(expected);
});

it('returns the header that it skipped', () => {
  expect(parseNumberList('Sales 2026\n1\n2', 'dot').header).toBe('Sales 2026');
});

it.each([
  ['1, 2, x, 4', 'Item 3, “x”, is not a number'],
  ['12abc\n3', 'Item 1, “12abc”, is not a number'],
  ['100 200\n300', '“100 200” could be one value or several'],
  ['Sales\nn/a\n600', 'Item 1, “n/a”, is not a number'],
  ['Sales\n\nUSD 500\n600', 'Item 1, “USD”, is not a number'],
  ['0.1\n12%', 'Item 2, “12%”, is not a number'],
  ['1. 5\n2. 7', 'The list is numbered'],
  [' \n ', 'Enter some numbers'],
])('rejects %j', (text, expected) => {
  expect(() => parseNumberList(text, 'dot')).toThrow(expected);
});

it('rejects more than 10,000 values', () => {
  expect(() => parseNumberList('1\n'.repeat(10_001), 'dot')).toThrow('Enter at most 10,000 values');
});

it('rewrites a stored list for the other number format', () => {
  expect(convertListText({ text: '1,200, 1.200', numberFormat: 'dot' }, 'comma')).toBe(
    '1.200; 1,200',
  );
});

it('leaves an invalid list as typed when the number format changes', () => {
  expect(convertListText({ text: '2,5\n3.000', numberFormat: 'dot' }, 'comma')).toBe('2,5\n3.000');
});

it.each([
  ['-10,000,3,000', 'dot', '“-10” and “000” could be one value'],
  ['-10 000 3 000', 'dot', '“-10” and “000” could be one value'],
  ['1.200,50\n3.000', 'dot', '“1.200,50” is in another number format, so “3.000” is unclear'],
  ['1,5\n2,125', 'dot', '“1,5” is in another number format, so “2,125” is unclear'],
  ['1,250,000\n3,000', 'comma', '“1,250,000” is in another number format, so “3,000” is unclear'],
  ['- 100\n- 200', 'dot', 'The dashes could be bullets or minus signs'],
])('names the ambiguity of %j in the %s format', (text, numberFormat, expected) => {
  expect(() => parseNumberList(text, numberFormat)).toThrow(expected);
});

it('does not reuse the value that an item had in the other number format', () => {
  parseNumberList('1,250; 7', 'dot');
  expect(parseNumberList('1,250; 7', 'comma').values.map(String)).toEqual(['1.25', '7']);
});
