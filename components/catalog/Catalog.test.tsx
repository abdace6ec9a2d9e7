import { screen } from '@testing-library/react-native';

import { flushPendingWork, renderApp } from '@/tests/renderApp';
import { fillFields, pressButton, selectOption } from '@/tests/toolScreen';

beforeEach(() => renderApp({ route: '/tools' }));

it('lists only the section of the chosen category', () => {
  selectOption('Health');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Tools',
    'Health',
  ]);
});

it('searches every category while one is chosen', () => {
  selectOption('Health');
  fillFields({ 'Search tools': 'gratuity' });
  expect(screen.getByTestId('tool-card')).toHaveAccessibleName('Tip & split');
});

it('shows the number of tools in a section', () => {
  fillFields({ 'Search tools': 'gratuity' });
  expect(screen.getByText('1 tool')).toBeOnTheScreen();
});

it('says so when no tool matches', () => {
  fillFields({ 'Search tools': 'xyzzy' });
  expect(screen.getByText('No tools found')).toBeOnTheScreen();
});

it('opens the unit converter on the quantity that the search names', async () => {
  fillFields({ 'Search tools': 'fahrenheit' });
  pressButton('Unit converter');
  await flushPendingWork();
  expect(screen.getByRole('radio', { name: 'Temperature' })).toBeChecked();
});
