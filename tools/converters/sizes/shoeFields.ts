import { mapField, showWhen, type Field } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import {
  convertShoeSize,
  type ShoeChart,
  type ShoeSize,
  type ShoeSystem,
} from '@/lib/sizes/shoeSize';

import { createMillimeterField } from './sizeFields';

export const systemField = createChoiceField({
  label: 'Convert from',
  options: [
    { value: 'foot', label: 'Foot' },
    { value: 'eu', label: 'EU' },
    { value: 'uk', label: 'UK' },
    { value: 'us', label: 'US' },
  ],
});

function createSizeField(chart: ShoeChart, system: ShoeSystem, example: ShoeSize): Field<ShoeSize> {
  const systemName = system.toUpperCase();
  const field = createNumberField({
    label: `${systemName} size`,
    initialValue: example[system].toString(),
    min: 0,
  });
  const ranges = chart.getSizeRanges(system);

  return mapField(field, (size, { formatExact }) => {
    if (ranges.every(({ min, max }) => size.lessThan(min) || size.greaterThan(max))) {
      const rangeTexts = ranges.map(({ min, max }) => `${formatExact(min)} to ${formatExact(max)}`);
      throw new InputError(`The chart covers ${systemName} sizes ${rangeTexts.join(', then ')}`);
    }
    return convertShoeSize(chart, system, size);
  });
}

/** One field for each option of `systemField`. The visible one parses to a ShoeSize. */
export function createShoeFields(chart: ShoeChart, exampleFootMillimeters: string) {
  const example = chart.convertFootLength(new Decimal(exampleFootMillimeters));
  const footLengthField = createMillimeterField({
    label: 'Foot length',
    initialValue: exampleFootMillimeters,
    min: chart.rows[0].footMillimeters,
    max: chart.rows[chart.rows.length - 1].footMillimeters,
  });
  return {
    foot: showWhen('system', ['foot'], mapField(footLengthField, chart.convertFootLength)),
    eu: showWhen('system', ['eu'], createSizeField(chart, 'eu', example)),
    uk: showWhen('system', ['uk'], createSizeField(chart, 'uk', example)),
    us: showWhen('system', ['us'], createSizeField(chart, 'us', example)),
  };
}
