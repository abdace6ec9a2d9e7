import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushPendingWork, restartApp } from '@/tests/renderApp';
import {
  copyToClipboard,
  fillFields,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

const TOOL_ID = 'unit-conversion';

describe('conversion', () => {
  it('opens on 1 mi in kilometers', async () => {
    await renderTool(TOOL_ID);
    expect(screen.getByLabelText('To')).toHaveDisplayValue('1.609344');
  });

  it('converts −40 °C, entered with the sign button, to −40 °F', async () => {
    await renderTool(TOOL_ID);
    selectOption('Temperature');
    fillFields({ From: '40' });
    pressButton('Change sign of From');
    expect(getResultText('Result')).toBe('−40 °C = −40 °F');
  });

  it('refuses −300 °C', async () => {
    await renderTool(TOOL_ID);
    selectOption('Temperature');
    fillFields({ From: '-300' });
    expect(screen.getByRole('alert')).toHaveTextContent('That is below absolute zero');
    expect(screen.getByLabelText('To')).toHaveDisplayValue('');
  });

  it('converts 30 US mpg to L/100 km', async () => {
    await renderTool(TOOL_ID);
    selectOption('Fuel economy');
    expect(getResultText('Result')).toBe('30 US mpg = 7.8404861111 L/100 km');
  });

  it('calculates the from side when the to side is edited', async () => {
    await renderTool(TOOL_ID);
    fillFields({ To: '42.195' });
    expect(screen.getByLabelText('From')).toHaveDisplayValue('26.2187574565');
  });

  it('takes feet and inches in one box each', async () => {
    await renderTool(TOOL_ID);
    pickOption('From unit', 'Feet and inches');
    fillFields({ 'From (ft)': '5', 'From (in)': '9' });
    expect(getResultText('Centimeter')).toBe('175.26 cm');
  });

  it('reads and shows numbers in the comma format', async () => {
    await renderTool(TOOL_ID, { locale: { decimalSeparator: ',' } });
    fillFields({ From: '1,500' });
    expect(screen.getByLabelText('To')).toHaveDisplayValue('2,414016');
  });
});

describe('unit selection', () => {
  it('reverses the direction on Swap', async () => {
    await renderTool(TOOL_ID);
    pressButton('Swap');
    expect(getResultText('Result')).toBe('1 km = 0.6213711922 mi');
  });

  it('makes a tapped unit the target', async () => {
    await renderTool(TOOL_ID);
    pressButton('Foot: 5,280 ft');
    expect(getResultText('Result')).toBe('1 mi = 5,280 ft');
  });

  it('finds a unit in the picker by an alias', async () => {
    await renderTool(TOOL_ID);
    pressButton('To unit');
    fireEvent.changeText(screen.getByLabelText('Search'), 'micron');
    expect(screen.getByRole('radio', { name: 'Micrometer' })).toBeOnTheScreen();
  });

  it('finds a quantity in the list by one of its units', async () => {
    await renderTool(TOOL_ID);
    pressButton('All quantities');
    fireEvent.changeText(screen.getByLabelText('Search'), 'gauss');
    fireEvent.press(within(screen.getByTestId('picker-options')).getByRole('radio'));
    expect(getResultText('Result')).toBe('1 T = 10,000 G');
  });

  it('opens on the quantity that the query parameter names', async () => {
    await renderTool(`${TOOL_ID}?query=fahrenheit`);
    expect(screen.getByRole('radio', { name: 'Temperature' })).toBeChecked();
  });
});

describe('Copy result', () => {
  it.each([
    ['Foot', '5280'],
    ['Feet and inches', '5280 ft 0 in'],
  ])('copies a result in %s as "%s"', async (unitName, expected) => {
    await renderTool(TOOL_ID);
    pickOption('To unit', unitName);
    expect(await copyToClipboard()).toBe(expected);
  });
});

describe('saved inputs', () => {
  it('restores the quantity and its input after a restart', async () => {
    const { storage } = await renderTool(TOOL_ID);
    selectOption('Temperature');
    fillFields({ From: '37' });

    await restartApp({ storage, route: `/tools/${TOOL_ID}` });
    await flushPendingWork();

    expect(getResultText('Result')).toBe('37 °C = 98.6 °F');
  });

  it('resets only the selected quantity', async () => {
    await renderTool(TOOL_ID);
    fillFields({ From: '10' });
    selectOption('Temperature');
    fillFields({ From: '37' });

    pressButton('Reset');

    expect(getResultText('Result')).toBe('20 °C = 68 °F');
    selectOption('Length');
    expect(getResultText('Result')).toBe('10 mi = 16.09344 km');
  });
});
