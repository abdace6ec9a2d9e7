import { runInNewContext } from 'node:vm';

import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import type { ToolMode } from '@/components/form/toolMode';
import type { SavedInputs } from '@/hooks/useToolInputs';
import type { DisplayOptions } from '@/lib/number/formatDecimal';
import {
  createClipboardFormatter,
  createDisplayFormatter,
  type NumberFormatter,
} from '@/lib/number/numberFormatter';
import type { AppStore } from '@/store/createStore';
import { updateSettings } from '@/store/settingsSlice';
import { TOOLS } from '@/tools/registry';

import { INPUT_TEXTS } from './inputTexts';
import { findInvalidOutput, findInvalidScreenOutput } from './invalidOutput';
import { createModeInputs } from './modeInputs';
import {
  DEFAULT_DISPLAY_OPTIONS,
  displayOptionsArbitrary,
  getRunParameters,
} from './propertyOptions';
import { renderToolScreen } from './renderToolScreen';
import { listModes, listPressActions, listTypingActions } from './screenElements';

const TEXT_RUN_COUNT = 30;
const RENDER_RUN_COUNT = 2;
const CUSTOM_SCREEN_RUN_COUNT = 4;
const HANG_TIMEOUT_MS = 120_000;

type ModeInputs = Awaited<ReturnType<typeof createModeInputs>>;

/** Unlike Jest's timeout, this one interrupts synchronous code. */
function runWithTimeout(callback: () => void): void {
  runInNewContext('callback()', { callback }, { timeout: HANG_TIMEOUT_MS });
}

function expectValidText(mode: ToolMode, inputs: SavedInputs, formatter: NumberFormatter): void {
  const { result, formError, fieldErrors } = mode.evaluate(inputs, formatter);
  const resultTexts = { ...result, content: null, primaryContent: null };

  expect(result?.primary.value ?? formError ?? Object.values(fieldErrors)[0]).toBeTruthy();
  expect(findInvalidOutput([resultTexts, formError, fieldErrors])).toEqual([]);
}

/** Checks the shown and the copied text. It renders nothing, so it affords many runs. */
function checkResultText(mode: ToolMode, { requiredInputs, inputsArbitrary }: ModeInputs): void {
  const property = fc.property(
    inputsArbitrary,
    displayOptionsArbitrary,
    fc.boolean(),
    (inputs, options, isCopied) => {
      const createFormatter = isCopied ? createClipboardFormatter : createDisplayFormatter;
      expectValidText(mode, inputs, createFormatter(options));
    },
  );
  const examples = requiredInputs.map((inputs): [SavedInputs, DisplayOptions, boolean] => [
    inputs,
    DEFAULT_DISPLAY_OPTIONS,
    false,
  ]);
  const parameters = getRunParameters(TEXT_RUN_COUNT);
  const numRuns = examples.length + parameters.numRuns;
  runWithTimeout(() => fc.assert(property, { ...parameters, examples, numRuns }));
}

/** Checks the rendered charts, diagrams and tables. */
async function checkResultContent(
  mode: ToolMode,
  { inputsArbitrary }: ModeInputs,
  store: AppStore,
): Promise<void> {
  const property = fc.asyncProperty(
    inputsArbitrary,
    displayOptionsArbitrary,
    fc.nat(360),
    async (inputs, options, touchX) => {
      const { result } = mode.evaluate(inputs, createDisplayFormatter(options));
      if (!result?.content && !result?.primaryContent) return;
      act(() => {
        store.dispatch(updateSettings(options));
        screen.rerender(
          <>
            {result.primaryContent}
            {result.content}
          </>,
        );
      });
      expect(await findInvalidScreenOutput(touchX)).toEqual([]);
    },
  );
  await fc.assert(property, { ...getRunParameters(RENDER_RUN_COUNT), endOnFailure: true });
}

/** Each run continues from the state that the previous run left. */
async function checkCustomScreen(store: AppStore): Promise<void> {
  await fc.assert(
    fc.asyncProperty(displayOptionsArbitrary, fc.nat(), async (options, randomIndex) => {
      for (const listActions of [() => listTypingActions(INPUT_TEXTS), listPressActions]) {
        const actions = listActions();
        await act(async () => {
          actions[randomIndex % actions.length]();
          store.dispatch(updateSettings(options));
        });
        expect(await findInvalidScreenOutput()).toEqual([]);
      }
    }),
    { ...getRunParameters(CUSTOM_SCREEN_RUN_COUNT), endOnFailure: true },
  );
}

it.each(TOOLS)('$id gives a result or a message for any input', async (tool) => {
  const store = await renderToolScreen(tool);
  const modes = listModes();

  if (modes.length === 0) await checkCustomScreen(store);
  for (const mode of modes) {
    const modeInputs = await createModeInputs(mode);
    checkResultText(mode, modeInputs);
    await checkResultContent(mode, modeInputs, store);
  }
});
