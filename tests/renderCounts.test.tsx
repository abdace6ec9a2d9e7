import { screen } from '@testing-library/react-native';

import { pressKeys } from './calculatorActions';
import { createHistoryEntry } from './createHistoryEntry';
import { createMemoryStorage } from './createMemoryStorage';
import { flushPendingWork, openTab, renderApp } from './renderApp';
import { serializeSlice } from './serializeSlice';
import { fillFields, renderTool } from './toolScreen';

const mockOnRender = jest.fn();

/** Wraps a component of components/ in a Profiler whose id is the component's `idProp`. */
function mockProfiledComponent(componentName: string, idProp: string) {
  const { Profiler } = jest.requireActual('react');
  const Component = jest.requireActual(`@/components/${componentName}`)[componentName];
  return {
    [componentName]: (props) => (
      <Profiler id={props[idProp]} onRender={(id) => mockOnRender(componentName, id)}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

// Every card, row, chip and header button has a Touchable, and every text field an AppTextInput.
jest.mock('@/components/Touchable', () => mockProfiledComponent('Touchable', 'label'));
jest.mock('@/components/AppTextInput', () => mockProfiledComponent('AppTextInput', 'label'));
jest.mock('@/components/ScreenHeader', () => mockProfiledComponent('ScreenHeader', 'title'));
jest.mock('@/components/ScreenLayout', () => mockProfiledComponent('ScreenLayout', 'title'));

/** Returns one Profiler id for each render of `componentName` that `action` causes. */
async function recordRenders(componentName: string, action: () => unknown): Promise<string[]> {
  await flushPendingWork();
  mockOnRender.mockClear();
  await action();
  await flushPendingWork();
  return mockOnRender.mock.calls.filter(([name]) => name === componentName).map(([, id]) => id);
}

describe('a character in a tool field', () => {
  it.each([
    { toolId: 'tip', label: 'Bill amount' },
    { toolId: 'bmi', label: 'Weight' },
    { toolId: 'price-comparison', label: 'Price 1' },
  ])('renders no field of $toolId but $label', async ({ toolId, label }) => {
    await renderTool(toolId);

    const actual = await recordRenders('AppTextInput', () => fillFields({ [label]: '71' }));

    expect(actual).toEqual([label]);
  });

  it('renders no mode chip', async () => {
    await renderTool('percentage');
    const modeLabel = 'X as % of Y';
    screen.getByRole('radio', { name: modeLabel });

    const actual = await recordRenders('Touchable', () => fillFields({ Value: '801' }));

    expect(actual).not.toContain(modeLabel);
  });

  it('does not render the header', async () => {
    await renderTool('percentage');

    const actual = await recordRenders('ScreenHeader', () => fillFields({ Value: '801' }));

    expect(actual).toEqual([]);
  });
});

describe('a character in search', () => {
  it.each([
    // The same nine cards.
    { query: 'area', expectedCards: [] },
    // Wire size, the last card, is removed.
    { query: 'loan', expectedCards: [] },
    // Tip & split, the second card, is removed, and the cards after it move.
    { query: 'tim', expectedCards: ['Time interval', 'Time zones', 'Astronomy'] },
  ])('renders only the changed cards to complete $query', async ({ query, expectedCards }) => {
    await renderApp({ route: '/tools' });
    fillFields({ 'Search tools': query.slice(0, -1) });

    const actual = await recordRenders('Touchable', () => fillFields({ 'Search tools': query }));

    expect(actual).toEqual(['Clear search', ...expectedCards]);
  });
});

describe('History with 500 entries', () => {
  const isHistoryRow = (label: string) => label.includes(' equals ');

  beforeEach(async () => {
    const entries = Array.from({ length: 500 }, (_, index) =>
      createHistoryEntry({ id: `entry-${index}`, createdAt: '2020-01-01T12:00:00.000Z' }),
    );
    const storage = createMemoryStorage({ 'persist:history': serializeSlice({ entries }) });
    await renderApp({ storage });
  });

  it('renders only the first window of rows when it opens', async () => {
    const actual = await recordRenders('Touchable', () => openTab('History'));

    expect(actual.filter(isHistoryRow)).toHaveLength(9);
  });

  it('renders only the new row after "="', async () => {
    await openTab('History');
    await openTab('Calculator');
    pressKeys('6', 'multiply', '7');

    const actual = await recordRenders('Touchable', () => pressKeys('equals'));

    expect(actual.filter(isHistoryRow)).toEqual([expect.stringContaining('equals 42')]);
  });

  it('renders no other mounted tab on a key press', async () => {
    for (const name of ['Tools', 'Favorites', 'History', 'Settings', 'Calculator']) {
      await openTab(name);
    }

    const actual = await recordRenders('ScreenLayout', () => pressKeys('7'));

    expect(actual).toEqual(['Calculator']);
  });
});
