import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { flushPendingWork } from '@/tests/renderApp';
import {
  fillFields,
  getFieldError,
  getResultText,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

async function enterList(text) {
  await renderTool('cash-flow');
  fillFields({ 'Cash flows': text });
}

async function switchToCommaFormat() {
  act(() => router.push('/settings'));
  await flushPendingWork();
  selectOption(/1\.234,5/);
  act(() => router.push('/tools/cash-flow'));
  await flushPendingWork();
}

it('describes what it read', async () => {
  await enterList('Sales\r\n1,200.50\r\n\r\n980\r\n');
  expect(screen.getByText('2 values. Skipped the header “Sales”.')).toBeOnTheScreen();
});

it('names the item that is not a number', async () => {
  await enterList('1, 2, x, 4');
  expect(getFieldError('flows')).toBe('Item 3, “x”, is not a number');
});

it('clears the list', async () => {
  await enterList('1, 2');
  pressButton('Clear Cash flows');
  expect(screen.getByLabelText('Cash flows')).toHaveDisplayValue('');
});

describe('after a change of number format', () => {
  it('rewrites the list', async () => {
    await enterList('-1,200, 1.250');
    await switchToCommaFormat();
    expect(screen.getByLabelText('Cash flows')).toHaveDisplayValue('-1.200; 1,250');
  });

  it('keeps the values', async () => {
    await enterList('-1,200, 1.250');
    await switchToCommaFormat();
    expect(getResultText('Sum of cash flows')).toBe('−1.198,75');
  });

  it('reads a list that was unclear in the previous format', async () => {
    await enterList('-1.200,50\n3.000');
    await switchToCommaFormat();
    expect(getResultText('Sum of cash flows')).toBe('1.799,50');
  });
});
