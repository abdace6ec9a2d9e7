import { useToolInputs } from '@/hooks/useToolInputs';
import type { Tool } from '@/lib/catalog/tool';
import { DECIMAL_NOTATION } from '@/lib/units/describeConversion';

import { QuantityConverter } from './QuantityConverter';
import { QuantitySelector, type ConverterQuantity } from './QuantitySelector';

type UnitConverterProps = { tool: Tool; quantities: readonly ConverterQuantity[] };

/** The screen of every unit converter. It saves one ConversionInput under each quantity's id. */
export function UnitConverter({ tool, quantities }: UnitConverterProps) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(tool.id);
  const quantity = quantities.find(({ id }) => id === savedInputs.quantityId) ?? quantities[0];
  return (
    <QuantityConverter
      quantity={quantity}
      savedInput={savedInputs[quantity.id]}
      header={
        quantities.length > 1 && (
          <QuantitySelector
            quantities={quantities}
            value={quantity.id}
            onChange={(quantityId) => saveInputs({ quantityId })}
          />
        )
      }
      notation={DECIMAL_NOTATION}
      explanation="Every unit follows its exact definition. Numbers are rounded only for display."
      onChange={(input) => saveInputs({ [quantity.id]: input })}
      onReset={() => resetInputs([quantity.id])}
    />
  );
}
