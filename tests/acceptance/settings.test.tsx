import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, renderApp, restartApp } from '@/tests/renderApp';
import { selectOption } from '@/tests/toolScreen';

const LIGHT_THEME_TEXT = { color: '#0B1120' };
const DARK_THEME_TEXT = { color: '#F0F4FF' };

function pressControl(role: string, name: string, pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    fireEvent.press(screen.getByRole(role, { name }));
  }
}

describe('acceptance check 11: theme', () => {
  it('follows the system by default', async () => {
    await renderApp({ route: '/settings' });

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it.each([
    ['Calculator', '/'],
    ['Tools', '/tools'],
    ['Favorites', '/favorites'],
    ['History', '/history'],
    ['Settings', '/settings'],
  ])('renders the mounted %s tab dark as soon as Dark is chosen', async (tabName, route) => {
    await renderApp({ route });
    expect(screen.getByRole('heading', { name: tabName })).toHaveStyle(LIGHT_THEME_TEXT);

    await openTab('Settings');
    selectOption('Dark');
    pressControl('tab', tabName);

    expect(screen.getByRole('heading', { name: tabName })).toHaveStyle(DARK_THEME_TEXT);
  });
});

describe('decimal places', () => {
  it.each([
    ['Fewer decimal places', 6, '3.1416'],
    ['Fewer decimal places', 11, '3'],
    ['More decimal places', 1, '3.14159265359'],
  ])('"%s" pressed %i times shows π as %s', async (buttonName, pressCount, expected) => {
    await renderApp({ route: '/settings' });

    pressControl('button', buttonName, pressCount);

    expect(screen.getByText(`π is shown as ${expected}`)).toBeOnTheScreen();
  });

  it('stops at 12', async () => {
    await renderApp({ route: '/settings' });

    pressControl('button', 'More decimal places', 3);

    expect(screen.getByText('12 places')).toBeOnTheScreen();
  });
});

it('shows the example in the chosen number format', async () => {
  await renderApp({ route: '/settings' });

  selectOption('1.234,56');

  expect(screen.getByText('π is shown as 3,1415926536')).toBeOnTheScreen();
});

it("selects the device's number format by default", async () => {
  await renderApp({ route: '/settings', locale: { decimalSeparator: ',' } });

  expect(screen.getByRole('radio', { name: '1.234,56' })).toBeChecked();
});

it.each([
  ['radio', 'Dark', true],
  ['radio', '1.234,56', true],
  ['radio', 'Radians', true],
  ['switch', 'Haptics', false],
])('keeps a change of the %s "%s" after a restart', async (role, name, checked) => {
  const { storage } = await renderApp({ route: '/settings' });
  pressControl(role, name);

  await restartApp({ route: '/settings', storage });

  expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
});

it('shows the privacy statement', async () => {
  await renderApp({ route: '/settings' });

  expect(screen.getByText('No data leaves your device')).toBeOnTheScreen();
});
