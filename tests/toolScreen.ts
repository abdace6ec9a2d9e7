import { fireEvent, screen, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { flushPendingWork, renderApp } from './renderApp';

/** Starts the app on a tool's route. `options` are those of renderApp. */
export async function renderTool(toolId, options = {}) {
  const app = await renderApp({ route: `/tools/${toolId}`, ...options });
  await flushPendingWork();
  return app;
}

/** Replaces the text of each field, by label. */
export function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Presses a mode chip, a preset chip or a segment. */
export function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

/** Opens a picker and chooses an option, through the search field when the picker has one. */
export function pickOption(pickerLabel, optionName) {
  pressButton(pickerLabel);
  const searchField = screen.queryByLabelText('Search');
  if (searchField) fireEvent.changeText(searchField, optionName);
  fireEvent.press(
    within(screen.getByTestId('picker-options')).getByRole('radio', { name: optionName }),
  );
}

/** Returns the text of the primary result, tile or detail row that has `label`. */
export function getResultText(label) {
  const prefix = `${label}: `;
  const { props } = screen.getByLabelText(new RegExp(`^${prefix.replace(/[^\w ]/g, '\\$&')}`));
  return (props.accessibilityLabel ?? props['aria-label']).slice(prefix.length);
}

/** Returns the message under the field that the tool declares as `fieldName`. */
export function getFieldError(fieldName) {
  return within(screen.getByTestId(`field-${fieldName}`)).getByRole('alert').props.children;
}

/** Presses a copy button and returns the text on the clipboard. */
export async function copyToClipboard(buttonName = 'Copy result') {
  pressButton(buttonName);
  await flushPendingWork();
  return getStringAsync();
}
