import { fireEvent, screen } from '@testing-library/react-native';

import { fireLayout, fireTap, tapChart } from '@/tests/chartActions';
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
  toggleSwitch,
} from '@/tests/toolScreen';

const EXTRA_PAYMENT = { 'Extra per month': '200' };
const HOME_COSTS = {
  'Yearly property tax': '1.2',
  'Yearly insurance': '1000',
  'Monthly fees': '50',
};
const TRADE_IN = { 'Trade-in': '8000', 'Sales tax': '7', Fees: '500' };

function getResultTexts(labels) {
  return Object.fromEntries(labels.map((label) => [label, getResultText(label)]));
}

it.each([
  [
    'loan',
    {},
    { 'Monthly payment': '500.95', 'Total interest': '5,056.96', 'Last payment': '500.91' },
  ],
  [
    'loan',
    { 'Loan amount': '100', 'Interest rate': '0', Term: '600' },
    { 'Number of payments': '589' },
  ],
  ['loan', { Fees: '500' }, { APR: '8.355%', 'Interest and fees': '5,556.96' }],
  ['mortgage', {}, { 'Monthly payment': '2,022.62', 'Total interest': '408,140.64' }],
  ['mortgage', EXTRA_PAYMENT, { 'Number of payments': '281', 'Total interest': '302,712.79' }],
  ['mortgage', EXTRA_PAYMENT, { 'Interest saved': '105,427.85', 'Time saved': '6 years 7 months' }],
  ['mortgage', HOME_COSTS, { 'Monthly payment': '2,555.95', 'Total cost': '1,000,139.44' }],
  ['mortgage', { 'Interest rate': '0' }, { 'Monthly payment': '888.89' }],
  ['auto-loan', {}, { 'Monthly payment': '578.59' }],
  ['auto-loan', TRADE_IN, { 'Monthly payment': '470.39', 'Tax amount': '1,890.00' }],
  [
    'auto-loan',
    { 'Interest rate': '0' },
    { 'Monthly payment': '500.00', 'Total cost': '35,000.00' },
  ],
])('%s with %j shows %j', async (toolId, inputs, expected) => {
  await renderTool(toolId);
  fillFields(inputs);
  expect(getResultTexts(Object.keys(expected))).toEqual(expected);
});

it.each([
  ['loan', { Term: '601' }, 'termMonths', 'Enter a value between 1 and 600'],
  ['loan', { Fees: '25000' }, 'fees', 'The fees must be less than the loan amount'],
  ['mortgage', { Term: '51' }, 'termMonths', 'Enter at most 50'],
  ['mortgage', { Term: '2.3' }, 'termMonths', 'This is 27.6 months. Enter a term of whole months.'],
  [
    'mortgage',
    { 'Down payment': '100' },
    'downPayment',
    'The down payment must be less than the price',
  ],
  [
    'auto-loan',
    { 'Down payment': '36000' },
    'downPayment',
    'The down payment is more than the price',
  ],
  [
    'auto-loan',
    { 'Trade-in': '36000' },
    'tradeInValue',
    'The trade-in is worth more than the price',
  ],
  ['auto-loan', { 'Trade-in': '30000' }, 'downPayment', 'This leaves nothing to borrow'],
  [
    'auto-loan',
    { 'Vehicle price': '1e12', 'Sales tax': '7' },
    'price',
    'The loan would be above the limit of 1 trillion',
  ],
])('%s with %j shows an error under %s', async (toolId, inputs, fieldName, expected) => {
  await renderTool(toolId);
  fillFields(inputs);
  expect(getFieldError(fieldName)).toBe(expected);
});

it('taxes the full vehicle price when the trade-in does not lower the tax', async () => {
  await renderTool('auto-loan');
  fillFields(TRADE_IN);
  toggleSwitch('Trade-in lowers the tax');
  expect(getResultText('Monthly payment')).toBe('481.19');
});

it('limits the payment with the extra to what is owed', async () => {
  await renderTool('loan');
  fillFields({ 'Extra per month': '90000' });
  expect(screen.getByText('25,156.25 with the extra payment')).toBeOnTheScreen();
});

describe('loan modes', () => {
  it.each([
    ['Amount', 'You can borrow', '24,952.65'],
    ['Payoff time', 'Paid off in', '61 months'],
  ])('solves for %s from a payment', async (mode, label, expected) => {
    await renderTool('loan');
    selectOption(mode);
    expect(getResultText(label)).toBe(expected);
  });

  it('rejects a payment that never repays the loan', async () => {
    await renderTool('loan');
    selectOption('Payoff time');
    fillFields({ 'Monthly payment': '150' });
    expect(getFieldError('payment')).toBe(
      'This never repays the loan. Pay more than the monthly interest of 156.25.',
    );
  });
});

