import { screen, within } from '@testing-library/react-native';

import { copyToClipboard, fillFields, pressButton, renderTool } from '@/tests/toolScreen';

/** Its size chart has 22 rows, from 215 to 320 mm. */
const TOOL_ID = 'shoe-size';

it('shows 12 rows inline', async () => {
  await renderTool(TOOL_ID);
  expect(screen.getAllByTestId('table-row')).toHaveLength(12);
});

it('includes the highlighted row in the inline rows', async () => {
  await renderTool(TOOL_ID);
  fillFields({ 'Foot length': '320' });
  expect(screen.getAllByTestId('table-row')[11]).toBeSelected();
});

it('opens every row in a full-screen list', async () => {
  await renderTool(TOOL_ID);
  pressButton('Show all 22 rows');
  expect(within(screen.getByTestId('full-table')).getAllByTestId('table-row')).toHaveLength(22);
});

it('closes the full-screen list', async () => {
  await renderTool(TOOL_ID);
  pressButton('Show all 22 rows');
  pressButton('Close');
  expect(screen.queryByTestId('full-table')).toBeNull();
});

it('copies the header and every row', async () => {
  await renderTool(TOOL_ID);
  expect((await copyToClipboard('Copy table')).split('\n')).toHaveLength(23);
});

it('copies tab-separated cells in the number format', async () => {
  await renderTool(TOOL_ID, { locale: { decimalSeparator: ',' } });
  const lines = (await copyToClipboard('Copy table')).split('\n');
  expect(lines.slice(0, 2)).toEqual(['Foot (mm)\tEU\tUK\tUS', '215\t34\t2,5\t3,5']);
});
