import * as v from 'valibot';

import type { Option } from '@/components/option';
import type { Decimal } from '@/lib/number/decimal';
import { allowsNegativeValues, type NumberRange } from '@/lib/number/numberRange';

import { createField, type Field, type FieldWidth } from '../field';
import { NumberControl } from '../NumberControl';
import { parseNumberOfKind, type NumberKind } from '../numberKind';
import { UnitPicker } from '../UnitPicker';

type UnitChoice<UnitId extends string> = Option<UnitId> &
  NumberRange & { symbol: string; kind: NumberKind };

type UnitChoiceFieldOptions<UnitId extends string> = {
  label: string;
  /** The field opens on the first unit. */
  units: readonly UnitChoice<UnitId>[];
  initialValue?: string;
  presets?: Partial<Record<NoInfer<UnitId>, readonly string[]>>;
  width?: FieldWidth;
};

/**
 * A number whose units are no physical quantity, such as an amount or a percent, or months or years.
 * Each unit has its own limits, and the tool converts the value.
 */
export function createUnitChoiceField<const UnitId extends string>({
  label,
  units,
  initialValue = '',
  presets,
  width,
}: UnitChoiceFieldOptions<UnitId>): Field<{ value: Decimal; unitId: UnitId }> {
  const findUnit = (unitId: UnitId) => units.find(({ value }) => value === unitId) ?? units[0];

  return createField<{ text: string; unitId: UnitId }, { value: Decimal; unitId: UnitId }>({
    label,
    width,
    inputSchema: v.object({
      text: v.string(),
      unitId: v.picklist(units.map(({ value }) => value)),
    }),
    getInitialInput: () => ({ text: initialValue, unitId: units[0].value }),
    parseInput({ text, unitId }, formatter) {
      const unit = findUnit(unitId);
      return { value: parseNumberOfKind(text, unit.kind, unit, formatter), unitId };
    },
    renderControl({ input, onChange, ...props }) {
      const unit = findUnit(input.unitId);
      return (
        <NumberControl
          {...props}
          input={input.text}
          onChange={(text) => onChange({ ...input, text })}
          kind={unit.kind}
          isSigned={allowsNegativeValues(unit)}
          presets={presets?.[input.unitId]}
        >
          <UnitPicker
            label={props.label}
            symbol={unit.symbol}
            options={units}
            value={input.unitId}
            onChange={(unitId) => onChange({ ...input, unitId })}
          />
        </NumberControl>
      );
    },
  });
}
