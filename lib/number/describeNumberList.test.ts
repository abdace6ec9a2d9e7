import { describeNumberList } from './describeNumberList';
import { createDisplayFormatter } from './numberFormatter';
import { parseNumberList } from './parseNumberList';

it.each([
  ['5', 'dot', '1 value'],
  ['1.5; 2', 'dot', '2 values'],
  ['1,5; 2', 'comma', '2 values'],
  ['2026\t-500\n2027\t700', 'dot', '4 values from 2 rows, read left to right'],
  ['Report\n\nSales\n1\n2', 'dot', '2 values. Skipped the header “Report Sales”.'],
  ['12%\n9.5%', 'dot', '2 values. Read “12%” as 12.'],
  ['1, 2,3, 4', 'dot', '3 values. Read “2,3” as 2.3.'],
  ['1.5; 2', 'comma', '2 values. Read “1.5” as 1,5.'],
  ['x,y\n1,2\n3,4', 'dot', '2 values. Skipped the header “x,y”. Read “1,2” as 1.2.'],
])('describes %j in the %s format', (text, numberFormat, expected) => {
  const formatter = createDisplayFormatter({ decimals: 10, numberFormat });
  expect(describeNumberList(text, parseNumberList(text, numberFormat), formatter)).toBe(expected);
});
