import { MethodCard } from '@/components/results/MethodCard';
import { ResultBar } from '@/components/results/ResultBar';
import { ToolLayout } from '@/components/tool/ToolLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { Tool } from '@/lib/catalog/tool';
import { catchInputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import {
  convertSource,
  getOppositeSide,
  parseConversionInput,
  setUnitPair,
  swapSides,
  type ConversionInput,
} from '@/lib/units/conversionInput';
import { convertUnit } from '@/lib/units/convertUnit';
import { formatEquation, formatFormula, formatSteps } from '@/lib/units/describeConversion';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import { getUnit } from '@/lib/units/unit';

import { ConverterCard } from './ConverterCard';
import { EquivalentList } from './EquivalentList';
import { QuantitySelector, type ConverterQuantity } from './QuantitySelector';
import { UnitConverterSide } from './UnitConverterSide';

type UnitConverterProps = { tool: Tool; quantities: readonly ConverterQuantity[] };

/** The screen of every unit converter. It saves one ConversionInput under each quantity's id. */
export function UnitConverter({ tool, quantities }: UnitConverterProps) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(tool.id);
  const formatter = useNumberFormatter();
  const copyText = useCopyText();

  const quantity = quantities.find(({ id }) => id === savedInputs.quantityId) ?? quantities[0];
  const input = parseConversionInput(savedInputs[quantity.id], quantity);
  const { unitIds, sourceSide } = input;
  const sourceUnit = getUnit(quantity, unitIds[sourceSide]);
  const resultUnit = getUnit(quantity, unitIds[getOppositeSide(sourceSide)]);
  const { value, error } = catchInputError(() => convertSource(input, quantity, sourceUnit));
  const summary = error ? error.message : formatEquation(value, sourceUnit, resultUnit, formatter);
  useAnnouncement(summary);

  function saveInput(newInput: ConversionInput) {
    saveInputs({ [quantity.id]: newInput });
  }

  function buildClipboardText(clipboardFormatter: NumberFormatter): string {
    const result = convertSource(input, quantity, resultUnit);
    return resultUnit.parts
      ? formatMeasurement(result, resultUnit, clipboardFormatter)
      : clipboardFormatter.formatNumber(result);
  }

  const sideProps = { quantity, input, error: error?.message, onChange: saveInput };
  return (
    <ToolLayout
      header={
        quantities.length > 1 && (
          <QuantitySelector
            quantities={quantities}
            value={quantity.id}
            onChange={(quantityId) => saveInputs({ quantityId })}
          />
        )
      }
      resultPanel={null}
      resultBar={<ResultBar item={{ label: quantity.name, value: summary }} />}
      inputs={
        <ConverterCard
          fromSide={<UnitConverterSide side="from" {...sideProps} />}
          toSide={<UnitConverterSide side="to" {...sideProps} />}
          equation={error ? undefined : summary}
          onSwap={() => saveInput(swapSides(input, quantity))}
          onCopy={() => copyText(buildClipboardText)}
          onReset={() => resetInputs([quantity.id])}
        />
      }
      details={
        <>
          {value && (
            <EquivalentList
              title="In other units"
              equivalents={quantity.units
                .filter(({ id }) => id !== unitIds.from)
                .map((unit) => ({
                  id: unit.id,
                  name: unit.name,
                  text: formatMeasurement(convertUnit(value, sourceUnit, unit), unit, formatter),
                }))}
              targetId={unitIds.to}
              onSelectTarget={(to) => saveInput(setUnitPair(input, quantity, { ...unitIds, to }))}
            />
          )}
          <MethodCard
            formula={formatFormula(sourceUnit, resultUnit, formatter)}
            steps={value && formatSteps(value, sourceUnit, resultUnit, formatter)}
            explanation="Every unit follows its exact definition. Numbers are rounded only for display."
          />
        </>
      }
    />
  );
}
