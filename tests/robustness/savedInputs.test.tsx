import { act, screen } from '@testing-library/react-native';

import type { SavedInputs } from '@/hooks/useToolInputs';
import { saveToolValues, selectToolValues } from '@/store/toolInputsSlice';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { serializeSlice } from '@/tests/serializeSlice';
import { renderTool } from '@/tests/toolScreen';
import { TOOLS } from '@/tools/registry';

import { findInvalidScreenOutput } from './invalidOutput';
import { renderToolScreen } from './renderToolScreen';
import { listModes, listTypingActions } from './screenElements';

const WRONG_SHAPES = [null, -1.5, 'removed', [], [null], [[]], { texts: [7], text: 7 }];
const REMOVED_CITY = { name: 'Atlantis', zoneName: 'Atlantic/Removed' };
const REMOVED_ZONE_MESSAGE = /does not know the time zone Atlantic\/Removed/;

function renderWithSavedInputs(toolId: string, values: SavedInputs) {
  const entries = [{ toolId, values, updatedAt: '2027-01-08T09:30:00.000Z' }];
  const storage = createMemoryStorage({ 'persist:toolInputs': serializeSlice({ entries }) });
  return renderTool(toolId, { storage });
}

it.each<[string, string, SavedInputs, string | RegExp]>([
  ['percentage', 'mode', { modeId: 'removed' }, '12'],
  ['bmi', 'unit', { weight: { texts: ['5'], unitId: 'removed' } }, '22.9'],
  ['unit-conversion', 'quantity', { quantityId: 'removed' }, /1\.609344 km/],
  [
    'unit-conversion',
    'unit',
    {
      length: {
        unitIds: { from: 'removed', to: 'removed' },
        sourceSide: 'from',
        source: { texts: ['5'] },
      },
    },
    /1\.609344 km/,
  ],
  ['cooking', 'ingredient', { ingredientId: 'removed' }, /g per US cup/],
  ['purchasing-power', 'country', { target: 'removed' }, 'India'],
  [
    'currency',
    'currency',
    { conversion: { codes: { from: 'DEM', to: 'EUR' }, sourceSide: 'from', amountText: '5' } },
    /^100(\.00)? USD = /,
  ],
  ['currency', 'listed currency', { savedCodes: ['DEM', 'CHF'] }, /CHF/],
  ['time-zones', 'source zone', { sourceCity: REMOVED_CITY }, REMOVED_ZONE_MESSAGE],
  ['time-zones', 'target zone', { targetCities: [REMOVED_CITY] }, REMOVED_ZONE_MESSAGE],
])('opens %s when its saved %s no longer exists', async (toolId, _kind, values, expectedText) => {
  await renderWithSavedInputs(toolId, values);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

it.each(TOOLS)('renders $id with saved inputs of the wrong JSON shape', async (tool) => {
  const store = await renderToolScreen(tool);
  // A custom screen declares no fields, so typing reveals the names that it saves.
  await act(async () => listTypingActions(['2']).forEach((typeText) => typeText()));
  const savedNames = Object.keys(selectToolValues(store.getState(), tool.id));
  const fieldNames = listModes().flatMap(({ fields }) => Object.keys(fields));

  for (const shape of WRONG_SHAPES) {
    const values = Object.fromEntries(
      ['modeId', ...savedNames, ...fieldNames].map((name) => [name, shape]),
    );
    act(() => void store.dispatch(saveToolValues({ toolId: tool.id, values })));

    expect(await findInvalidScreenOutput()).toEqual([]);
  }
});
