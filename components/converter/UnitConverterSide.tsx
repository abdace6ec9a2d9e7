import { createUnitOption } from '@/components/form/createUnitOption';
import { getUnitParts } from '@/lib/units/compoundUnit';
import {
  changeSideUnit,
  getSideTexts,
  type ConversionInput,
  type Side,
} from '@/lib/units/conversionInput';
import { getUnit, type Quantity } from '@/lib/units/unit';
import { useAppSelector } from '@/store/hooks';
import { selectDisplayOptions } from '@/store/settingsSlice';

import { ConverterSide } from './ConverterSide';

const SIDE_LABELS: Record<Side, string> = { from: 'From', to: 'To' };

type UnitConverterSideProps = {
  side: Side;
  quantity: Quantity;
  input: ConversionInput;
  /** The error of the source. Only the source side shows it. */
  error: string | undefined;
  onChange: (input: ConversionInput) => void;
};

export function UnitConverterSide({
  side,
  quantity,
  input,
  error,
  onChange,
}: UnitConverterSideProps) {
  const { decimals } = useAppSelector(selectDisplayOptions);
  const label = SIDE_LABELS[side];
  const unit = getUnit(quantity, input.unitIds[side]);
  const isSource = side === input.sourceSide;
  return (
    <ConverterSide
      label={label}
      picker={{
        label: `${label} unit`,
        options: quantity.units.map(createUnitOption),
        value: unit.id,
        onChange: (unitId) => onChange(changeSideUnit(input, quantity, side, unitId)),
      }}
      symbols={getUnitParts(unit).map(({ symbol }) => symbol)}
      texts={getSideTexts(input, quantity, side, decimals)}
      isResult={!isSource}
      isSigned={quantity.isSigned}
      error={isSource ? error : undefined}
      onChangeTexts={(texts) => onChange({ ...input, sourceSide: side, source: { texts } })}
    />
  );
}
