import { fireEvent, screen } from '@testing-library/react-native';

import { renderTool } from '@/tests/toolScreen';

/** Returns the mock of the native input's setSelection. */
function focusField(label: string) {
  const setSelection = jest.fn();
  fireEvent(screen.getByLabelText(label), 'focus', { currentTarget: { setSelection } });
  return setSelection;
}

it('selects the text of a number field on focus', async () => {
  await renderTool('tip');
  expect(focusField('Bill amount')).toHaveBeenCalledWith(0, 5);
});

it('leaves off the native selectTextOnFocus, which selects again after a layout', async () => {
  await renderTool('tip');
  expect(screen.getByLabelText('Bill amount')).toHaveProp('selectTextOnFocus', false);
});

it('does not select the text of a list field on focus', async () => {
  await renderTool('statistics');
  expect(focusField('Values')).not.toHaveBeenCalled();
});
