import { createCookingQuantity } from '@/lib/cooking/cookingQuantity';
import { INGREDIENTS, type Ingredient } from '@/lib/cooking/ingredients';
import { InputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import type { ConversionInput } from '@/lib/units/conversionInput';
import { convertUnit } from '@/lib/units/convertUnit';
import { formatSource } from '@/lib/units/describeConversion';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import { parsePartTexts } from '@/lib/units/measurement';
import type { Quantity, Unit } from '@/lib/units/unit';

import type { ConversionAnswer } from './searchAnswer';
import type { UnitPair } from './selectUnitPair';

/** The quantities that have a tool with their own id. The unit converter has all others. */
const QUANTITY_TOOL_IDS = ['data-storage', 'time', 'force', 'torque', 'angle', 'acceleration'];

/** Notes by unit id, for the units whose name or symbol people also use for another unit. */
const AMBIGUITY_NOTES: Partial<Record<string, string>> = {
  calorie: 'For food calories, type kcal.',
  grain: 'For grams, type g.',
  nanometer: 'For nautical miles, type nmi.',
};

function formatConversion(texts: string[], from: Unit, to: Unit, formatter: NumberFormatter) {
  const value = parsePartTexts(texts, from);
  return {
    title: `${from.name} to ${to.name}`,
    sourceText: formatSource(value, from, formatter),
    resultText: formatMeasurement(convertUnit(value, from, to), to, formatter),
  };
}

function createConversionInput(texts: string[], from: Unit, to: Unit): ConversionInput {
  return { unitIds: { from: from.id, to: to.id }, sourceSide: 'from', source: { texts } };
}

/** Converts between two units of one quantity. */
export function buildUnitAnswer(
  numberTexts: string[],
  { from, to }: UnitPair,
  formatter: NumberFormatter,
): ConversionAnswer {
  const quantityId = from.quantity.id;
  return {
    kind: 'conversion',
    ...formatConversion(numberTexts, from.unit, to.unit, formatter),
    note: AMBIGUITY_NOTES[from.unit.id] ?? AMBIGUITY_NOTES[to.unit.id],
    toolId: QUANTITY_TOOL_IDS.includes(quantityId) ? quantityId : 'unit-conversion',
    toolInputs: {
      quantityId,
      [quantityId]: createConversionInput(numberTexts, from.unit, to.unit),
    },
  };
}

function requireCookingUnit(cookingQuantity: Quantity, unit: Unit): Unit {
  const cookingUnit = cookingQuantity.units.find(({ id }) => id === unit.id);
  if (cookingUnit) return cookingUnit;
  throw new InputError(
    `Weight and volume convert only in kitchen units, and ${unit.name} isn't one`,
  );
}

/** Converts between a weight and a volume. Without `ingredient` the answer has no number. */
export function buildCookingAnswer(
  numberTexts: string[],
  pair: UnitPair,
  ingredient: Ingredient | undefined,
  formatter: NumberFormatter,
): ConversionAnswer {
  // Every ingredient has the same units, so any one validates the input.
  const quantity = createCookingQuantity(ingredient ?? INGREDIENTS[0]);
  const from = requireCookingUnit(quantity, pair.from.unit);
  const to = requireCookingUnit(quantity, pair.to.unit);
  const toolInputs = { [quantity.id]: createConversionInput(numberTexts, from, to) };
  const answer: ConversionAnswer = {
    kind: 'conversion',
    ...formatConversion(numberTexts, from, to, formatter),
    toolId: 'cooking',
    toolInputs,
  };
  if (!ingredient) {
    return {
      ...answer,
      resultText: `? ${to.symbol}`,
      note: 'It depends on the ingredient. Tap to choose one.',
    };
  }
  return {
    ...answer,
    note: ingredient.name,
    toolInputs: { ...toolInputs, ingredientId: ingredient.id },
  };
}
