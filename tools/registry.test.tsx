import { screen } from '@testing-library/react-native';

import { copyToClipboard, renderTool } from '@/tests/toolScreen';

import { TOOLS } from './registry';

const RESULT_TOOL_IDS = TOOLS.map(({ id }) => id).filter((id) => id !== 'periodic-table');

it.each(RESULT_TOOL_IDS)('opens %s through its route with a result to copy', async (toolId) => {
  await renderTool(toolId);
  expect(await copyToClipboard()).toMatch(/\w/);
});

it('opens periodic-table through its route with its elements', async () => {
  await renderTool('periodic-table');
  expect(screen.getByText('Fe')).toBeOnTheScreen();
});
