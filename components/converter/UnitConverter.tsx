import { useMemo } from 'react';

import { ChipPicker } from '@/components/ChipPicker';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { IconName, Tool } from '@/lib/catalog/tool';
import { DECIMAL_NOTATION } from '@/lib/units/describeConversion';
import { listUnitSpellings } from '@/lib/units/findQuantity';
import type { Quantity } from '@/lib/units/unit';

import { QuantityConverter } from './QuantityConverter';

export type ConverterQuantity = Quantity & { icon?: IconName };

type UnitConverterProps = { tool: Tool; quantities: readonly ConverterQuantity[] };

function createQuantityOption(quantity: ConverterQuantity) {
  const { id, name, icon } = quantity;
  return { value: id, label: name, icon, keywords: listUnitSpellings(quantity) };
}

/** The screen of every unit converter. It saves one ConversionInput under each quantity's id. */
export function UnitConverter({ tool, quantities }: UnitConverterProps) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(tool.id);
  const quantity = quantities.find(({ id }) => id === savedInputs.quantityId) ?? quantities[0];
  const options = useMemo(() => quantities.map(createQuantityOption), [quantities]);
  return (
    <QuantityConverter
      quantity={quantity}
      savedInput={savedInputs[quantity.id]}
      header={
        quantities.length > 1 && (
          <ChipPicker
            label="Quantity"
            listLabel="All quantities"
            options={options}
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
