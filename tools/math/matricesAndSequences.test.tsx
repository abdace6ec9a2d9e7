import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { TextInput } from 'react-native';

import { flushPendingWork } from '@/tests/renderApp';
import {
  copyToClipboard,
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

const COMMA_LOCALE = { locale: { decimalSeparator: ',' } };

async function pasteMatrix(text: string) {
  await setStringAsync(text);
  pressButton('Paste');
  await flushPendingWork();
}

describe('matrix', () => {
  it('opens on the determinant of its example', async () => {
    await renderTool('matrix');
    expect(getResultText('Determinant')).toBe('10');
  });

  it.each([
    ['Inverse', '3/5\t-7/10\n-1/5\t2/5'],
    ['Transpose', '4\t2\n7\t6'],
    ['Add', '5\t9\n5\t10'],
    ['Subtract', '3\t5\n-1\t2'],
    ['Multiply', '25\t36\n20\t28'],
    ['Rank', '2'],
    ['Row reduce', '1\t0\n0\t1'],
  ])('copies the result of %s as tab-separated text', async (mode, expected) => {
    await renderTool('matrix');
    selectOption(mode);
    expect(await copyToClipboard()).toBe(expected);
  });

  it('shows decimals in the comma format', async () => {
    await renderTool('matrix', COMMA_LOCALE);
    selectOption('Inverse');
    selectOption('Decimals');
    expect(getResultText('Inverse')).toBe('[0,6; −0,7]\n[−0,2; 0,4]');
  });

  it('multiplies the divisors in the last step of a determinant', async () => {
    await renderTool('matrix');
    await pasteMatrix('[0 2 0 0; 3 0 0 0; 0 0 5 0; 0 0 0 1]');
    expect(screen.getByText(/det A = \(−1\) × 3 × 2 × 5 = −30$/)).toBeOnTheScreen();
  });

  it('reports a singular matrix', async () => {
    await renderTool('matrix');
    await pasteMatrix('[0.1 0.3; 0.3 0.9]');
    selectOption('Inverse');
    expect(screen.getByTestId('result-message')).toHaveTextContent('Matrix is singular');
  });

  it('spreads a block pasted into a cell whose line breaks became spaces', async () => {
    await renderTool('matrix');
    await setStringAsync('6\t1\t1\n4\t-2\t5\n2\t8\t7\n');
    fillFields({ 'Matrix A, row 1, column 1': '6 1 1 4 -2 5 2 8 7 ' });
    await flushPendingWork();
    expect(getResultText('Determinant')).toBe('−306');
  });

  it('keeps the matrix when a paste is refused', async () => {
    await renderTool('matrix');
    await pasteMatrix('hello');
    expect(screen.getByText('“hello” is not a number')).toBeOnTheScreen();
    expect(getResultText('Determinant')).toBe('10');
  });

  it('keeps hidden cells while the grid is smaller', async () => {
    await renderTool('matrix');
    pressButton('Make Matrix A smaller');
    fillFields({ 'Matrix A, row 1, column 1': '5' });
    pressButton('Make Matrix A larger');
    expect(getResultText('Determinant')).toBe('16');
  });

  it('changes one dimension in a mode that accepts any size', async () => {
    await renderTool('matrix');
    selectOption('Transpose');
    pickOption('Matrix A rows', '1 row');
    expect(getResultText('Transpose')).toBe('[4]\n[7]');
  });

  it('shrinks a 2×3 matrix to a square one', async () => {
    await renderTool('matrix');
    await pasteMatrix('[1 2 3; 4 5 6]');
    pressButton('Make Matrix A smaller');
    expect(getResultText('Determinant')).toBe('−3');
  });

  it('names the invalid cell', async () => {
    await renderTool('matrix');
    fillFields({ 'Matrix A, row 2, column 1': '2x' });
    expect(getFieldError('matrixA')).toBe('Row 2, column 1: This is not a number');
  });

  it('moves from the end of a row to the next row on the return key', async () => {
    await renderTool('matrix');
    const focusSpy = jest.spyOn(TextInput.prototype, 'focus');
    fireEvent(screen.getByLabelText('Matrix A, row 1, column 2'), 'submitEditing');
    expect(focusSpy.mock.contexts.map(({ props }) => props['aria-label'])).toEqual([
      'Matrix A, row 2, column 1',
    ]);
  });
});

describe('vector', () => {
  it('opens on its example', async () => {
    await renderTool('vector');
    expect(['Dot product', 'Cross product', 'Angle'].map(getResultText)).toEqual([
      '32',
      '(−3, 6, −3)',
      '12.9331544919°',
    ]);
  });

  it('leaves out z in 2D', async () => {
    await renderTool('vector');
    selectOption('2D');
    expect(['Dot product', 'Cross product (z)', 'A + B'].map(getResultText)).toEqual([
      '14',
      '−3',
      '(5, 7)',
    ]);
  });

  it('keeps the results that a zero vector has', async () => {
    await renderTool('vector');
    fillFields({ 'B x': '0', 'B y': '0', 'B z': '0' });
    expect(['Dot product', 'A − B', 'Angle'].map(getResultText)).toEqual([
      '0',
      '(1, 2, 3)',
      'Not defined',
    ]);
  });
});

describe('sequences', () => {
  it.each([
    ['Arithmetic', '79', '820'],
    ['Geometric', '1,572,864', '3,145,725'],
    ['Fibonacci', '6,765', '17,710'],
  ])('shows the term and the sum in the %s mode', async (mode, expectedTerm, expectedSum) => {
    await renderTool('sequences');
    selectOption(mode);
    expect(['Term 20', 'Sum'].map(getResultText)).toEqual([expectedTerm, expectedSum]);
  });

  it('shows the infinite sum of a convergent series', async () => {
    await renderTool('sequences');
    selectOption('Geometric');
    fillFields({ Ratio: '1/3' });
    expect(getResultText('Infinite sum')).toBe('4.5');
  });

  it('copies every digit of a long Fibonacci number', async () => {
    await renderTool('sequences');
    selectOption('Fibonacci');
    fillFields({ Terms: '200' });
    expect(await copyToClipboard()).toBe('280571172992510140037611932413038677189525');
  });
});
