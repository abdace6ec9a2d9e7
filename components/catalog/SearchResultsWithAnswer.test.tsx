import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { flushPendingWork, renderApp } from '@/tests/renderApp';
import { fillFields, getResultText, pressButton } from '@/tests/toolScreen';

async function enterQuery(query: string) {
  fillFields({ 'Search tools': query });
  await flushPendingWork();
}

async function openAnswer(query: string) {
  await enterQuery(query);
  pressButton(/ = /);
  await flushPendingWork();
}

beforeEach(() => renderApp({ route: '/tools' }));

it('shows the answer with both units in full', async () => {
  await enterQuery('12 ft to m');
  expect(screen.getByTestId('search-answer')).toHaveAccessibleName(
    '12 ft = 3.6576 m. Foot to Meter',
  );
});

it('announces the answer', async () => {
  await enterQuery('2 km to m');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '2 km = 2,000 m. Kilometer to Meter',
    ),
  );
});

it('hides "No tools found" before and after the answer loads', async () => {
  fillFields({ 'Search tools': '12 ft to m' });
  expect(screen.queryByText('No tools found')).toBeNull();
  await flushPendingWork();
  expect(screen.queryByText('No tools found')).toBeNull();
});

it('shows "No tools found" for several words that are no conversion', async () => {
  await enterQuery('12 xyzzy to m');
  expect(screen.getByText('No tools found')).toBeOnTheScreen();
});

it('names the cause of an impossible conversion', async () => {
  await enterQuery('-300 c to f');
  expect(screen.getByText('That is below absolute zero')).toBeOnTheScreen();
});

it.each([
  ['212f in c', '212 °F = 100 °C'],
  ['5 ft 9 in to cm', '5 ft 9 in = 175.26 cm'],
  ['1,5 gb to mb', '1.5 GB = 1,500 MB'],
  ['2 cups sugar to g', '2 US cup = 400 g'],
  ['2.5k gbp to jpy', '2,500 GBP = '],
])('opens the converter on "%s"', async (query, expected) => {
  await openAnswer(query);
  expect(getResultText('Result')).toContain(expected);
});
