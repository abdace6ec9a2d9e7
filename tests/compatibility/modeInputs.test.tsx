import { renderToolScreen } from '@/tests/robustness/renderToolScreen';
import { listModes } from '@/tests/robustness/screenElements';
import { findTool } from '@/tools/registry';

// One saved input for each field of each released mode, keyed by <tool id>/<mode id>.
import releasedInputs from './modeInputs.v1.json';

it.each(Object.entries(releasedInputs))('%s restores its released inputs', async (key, inputs) => {
  const [toolId, modeId] = key.split('/');
  await renderToolScreen(findTool(toolId));
  const { fields } = listModes().find(({ id }) => id === modeId);

  const restoredEntries = Object.entries(inputs).map(([name, input]) => [
    name,
    fields[name]?.restoreInput(input),
  ]);

  expect(Object.fromEntries(restoredEntries)).toEqual(inputs);
});
