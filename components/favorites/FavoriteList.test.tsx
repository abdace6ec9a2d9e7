import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { renderApp } from '@/tests/renderApp';
import { serializeFavorites } from '@/tests/serializeFavorites';

function renderFavorites(toolIds) {
  const storage = createMemoryStorage({ 'persist:favorites': serializeFavorites(toolIds) });
  return renderApp({ route: '/favorites', storage });
}

function getRowNames() {
  return screen.getAllByTestId('favorite-row').map(({ props }) => props.accessibilityLabel);
}

function performAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('leaves out a favorite with an unknown tool id', async () => {
  await renderFavorites(['removed-tool', 'bmi']);
  expect(getRowNames()).toEqual(['BMI']);
});

it('moves a favorite with an accessibility action', async () => {
  await renderFavorites(['bmi', 'removed-tool', 'ohms-law']);
  performAction('BMI', 'moveDown');
  expect(getRowNames()).toEqual(["Ohm's law", 'BMI']);
});

it('keeps the first favorite first when it is moved up', async () => {
  await renderFavorites(['bmi', 'ohms-law']);
  performAction('BMI', 'moveUp');
  expect(getRowNames()).toEqual(['BMI', "Ohm's law"]);
});
