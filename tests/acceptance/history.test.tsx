import { fireEvent, screen } from '@testing-library/react-native';

import { getExpressionField } from '@/tests/calculatorActions';
import { createHistoryEntry } from '@/tests/createHistoryEntry';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { openTab, renderApp, restartApp } from '@/tests/renderApp';
import { serializeSlice } from '@/tests/serializeSlice';
import { pressButton } from '@/tests/toolScreen';

const THREE_ENTRIES = [
  { expression: '1000÷0.8', result: '1250', localTime: '2020-03-02T14:05' },
  { expression: '2+3×4', result: '14', localTime: '2020-03-02T09:30' },
  {
    expression: 'cos(0)',
    result: '1',
    localTime: '2020-03-01T18:45',
    mode: 'scientific',
    angleUnit: 'rad',
  } as const,
].map(({ localTime, ...entry }) =>
  createHistoryEntry({ ...entry, id: localTime, createdAt: new Date(localTime).toISOString() }),
);

function renderHistory({ entries = THREE_ENTRIES, locale = {}, calendar = {} } = {}) {
  const storage = createMemoryStorage({ 'persist:history': serializeSlice({ entries }) });
  return renderApp({ route: '/history', storage, locale, calendar });
}

function getRowLabels(): string[] {
  return screen.getAllByLabelText(/ equals /).map((row) => row.props.accessibilityLabel);
}

function getExpressions(): string[] {
  return getRowLabels().map((label) => label.split(' equals ')[0]);
}

function deleteRow(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

describe('acceptance check 12: clear history', () => {
  it('shows the empty message after Clear all is confirmed', async () => {
    await renderHistory();

    pressButton('Clear all');
    pressButton('Clear');

    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
  });

  it('keeps the entries when Clear all is cancelled', async () => {
    await renderHistory();

    pressButton('Clear all');
    pressButton('Cancel');

    expect(getRowLabels()).toHaveLength(3);
  });

  it('stays empty after a restart', async () => {
    const { storage } = await renderHistory();
    pressButton('Clear all');
    pressButton('Clear');

    await restartApp({ route: '/history', storage });

    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
  });

  it('removes the Undo of an earlier delete', async () => {
    await renderHistory();
    deleteRow(/^2\+3×4/);

    pressButton('Clear all');
    pressButton('Clear');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('history list', () => {
  it('shows the expression, result and time of each entry', async () => {
    await renderHistory();

    expect(getRowLabels()).toEqual([
      '1,000÷0.8 equals 1,250, 14:05',
      '2+3×4 equals 14, 09:30',
      'cos(0) equals 1, RAD · 18:45',
    ]);
  });

  it('shows the time on a 12-hour clock when the device uses one', async () => {
    await renderHistory({ calendar: { uses24hourClock: false } });

    expect(screen.getByText('2:05 PM')).toBeOnTheScreen();
  });

  it('shows stored numbers in the comma format', async () => {
    await renderHistory({ locale: { decimalSeparator: ',' } });

    expect(getRowLabels()[0]).toBe('1.000÷0,8 equals 1.250, 14:05');
  });

  it('has a heading for each day', async () => {
    await renderHistory();

    expect(screen.getByRole('heading', { name: 'March 2, 2020' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'March 1, 2020' })).toBeOnTheScreen();
  });

  it('updates the headings when the tab is opened on another day', async () => {
    await renderHistory();
    await openTab('Settings');
    jest.setSystemTime(new Date('2020-03-03T08:00'));

    await openTab('History');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('renders only the first rows of 500 entries', async () => {
    const entries = Array.from({ length: 500 }, (_, index) =>
      createHistoryEntry({ id: `entry-${index}` }),
    );

    await renderHistory({ entries });

    expect(getRowLabels().length).toBeLessThan(50);
  });
});

describe('history entry', () => {
  it('opens in the calculator when it is pressed', async () => {
    await renderHistory();

    pressButton(/^cos\(0\)/);

    expect(getExpressionField()).toHaveTextContent('cos(0)');
  });

  it('is deleted by its accessibility action', async () => {
    await renderHistory();

    deleteRow(/^2\+3×4/);

    expect(getExpressions()).toEqual(['1,000÷0.8', 'cos(0)']);
  });

  it('is restored by Undo', async () => {
    await renderHistory();
    deleteRow(/^2\+3×4/);

    pressButton('Undo');

    expect(getExpressions()).toEqual(['1,000÷0.8', '2+3×4', 'cos(0)']);
  });
});
