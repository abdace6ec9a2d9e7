import type { Field } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode, type ToolMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import {
  convertCircumference,
  convertDiameter,
  convertJapanSize,
  convertUkSize,
  convertUsSize,
  JAPAN_SIZE_RANGE,
  RING_CHART_ROWS,
  UK_RING_SIZES,
  US_SIZE_RANGE,
  type RingSize,
} from '@/lib/sizes/ringSize';

import { buildRingResult, type RingSource } from './sizes/ringResult';
import { createMillimeterField } from './sizes/sizeFields';

const SMALLEST = RING_CHART_ROWS[0];
const LARGEST = RING_CHART_ROWS[RING_CHART_ROWS.length - 1];

type RingMode<Value> = {
  id: RingSource;
  label: string;
  field: Field<Value>;
  convertValue: (value: Value) => RingSize;
};

function createRingMode<Value>({ id, label, field, convertValue }: RingMode<Value>): ToolMode {
  return createMode({
    id,
    label,
    fields: { [id]: field },
    buildResult: (values, formatter) => buildRingResult(convertValue(values[id]), id, formatter),
  });
}

const modes = [
  createRingMode({
    id: 'us',
    label: 'US',
    field: createNumberField({ label: 'US size', initialValue: '7', ...US_SIZE_RANGE }),
    convertValue: convertUsSize,
  }),
  createRingMode({
    id: 'uk',
    label: 'UK',
    field: createChoiceField({
      label: 'UK size',
      options: UK_RING_SIZES.map((size) => ({ value: size, label: size })),
      initialValue: 'N½',
      control: 'picker',
    }),
    convertValue: convertUkSize,
  }),
  createRingMode({
    id: 'iso',
    label: 'ISO',
    field: createNumberField({
      label: 'ISO size',
      initialValue: '54',
      min: SMALLEST.iso,
      max: LARGEST.iso,
    }),
    convertValue: convertCircumference,
  }),
  createRingMode({
    id: 'japan',
    label: 'Japan',
    field: createNumberField({ label: 'Japan size', initialValue: '14', ...JAPAN_SIZE_RANGE }),
    convertValue: convertJapanSize,
  }),
  createRingMode({
    id: 'diameter',
    label: 'Diameter',
    field: createMillimeterField({
      label: 'Inner diameter',
      initialValue: '17.32',
      min: SMALLEST.diameter,
      max: LARGEST.diameter,
    }),
    convertValue: convertDiameter,
  }),
  createRingMode({
    id: 'circumference',
    label: 'Circumference',
    field: createMillimeterField({
      label: 'Inner circumference',
      initialValue: '54.4',
      min: SMALLEST.circumference.toDecimalPlaces(1),
      max: LARGEST.circumference.toDecimalPlaces(1),
    }),
    convertValue: convertCircumference,
  }),
];

export default function RingSizeScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
