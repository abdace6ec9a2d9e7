import { screen } from '@testing-library/react-native';

import { fillFields, getResultText, renderTool } from '@/tests/toolScreen';

describe('a loan of 10000 at 0% over 10 months', () => {
  beforeEach(async () => {
    await renderTool('loan');
    fillFields({ 'Loan amount': '10000', 'Interest rate': '0', Term: '10' });
  });

  it('has a payment of 1000.00', () => {
    expect(getResultText('Monthly payment')).toBe('1,000.00');
  });

  it('has a table of 10 rows', () => {
    expect(screen.getAllByTestId('table-row')).toHaveLength(10);
  });
});
