import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { flushPendingWork } from '@/tests/renderApp';
import { fillFields, getResultText, renderTool, selectOption } from '@/tests/toolScreen';

/** Returns the header and one line per payment. */
async function copyScheduleLines() {
  const [, scheduleButton] = screen.getAllByRole('button', { name: 'Copy table' });
  fireEvent.press(scheduleButton);
  await flushPendingWork();
  return (await getStringAsync()).split('\n');
}

describe.each([
  {
    decimalSeparator: '.',
    firstOffer: { 'Home price': '350,000', 'Interest rate': '6.25' },
    secondOffer: { 'Rate B': '5.75', 'Term B': '15', 'Upfront fees B': '2,500.50' },
    expected: {
      payments: ['1,724.01', '2,325.15'],
      saving: '199,614.84 less in interest and fees',
      aprRow: 'Item APR, Offer A 6.250%, Offer B 5.889%',
      lastLineA: '360\t1722.28\t1713.36\t8.92\t0.00',
      lastLineB: '180\t2324.68\t2313.59\t11.09\t0.00',
    },
  },
  {
    decimalSeparator: ',',
    firstOffer: { 'Home price': '350.000', 'Interest rate': '6,25' },
    secondOffer: { 'Rate B': '5,75', 'Term B': '15', 'Upfront fees B': '2.500,50' },
    expected: {
      payments: ['1.724,01', '2.325,15'],
      saving: '199.614,84 less in interest and fees',
      aprRow: 'Item APR, Offer A 6,250%, Offer B 5,889%',
      lastLineA: '360\t1722,28\t1713,36\t8,92\t0,00',
      lastLineB: '180\t2324,68\t2313,59\t11,09\t0,00',
    },
  },
])(
  'comparing two mortgages with the separator $decimalSeparator',
  ({ decimalSeparator, firstOffer, secondOffer, expected }) => {
    beforeEach(async () => {
      await renderTool('mortgage', { locale: { decimalSeparator } });
      fillFields(firstOffer);
      selectOption('Compare two');
      fillFields(secondOffer);
    });

    it('shows the first payment beside the second', () => {
      expect(['Loan payment A', 'Loan payment B'].map(getResultText)).toEqual(expected.payments);
    });

    it('states the saving', () => {
      expect(screen.getByText(expected.saving)).toBeOnTheScreen();
    });

    it('counts the upfront fees in the APR', () => {
      expect(screen.getByLabelText(expected.aprRow)).toBeOnTheScreen();
    });

    it('copies the whole schedule of the cheaper offer', async () => {
      expect((await copyScheduleLines()).slice(180)).toEqual([expected.lastLineB]);
    });

    it('copies the whole schedule of the selected offer', async () => {
      selectOption('Offer A');
      expect((await copyScheduleLines()).slice(360)).toEqual([expected.lastLineA]);
    });
  },
);
