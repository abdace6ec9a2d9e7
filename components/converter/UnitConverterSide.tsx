import type { ReactNode } from 'react';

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

/** Angle marks are too small to tell apart at the end of a box. */
const BOX_SYMBOLS: Record<string, string> = { '°': 'deg', '′': 'min', '″': 'sec' };

/** Renders controls that edit the text of a one-box amount, such as fraction chips. */
export type RenderShortcuts = (text: string, onChangeText: (text: string) => void) => ReactNode;

type UnitConverterSideProps = {
  side: Side;
  quantity: Quantity;
  input: ConversionInput;
  /** The error of the source. Only the source side shows it. */
  error: string | undefined;
  renderShortcuts?: RenderShortcuts;
  onChange: (input: ConversionInput) => void;
};

export function UnitConverterSide({
  side,
  quantity,
  input,
  error,
  renderShortcuts,
  onChange,
}: UnitConverterSideProps) {
  const { decimals } = useAppSelector(selectDisplayOptions);
  const label = SIDE_LABELS[side];
  const unit = getUnit(quantity, input.unitIds[side]);
  const isSource = side === input.sourceSide;
  const texts = getSideTexts(input, quantity, side, decimals);

  function changeTexts(newTexts: string[]) {
    onChange({ ...input, sourceSide: side, source: { texts: newTexts } });
  }

  return (
    <ConverterSide
      label={label}
      picker={{
        label: `${label} unit`,
        options: quantity.units.map(createUnitOption),
        value: unit.id,
        onChange: (unitId) => onChange(changeSideUnit(input, quantity, side, unitId)),
      }}
      symbols={getUnitParts(unit).map(({ symbol }) => BOX_SYMBOLS[symbol] ?? symbol)}
      texts={texts}
      isResult={!isSource}
      isSigned={quantity.isSigned}
      error={isSource ? error : undefined}
      onChangeTexts={changeTexts}
    >
      {renderShortcuts?.(texts[0], (text) => changeTexts([text]))}
    </ConverterSide>
  );
}
