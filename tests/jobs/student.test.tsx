// Expected values are from SymPy and Python's statistics module.

import { setStringAsync } from 'expo-clipboard';

import { flushPendingWork } from '@/tests/renderApp';
import {
  copyToClipboard,
  fillFields,
  getResultText,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

function fillMatrix(rows: string[]) {
  rows.forEach((row, rowIndex) =>
    row
      .split(' ')
      .forEach((text, columnIndex) =>
        fillFields({ [`Matrix A, row ${rowIndex + 1}, column ${columnIndex + 1}`]: text }),
      ),
  );
}

it.each([
  ['.', { a: '1', b: '-2.5', c: '-2', d: '5' }, '−1.4142135624, 1.4142135624, 5/2'],
  [',', { a: '1', b: '-2,5', c: '-2', d: '5' }, '−1,4142135624; 1,4142135624; 5/2'],
])(
  'solves a cubic with the decimal separator "%s"',
  async (decimalSeparator, coefficients, expected) => {
    await renderTool('equation-solver', { locale: { decimalSeparator } });

    selectOption('Cubic');
    fillFields(coefficients);

    expect(getResultText('Roots')).toBe(expected);
  },
);

it.each([
  ['.', ['2 1 0', '0.5 1 -1', '0 2 4'], '0.6\t-0.4\t-0.1\n-0.2\t0.8\t0.2\n0.1\t-0.4\t0.15'],
  [',', ['2 1 0', '0,5 1 -1', '0 2 4'], '0,6\t-0,4\t-0,1\n-0,2\t0,8\t0,2\n0,1\t-0,4\t0,15'],
])(
  'copies the inverse of a 3×3 matrix with the decimal separator "%s"',
  async (decimalSeparator, rows, expected) => {
    await renderTool('matrix', { locale: { decimalSeparator } });

    selectOption('Inverse');
    pressButton('Make Matrix A larger');
    fillMatrix(rows);
    selectOption('Decimals');

    expect(await copyToClipboard()).toBe(expected);
  },
);

it.each([
  [
    '.',
    'Mass (g)\r\n1,204.5\r\n998.25\r\n\r\n1,100\r\n1,012.75\r\n',
    ['4', '1,078.875', '95.0452742995'],
  ],
  [
    ',',
    'Mass (g)\r\n1.204,5\r\n998,25\r\n\r\n1.100\r\n1.012,75\r\n',
    ['4', '1.078,875', '95,0452742995'],
  ],
])(
  'summarizes a spreadsheet column with the decimal separator "%s"',
  async (decimalSeparator, columnText, expected) => {
    await renderTool('statistics', { locale: { decimalSeparator } });
    await setStringAsync(columnText);

    pressButton('Paste');
    await flushPendingWork();

    expect(['Count', 'Mean', 'Sample std. dev. s'].map(getResultText)).toEqual(expected);
  },
);
