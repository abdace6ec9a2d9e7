import type { ReactNode } from 'react';

import { MethodCard } from '@/components/results/MethodCard';
import { ResultBar } from '@/components/results/ResultBar';
import { ToolLayout } from '@/components/tool/ToolLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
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
import { formatFormula, formatSteps, type Notation } from '@/lib/units/describeConversion';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import { getUnit, type Quantity } from '@/lib/units/unit';

import { ConverterCard, TO_AMOUNT_OFFSET } from './ConverterCard';
import { EquivalentList } from './EquivalentList';
import { UnitConverterSide, type RenderShortcuts } from './UnitConverterSide';

type QuantityConverterProps = {
  quantity: Quantity;
  /** A ConversionInput from storage. An invalid one is replaced by the quantity's example. */
  savedInput: unknown;
  header: ReactNode;
  notation: Notation;
  explanation: string;
  renderShortcuts?: RenderShortcuts;
  onChange: (input: ConversionInput) => void;
  onReset: () => void;
};

/** Converts between the units of one quantity: the card, the value in other units and the method. */
export function QuantityConverter({
  quantity,
  savedInput,
  header,
  notation,
  explanation,
  renderShortcuts,
  onChange,
  onReset,
}: QuantityConverterProps) {
  const formatter = useNumberFormatter();
  const copyText = useCopyText();

  const input = parseConversionInput(savedInput, quantity);
  const { unitIds, sourceSide } = input;
  const sourceUnit = getUnit(quantity, unitIds[sourceSide]);
  const resultUnit = getUnit(quantity, unitIds[getOppositeSide(sourceSide)]);
  const { value, error } = catchInputError(() => convertSource(input, quantity, sourceUnit));
  const summary = error
    ? error.message
    : notation.formatEquation(value, sourceUnit, resultUnit, formatter);
  useAnnouncement(summary);

  function buildClipboardText(clipboardFormatter: NumberFormatter): string {
    const result = convertSource(input, quantity, resultUnit);
    return resultUnit.parts
      ? formatMeasurement(result, resultUnit, clipboardFormatter)
      : clipboardFormatter.formatNumber(result);
  }

  const sideProps = { quantity, input, error: error?.message, onChange };
  return (
    <ToolLayout
      header={header}
      primaryValueOffset={TO_AMOUNT_OFFSET}
      resultBar={<ResultBar item={{ label: quantity.name, value: summary }} />}
      inputs={
        <ConverterCard
          fromSide={
            <UnitConverterSide side="from" {...sideProps} renderShortcuts={renderShortcuts} />
          }
          toSide={<UnitConverterSide side="to" {...sideProps} />}
          equation={error ? undefined : summary}
          onSwap={() => onChange(swapSides(input, quantity))}
          onCopy={() => copyText(buildClipboardText)}
          onReset={onReset}
        />
      }
      details={
        value && (
          <EquivalentList
            title="In other units"
            equivalents={quantity.units
              .filter(({ id }) => id !== unitIds.from)
              .map((unit) => ({
                id: unit.id,
                name: unit.name,
                text: notation.formatMeasurement(
                  convertUnit(value, sourceUnit, unit),
                  unit,
                  formatter,
                ),
              }))}
            targetId={unitIds.to}
            onSelectTarget={(to) => onChange(setUnitPair(input, quantity, { ...unitIds, to }))}
          />
        )
      }
      method={
        <MethodCard
          formula={formatFormula(sourceUnit, resultUnit, formatter)}
          steps={value && formatSteps(value, sourceUnit, resultUnit, formatter)}
          explanation={explanation}
        />
      }
    />
  );
}