describe('mortgage comparison', () => {
  beforeEach(async () => {
    await renderTool('mortgage');
    selectOption('Compare two');
  });

  it.each([
    [{ 'Rate B': '6' }, 'Offer B'],
    [{ 'Rate B': '6.5' }, 'Neither'],
    [{ 'Rate B': '6', 'Upfront fees B': '40000' }, 'Offer A'],
  ])('names the cheaper offer for %j', (inputs, expected) => {
    fillFields(inputs);
    expect(getResultText('Cheaper overall')).toBe(expected);
  });

  it('gives offer B its own price and down payment', () => {
    fillFields({ 'Home price B': '200000', 'Down payment B': '50' });
    expect(getResultText('Loan payment B')).toBe('599.55');
  });

  it('shows an error of offer B under its own field', () => {
    fillFields({ 'Upfront fees B': '320000' });
    expect(getFieldError('feesB')).toBe('The fees must be less than the loan amount');
  });
});

describe('unit choice', () => {
  it('reads a term in years', async () => {
    await renderTool('loan');
    pickOption('Term unit', 'Years');
    fillFields({ Term: '2.5' });
    expect(getResultText('Monthly payment')).toBe('916.49');
  });

  it('reads a down payment as an amount', async () => {
    await renderTool('mortgage');
    pickOption('Down payment unit', 'Amount');
    fillFields({ 'Down payment': '50000' });
    expect(getResultText('Loan amount')).toBe('350,000.00');
  });
});

describe('schedule table', () => {
  it('keeps the yearly rows after an invalid input', async () => {
    await renderTool('loan');
    selectOption('Yearly');
    fillFields({ Term: '' });
    fillFields({ Term: '36' });
    expect(screen.getAllByTestId('table-row')).toHaveLength(3);
  });

  it('renders 12 of 600 rows', async () => {
    await renderTool('loan');
    fillFields({ Term: '600' });
    expect(screen.getAllByTestId('table-row')).toHaveLength(12);
  });

  it.each([
    ['Monthly', '1\t500.95\t344.70\t156.25\t24655.30'],
    ['Yearly', '1\t6011.40\t4281.59\t1729.81\t20718.41'],
  ])('copies the %s rows', async (period, expected) => {
    await renderTool('loan');
    selectOption(period);
    expect((await copyToClipboard('Copy table')).split('\n')[1]).toBe(expected);
  });
});

describe('first payment date', () => {
  it('dates the rows from a typed date', async () => {
    await renderTool('loan');
    fillFields({ 'First payment date': '31/01/2027' });
    expect(screen.getAllByTestId('table-row')[1]).toHaveAccessibleName(/^Date 28 Feb 2027,/);
  });

  it('reads the month first on a US device', async () => {
    await renderTool('loan', { locale: { languageTag: 'en-US' } });
    fillFields({ 'First payment date': '3/1/2027' });
    expect(getResultText('Payoff date')).toBe('Feb 1, 2032');
  });

  it('rejects a day that does not exist', async () => {
    await renderTool('loan');
    fillFields({ 'First payment date': '30/02/2027' });
    expect(getFieldError('firstPaymentDate')).toBe('February 2027 has no day 30');
  });

  it('takes a day that is picked in the calendar', async () => {
    await renderTool('loan');
    fillFields({ 'First payment date': '01/03/2027' });
    pressButton('Pick First payment date');
    for (const view of screen.getByTestId('calendar').findAll((node) => node.props.onLayout)) {
      fireLayout(view);
    }
    await flushPendingWork();
    fireEvent.press(screen.getByTestId('react-native-paper-dates-day-2027-2-15'));
    expect(screen.getByLabelText('First payment date')).toHaveDisplayValue('15/03/2027');
  });
});

describe('balance chart', () => {
  it('has a text summary', async () => {
    await renderTool('loan');
    expect(
      screen.getByRole('img', { name: 'The balance falls from 25,000.00 to 0 in 60 months' }),
    ).toBeOnTheScreen();
  });

  it.each([
    [0, 'Start: 25,000.00'],
    [165, 'Month 2: 12,500.00'],
    [300, 'Month 4: 0.00'],
  ])('reads the nearest balance at x = %i', async (x, expected) => {
    await renderTool('loan');
    fillFields({ 'Interest rate': '0', Term: '4' });
    await tapChart(/^The balance/, x);
    expect(screen.getByTestId('chart-readout')).toHaveTextContent(expected);
  });
});

describe('donut chart', () => {
  it('has a text summary', async () => {
    await renderTool('loan');
    expect(screen.getByRole('img', { name: 'Principal 83.2%, Interest 16.8%' })).toBeOnTheScreen();
  });

  it('selects the touched slice', async () => {
    await renderTool('loan');
    fireTap('donut-tap', { x: 50, y: 10 });
    expect(screen.getByRole('button', { name: 'Interest, 5,056.96' })).toBeSelected();
  });
});
