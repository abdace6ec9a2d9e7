import { ChipPicker } from '@/components/ChipPicker';
import { QuantityConverter } from '@/components/converter/QuantityConverter';
import { PresetChips } from '@/components/form/PresetChips';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { createCookingQuantity } from '@/lib/cooking/cookingQuantity';
import { INGREDIENTS, restoreIngredient } from '@/lib/cooking/ingredients';
import { toggleFraction } from '@/lib/cooking/kitchenFraction';
import { KITCHEN_NOTATION } from '@/lib/cooking/kitchenNotation';

const INGREDIENT_OPTIONS = INGREDIENTS.map(({ id, name, aliases }) => ({
  value: id,
  label: name,
  keywords: aliases,
}));

const FRACTION_OPTIONS = ['¼', '⅓', '½', '⅔', '¾'].map((glyph) => ({ value: glyph, label: glyph }));

/** The number pad has no slash, so fractions are entered with chips. */
function renderFractionChips(text: string, onChangeText: (text: string) => void) {
  return (
    <PresetChips
      label="Fraction"
      options={FRACTION_OPTIONS}
      value={text.slice(-1)}
      onChange={(glyph) => onChangeText(toggleFraction(text, glyph))}
    />
  );
}

export default function CookingScreen({ tool }: ToolScreenProps) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(tool.id);
  const { formatNumber } = useNumberFormatter();
  const ingredient = restoreIngredient(savedInputs.ingredientId);
  const quantity = createCookingQuantity(ingredient);
  return (
    <QuantityConverter
      quantity={quantity}
      savedInput={savedInputs[quantity.id]}
      header={
        <ChipPicker
          label="Ingredient"
          listLabel="All ingredients"
          options={INGREDIENT_OPTIONS}
          value={ingredient.id}
          onChange={(ingredientId) => saveInputs({ ingredientId })}
        />
      }
      notation={KITCHEN_NOTATION}
      explanation={`${ingredient.name}: about ${formatNumber(ingredient.gramsPerUsCup, 0)} g per US cup (USDA). The real weight depends on how the cup is filled. Australian and modern UK recipes use the metric cup and spoons, except for the Australian tablespoon of 20 mL.`}
      renderShortcuts={renderFractionChips}
      onChange={(input) => saveInputs({ [quantity.id]: input })}
      onReset={() => resetInputs([quantity.id, 'ingredientId'])}
    />
  );
}
