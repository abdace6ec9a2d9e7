import { screen } from '@testing-library/react-native';

import { calculateTip } from '@/lib/finance/tip';
import { flushPendingWork } from '@/tests/renderApp';
import { fillFields, getResultText, pressButton, renderTool } from '@/tests/toolScreen';

jest.mock('@/lib/finance/tip');

it('shows a not-found screen for an unknown tool id', async () => {
  await renderTool('no-such-tool');
  expect(screen.getByText('Tool not found')).toBeOnTheScreen();
});

describe('a tool that throws for a saved input', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.mocked(calculateTip).mockImplementation((input) => {
      if (input.personCount === 13) throw new TypeError('Simulated fault for personCount 13');
      return jest.requireActual('@/lib/finance/tip').calculateTip(input);
    });
    await renderTool('tip');
    fillFields({ People: '13' });
  });

  it('is replaced by an error screen', () => {
    expect(screen.getByText('This tool stopped working')).toBeOnTheScreen();
  });

  it('works again after a reset', async () => {
    pressButton('Reset this tool');
    await flushPendingWork();
    expect(getResultText('Total')).toBe('99.71');
  });
});
