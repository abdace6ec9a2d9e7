import { screen } from '@testing-library/react-native';

import { flushPendingWork, openTab, renderApp } from '@/tests/renderApp';
import { fillFields, pressButton } from '@/tests/toolScreen';

async function toggleBmiStar(starLabel) {
  pressButton('BMI');
  await flushPendingWork();
  pressButton(starLabel);
  pressButton('Back');
}

async function starBmiAndOpenFavorites() {
  await renderApp({ route: '/tools' });
  fillFields({ 'Search tools': 'bmi' });
  await toggleBmiStar('Add to favorites');
  await openTab('Favorites');
}

describe('favorites', () => {
  it('lists BMI after it is starred on its screen', async () => {
    await starBmiAndOpenFavorites();

    expect(screen.getByTestId('favorite-row')).toHaveAccessibleName('BMI');
  });

  it('shows the empty message after the only favorite is unstarred', async () => {
    await starBmiAndOpenFavorites();

    await toggleBmiStar('Remove from favorites');

    expect(screen.getByText('Star a tool to pin it here')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('lists Ohm\'s law, then only keyword matches, for "ohm"', async () => {
    await renderApp({ route: '/tools' });

    fillFields({ 'Search tools': 'ohm' });

    const names = screen.getAllByTestId('tool-card').map((card) => card.props.accessibilityLabel);
    expect(names).toEqual(["Ohm's law", 'Unit converter']);
  });
});
