import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import type { Field } from '@/components/form/field';
import { catchInputError } from '@/lib/InputError';
import { Decimal, type DecimalValue } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { INPUT_TEXTS, REQUIRED_TEXTS } from './inputTexts';
import { DEFAULT_DISPLAY_OPTIONS, getRunParameters } from './propertyOptions';
import { listPressActions, listTypingActions, type UserAction } from './screenElements';

export type FieldInputs = {
  /** Each option, each limit and each of REQUIRED_TEXTS, applied to the initial input. */
  requiredInputs: unknown[];
  validInputs: unknown[];
  allInputs: unknown[];
};

const EDIT_ROUND_COUNT = 2;
const LIMIT_FACTORS = ['1', `0.${'9'.repeat(30)}`, `1.${'0'.repeat(29)}1`];
const formatter = createDisplayFormatter(DEFAULT_DISPLAY_OPTIONS);

function isValidInput(field: Field<unknown>, input: unknown): boolean {
  return !catchInputError(() => field.parse(input, formatter)).error;
}

/** Returns the numbers at and beside the limits that the errors of `inputs` state. */
function listLimitTexts(field: Field<unknown>, inputs: unknown[]): string[] {
  const limits = new Set<string>();
  function recordLimit(limit: DecimalValue): string {
    limits.add(String(limit));
    return '';
  }

  const recordingFormatter = { ...formatter, formatExact: recordLimit, formatNumber: recordLimit };
  inputs.forEach((input) => catchInputError(() => field.parse(input, recordingFormatter)));
  return [...limits].flatMap((limit) =>
    LIMIT_FACTORS.map((factor) => Decimal.mul(limit, factor).toString()),
  );
}

/** Renders the control of `field` with `input`, and returns the inputs that one edit produces. */
async function recordEdits(field: Field<unknown>, input: unknown) {
  const recordedInputs: unknown[] = [];
  async function recordInputs(actions: UserAction[]) {
    await act(async () => actions.forEach((runAction) => runAction()));
    return recordedInputs.splice(0);
  }

  const onChange = (newInput: unknown) => void recordedInputs.push(newInput);
  screen.rerender(<>{field.render({ label: field.label, input, onChange })}</>);
  const typedInputs = await recordInputs(listTypingActions(INPUT_TEXTS));
  const extremeInputs = await recordInputs(listTypingActions(REQUIRED_TEXTS));
  const limitInputs = await recordInputs(listTypingActions(listLimitTexts(field, extremeInputs)));
  const pressedInputs = await recordInputs(listPressActions());
  // A button that changed nothing has opened a sheet.
  if (pressedInputs.length === 0) pressedInputs.push(...(await recordInputs(listPressActions())));
  return {
    requiredInputs: [...extremeInputs, ...limitInputs, ...pressedInputs],
    typedInputs: [...typedInputs, ...limitInputs],
    pressedInputs,
  };
}

/**
 * Returns inputs that a user can enter in `field`. An input with several parts (a unit, rows or
 * cells) is edited repeatedly, by pressing and typing in turn.
 */
export async function collectFieldInputs(field: Field<unknown>): Promise<FieldInputs> {
  const filterValid = (inputs: unknown[]) => inputs.filter((input) => isValidInput(field, input));
  let edits = await recordEdits(field, undefined);
  const { requiredInputs } = edits;
  const allInputs = [...edits.typedInputs, ...edits.pressedInputs];

  const hasSeveralParts = typeof allInputs[0] === 'object';
  const randomIndexes = hasSeveralParts
    ? fc.sample(fc.nat(), getRunParameters(EDIT_ROUND_COUNT))
    : [];
  for (const [roundIndex, randomIndex] of randomIndexes.entries()) {
    const candidates = roundIndex % 2 === 0 ? edits.pressedInputs : filterValid(edits.typedInputs);
    edits = await recordEdits(field, candidates[randomIndex % candidates.length]);
    allInputs.push(...edits.typedInputs, ...edits.pressedInputs);
  }
  return { requiredInputs, allInputs, validInputs: filterValid(allInputs) };
}
