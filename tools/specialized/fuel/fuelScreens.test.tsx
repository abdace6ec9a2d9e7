import { screen } from '@testing-library/react-native';

import {
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
  toggleSwitch,
} from '@/tests/toolScreen';

describe('fuel-cost', () => {
  it('shows 29.25 L and 52.65 for the example', async () => {
    await renderTool('fuel-cost');
    expect(['Fuel needed', 'Trip cost'].map(getResultText)).toEqual(['29.25 L', '52.65']);
  });

  it('states the cost without the rounded amount of fuel', async () => {
    await renderTool('fuel-cost');
    expect(screen.getByText('At 1.8 per L, that costs 52.65')).toBeOnTheScreen();
  });

  it('opens with US units on a US device', async () => {
    await renderTool('fuel-cost', { locale: { measurementSystem: 'us' } });
    expect(['Fuel needed', 'Cost per mi'].map(getResultText)).toEqual(['10 US gal', '0.117']);
  });

  it('splits a round trip into shares that sum to its cost', async () => {
    await renderTool('fuel-cost');
    toggleSwitch('Round trip');
    fillFields({ People: '7' });
    expect(['Round trip cost', '2 people pay', '5 people pay'].map(getResultText)).toEqual([
      '105.30',
      '15.05 each',
      '15.04 each',
    ]);
  });

  it('reads the price 1,799 with three decimals in the comma format', async () => {
    await renderTool('fuel-cost', { locale: { decimalSeparator: ',' } });
    fillFields({ 'Fuel price': '1,799' });
    expect(getResultText('Trip cost')).toBe('52,62');
  });

  it('offers 1.799 for the price 1,799 in the dot format', async () => {
    await renderTool('fuel-cost');
    fillFields({ 'Fuel price': '1,799' });
    pressButton('Read as 1799. Use 1.799');
    expect(getResultText('Trip cost')).toBe('52.62');
  });

  it('states the limits for an economy of 0', async () => {
    await renderTool('fuel-cost');
    fillFields({ 'Fuel economy': '0' });
    expect(getFieldError('economy')).toBe('Enter a value between 0.1 L/100 km and 1,000 L/100 km');
  });
});

describe('mileage', () => {
  it('shows 30 mpg and 7.84 L/100 km for the example', async () => {
    await renderTool('mileage');
    expect(['Fuel economy', 'Liters per 100 kilometers'].map(getResultText)).toEqual([
      '30 US mpg',
      '7.84',
    ]);
  });

  it('shows the costs when a price is entered', async () => {
    await renderTool('mileage');
    fillFields({ 'Fuel price': '3.499' });
    expect(['Total cost', 'Cost per mi'].map(getResultText)).toEqual(['34.99', '0.117']);
  });

  it('calculates the economy from odometer readings in kilometers', async () => {
    await renderTool('mileage');
    selectOption('Odometer');
    selectOption('Kilometers');
    pickOption('Fuel used unit', 'Liter');
    fillFields({ 'End reading': '42450', 'Fuel used': '29.25' });
    expect(getResultText('Fuel economy')).toBe('6.5 L/100 km');
  });

  it('explains odometer readings in the wrong order', async () => {
    await renderTool('mileage');
    selectOption('Odometer');
    fillFields({ 'End reading': '41000' });
    expect(getFieldError('endReading')).toBe(
      'The end reading must be higher than the start reading',
    );
  });
});
