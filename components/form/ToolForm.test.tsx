import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { flushPendingWork, restartApp } from '@/tests/renderApp';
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

const COMMA_LOCALE = { decimalSeparator: ',' };

describe('input', () => {
  it('recalculates as a field changes', async () => {
    await renderTool('tip');
    fillFields({ 'Bill amount': '200' });
    expect(getResultText('Total')).toBe('236.00');
  });

  it('fills a field from a preset', async () => {
    await renderTool('tip');
    selectOption('10%');
    expect(getResultText('Total')).toBe('92.95');
  });

  it.each([
    ['', 'Enter a number'],
    ['12abc', 'This is not a number'],
    ['2.5', 'Enter a whole number'],
    ['0', 'Enter a value between 1 and 1,000'],
    ['1e400', 'This number is too large. The limit is 1E100.'],
  ])('shows the error for %j under the field', async (text, expected) => {
    await renderTool('tip');
    fillFields({ People: text });
    expect(getFieldError('personCount')).toBe(expected);
  });

  it('clears the result while a field is invalid', async () => {
    await renderTool('tip');
    fillFields({ People: 'x' });
    expect(screen.queryByTestId('primary-result')).toBeNull();
  });

  it('offers the decimal reading of a separator that it read as grouping', async () => {
    await renderTool('ohms-law');
    fillFields({ Voltage: '1,200' });
    pressButton('Read as 1200. Use 1.200');
    expect(getResultText('Current')).toBe('150 mA');
  });

  it('reads a single separator in a percent field as decimal', async () => {
    await renderTool('tip');
    fillFields({ 'Bill amount': '1000', Tip: '12,125' });
    expect(getResultText('Tip')).toBe('121.25');
  });

  it('says when it rounds an amount to cents', async () => {
    await renderTool('tip');
    fillFields({ 'Bill amount': '33.335' });
    expect(screen.getByText('Rounded to 33.34')).toBeOnTheScreen();
  });

  it('keeps the text of a field when 1 MB is pasted into it', async () => {
    await renderTool('tip');
    fillFields({ 'Bill amount': '1'.repeat(1_000_000) });
    expect(screen.getByLabelText('Bill amount')).toHaveDisplayValue('84.50');
  });

  it('applies the chosen unit to the typed number', async () => {
    await renderTool('ohms-law');
    pickOption('Resistance unit', 'Kiloohm');
    expect(getResultText('Current')).toBe('1.5 mA');
  });

  it('shares an input between modes that have the same field', async () => {
    await renderTool('ohms-law');
    fillFields({ Voltage: '3' });
    selectOption('Voltage & current');
    expect(getResultText('Resistance')).toBe('2 Ω');
  });
});

describe('copying', () => {
  it('copies the result without grouping', async () => {
    await renderTool('tip');
    fillFields({ 'Bill amount': '10000' });
    expect(await copyToClipboard()).toBe('11800.00');
  });

  it('copies with the decimal separator of the number format', async () => {
    await renderTool('tip', { locale: COMMA_LOCALE });
    expect(await copyToClipboard()).toBe('99,71');
  });

  it('copies the value of a tile', async () => {
    await renderTool('tip');
    expect(await copyToClipboard('Tip: 15.21')).toBe('15.21');
  });
});

describe('saved inputs', () => {
  it('restores the mode and the inputs after a restart', async () => {
    const { storage } = await renderTool('ohms-law');
    selectOption('Current & resistance');
    fillFields({ Current: '2' });

    await restartApp({ storage, route: '/tools/ohms-law' });

    expect(getResultText('Voltage')).toBe('16 V');
  });

  it('keeps the value of an input when the number format changes', async () => {
    await renderTool('ohms-law');
    fillFields({ Voltage: '1.200' });

    act(() => router.replace('/settings'));
    selectOption(/1\.234,5/);
    act(() => router.push('/tools/ohms-law'));
    await flushPendingWork();

    expect(getResultText('Current')).toBe('150 mA');
  });

  it('returns to the example on Reset', async () => {
    await renderTool('tip');
    fillFields({ 'Bill amount': '200' });
    pressButton('Reset');
    expect(getResultText('Total')).toBe('99.71');
  });

  it('restores the inputs when Reset is undone', async () => {
    await renderTool('tip');
    fillFields({ 'Bill amount': '200' });
    pressButton('Reset');
    await flushPendingWork();
    pressButton('Undo');
    expect(getResultText('Total')).toBe('236.00');
  });
});

it('shows the result in a bar when the panel is scrolled out of view', async () => {
  await renderTool('tip');
  fireEvent.scroll(screen.getByLabelText('People').parent, {
    nativeEvent: { contentOffset: { y: 300 } },
  });
  expect(screen.getByTestId('result-bar')).toHaveTextContent('Total99.71');
});
