import { screen, within } from '@testing-library/react-native';

import {
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

// Pins the market rates, so a rates update breaks no test.
jest.mock('@/assets/data/bundledRates.json', () => ({
  base: 'USD',
  capturedAt: '2026-09-29',
  origin: 'bundled',
  rates: { USD: 1, INR: 80, JPY: 150 },
}));

const getResultTexts = (...labels: string[]) => labels.map(getResultText);

describe('sales-tax', () => {
  beforeEach(() => renderTool('sales-tax'));

  it('adds 8.25% to 59.99', () => {
    expect(getResultTexts('Tax', 'Total')).toEqual(['4.95', '64.94']);
  });

  it('removes 8.25% from 64.94', () => {
    selectOption('Remove tax');
    expect(getResultText('Price before tax')).toBe('59.99');
  });

  it('finds the rate', () => {
    selectOption('Find rate');
    fillFields({ Price: '200', 'Total with tax': '217.75' });
    expect(getResultText('Tax rate')).toBe('8.875%');
  });
});

describe('vat', () => {
  beforeEach(() => renderTool('vat'));

  it('adds 20% to 250', () => {
    expect(getResultText('Gross')).toBe('300.00');
  });

  it('removes a preset 19% from 100', () => {
    selectOption('Remove VAT');
    selectOption(/^19/);
    fillFields({ Amount: '100' });
    expect(getResultTexts('Net', 'VAT')).toEqual(['84.03', '15.97']);
  });
});

describe('discount', () => {
  beforeEach(() => renderTool('discount'));

  it('takes 25% off 80', () => {
    expect(getResultText('You pay')).toBe('60.00');
  });

  it('takes a further 10% off', () => {
    fillFields({ 'Second discount': '10' });
    expect(getResultText('You pay')).toBe('54.00');
  });

  it('rejects an amount off above the price', () => {
    pickOption('Discount unit', 'Amount off');
    fillFields({ Discount: '81' });
    expect(getFieldError('discount')).toBe('The discount is more than the price it comes off');
  });

  it('finds the original price', () => {
    selectOption('Original price');
    expect(getResultText('Original price')).toBe('80.00');
  });

  it('rejects 100% off for the original price', () => {
    selectOption('Original price');
    fillFields({ Discount: '100' });
    expect(getFieldError('discount')).toMatch('At 100% off');
  });
});

describe('margin-profit', () => {
  beforeEach(() => renderTool('margin-profit'));

  it('solves a cost of 60 and a price of 100', () => {
    expect(getResultTexts('Profit', 'Margin', 'Markup')).toEqual(['40.00', '40%', '66.67%']);
  });

  it('names a loss', () => {
    fillFields({ Price: '48' });
    expect(getResultTexts('Loss', 'Margin')).toEqual(['12.00', '−25%']);
  });

  it('finds the cost from a price and a markup', () => {
    pickOption('I know', 'Price and markup');
    expect(getResultText('Cost')).toBe('66.67');
  });

  it('rejects a margin of 100%', () => {
    pickOption('I know', 'Cost and margin');
    fillFields({ Margin: '100' });
    expect(getFieldError('marginPercent')).toBe('A margin must be below 100%');
  });

  it('rounds the break-even point up to whole units', () => {
    selectOption('Break-even');
    fillFields({ 'Fixed costs': '5001' });
    expect(getResultText('Units to break even')).toBe('126');
  });
});

describe('purchasing-power', () => {
  beforeEach(() => renderTool('purchasing-power'));

  it('converts 50000 from the United States to India', () => {
    expect(getResultText('Equivalent income')).toBe('1,004,431.50 INR');
  });

  it('shows the income at the market rate', () => {
    expect(getResultText('At the market rate')).toBe('4,000,000.00 INR');
  });

  it('shows the date of the market rate', () => {
    expect(screen.getByText('Rates from 29 Sep 2026')).toBeOnTheScreen();
  });

  it('shows the year and source of a figure', () => {
    expect(getResultTexts('India PPP, 2025', 'PPP source')).toEqual([
      '20.08863 INR',
      'World Bank, CC BY 4.0',
    ]);
  });

  it.each([
    ['Japan', '4,854,003 JPY'],
    ['Kuwait', '8,768.080 KWD'],
  ])('rounds to the minor unit of %s', (country, expected) => {
    pickOption('Compare with', country);
    expect(getResultText('Equivalent income')).toBe(expected);
  });

  it('names a currency without a market rate', () => {
    pickOption('Home country', 'Kuwait');
    expect(screen.getByText(/No market rate for KWD/)).toBeOnTheScreen();
  });
});

describe('tip', () => {
  it('splits 84.50 with an 18% tip among 3 people', async () => {
    await renderTool('tip');
    expect(getResultTexts('Total', '2 people pay', '1 person pays')).toEqual([
      '99.71',
      '33.24 each',
      '33.23',
    ]);
  });
});

describe('price-comparison', () => {
  beforeEach(() => renderTool('price-comparison'));

  it('prices 500 g and 1 kg per kilogram', () => {
    expect(getResultTexts('Offer 1 (16.53% more)', 'Offer 2 (best)')).toEqual([
      '6.98 per kg',
      '5.99 per kg',
    ]);
  });

  it('shows the saving per chosen quantity', () => {
    selectOption('100 g');
    expect(getResultText('You save')).toBe('0.099 per 100 g');
  });

  it('names a tie between different units', () => {
    pickOption('Quantity 1 unit', 'Ounce');
    pickOption('Quantity 2 unit', 'Pound');
    fillFields({ 'Quantity 1': '8', 'Price 2': '6.98' });
    expect(getResultText('Best value')).toBe('Offers 1 and 2 tie');
  });

  it.each([
    ['Volume', '1.49 per L'],
    ['Length', '0.150 per m'],
    ['Count', '0.32 per item'],
  ])('keeps offers by weight out of %s', (mode, expected) => {
    fillFields({ 'Price 1': '0.01' });
    selectOption(mode);
    expect(getResultText('Lowest price')).toBe(expected);
  });

  describe('rows field', () => {
    it('includes an added row', () => {
      pressButton('Add offer');
      fillFields({ 'Price 3': '1', 'Quantity 3': '250' });
      expect(getResultText('Offer 3 (best)')).toBe('4.00 per kg');
    });

    it('allows no more than six rows', () => {
      for (let rowCount = 2; rowCount < 6; rowCount += 1) pressButton('Add offer');
      expect(screen.queryByRole('button', { name: 'Add offer' })).toBeNull();
    });

    it('moves later rows up when a row is removed', () => {
      pressButton('Add offer');
      fillFields({ 'Price 3': '9' });
      pressButton('Remove offer 1');
      expect(screen.getAllByLabelText(/^Price \d$/).map(({ props }) => props.value)).toEqual([
        '5.99',
        '9',
      ]);
    });

    it('keeps at least two rows', () => {
      expect(screen.getByRole('button', { name: 'Remove offer 1' })).toBeDisabled();
    });

    it('keeps the number of a row after a blank one', () => {
      pressButton('Add offer');
      fillFields({ 'Price 1': '', 'Quantity 1': '', 'Price 3': '1', 'Quantity 3': '250' });
      expect(getResultText('Best value')).toBe('Offer 3');
    });

    it('requires two filled rows', () => {
      fillFields({ 'Price 1': '', 'Quantity 1': '' });
      expect(getFieldError('weightOffers')).toBe('Enter at least 2 offers');
    });

    it('shows an error in its own row only', () => {
      fillFields({ 'Price 2': '0' });
      const errors = screen
        .getAllByTestId('field-price')
        .map((field) => within(field).queryByRole('alert')?.props.children);
      expect(errors).toEqual([undefined, 'Enter more than 0']);
    });
  });
});
