import { createChoiceField } from '@/components/form/fields/choiceField';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createMode } from '@/components/form/toolMode';
import { TableCard } from '@/components/table/TableCard';
import { BODY_NAMES, formatBodyName } from '@/lib/astronomy/bodies';
import { formatEstimate, formatEstimateInUnit } from '@/lib/astronomy/formatEstimate';
import { calculateRelativeGravity, calculateSurfaceGravity } from '@/lib/astronomy/gravity';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import type { Measurement } from '@/lib/units/measurement';
import { MASS } from '@/lib/units/quantities/mass';

import { createBodyOptions } from './bodyFields';
import { CONSTANTS_SOURCE } from './gravityResult';

const RELATIVE_GRAVITIES = BODY_NAMES.map(calculateRelativeGravity);

function formatWeightRow(
  { baseValue, unit }: Measurement,
  bodyIndex: number,
  formatter: NumberFormatter,
): string[] {
  const relativeGravity = RELATIVE_GRAVITIES[bodyIndex];
  return [
    BODY_NAMES[bodyIndex],
    formatEstimateInUnit(baseValue.times(relativeGravity), unit, formatter),
    formatEstimate(relativeGravity, formatter),
  ];
}

export const weightMode = createMode({
  id: 'weight',
  label: 'Weight',
  fields: {
    weight: createQuantityField({
      label: 'Weight on Earth',
      quantity: MASS,
      unitIds: ['kilogram', 'pound', 'stone-pound'],
      initialValue: '70',
      initialUnitId: 'kilogram',
      greaterThan: 0,
      max: '1e9',
    }),
    weightBody: createChoiceField({
      label: 'Celestial body',
      options: createBodyOptions(BODY_NAMES),
      initialValue: 'Mars',
      control: 'picker',
    }),
  },
  buildResult({ weight, weightBody }, formatter) {
    const bodyIndex = BODY_NAMES.indexOf(weightBody);
    const [, weightText, relativeGravityText] = formatWeightRow(weight, bodyIndex, formatter);
    return {
      primary: { label: `Weight on ${formatBodyName(weightBody)}`, value: weightText },
      tiles: [
        {
          label: 'Surface gravity',
          value: formatEstimate(calculateSurfaceGravity(weightBody), formatter),
          unit: 'm/s²',
        },
        { label: 'Relative to Earth', value: relativeGravityText, unit: '×' },
      ],
      content: (
        <TableCard
          title="Across the solar system"
          columns={['Body', 'Weight', '× Earth']}
          rowCount={BODY_NAMES.length}
          highlightedRowIndex={bodyIndex}
          formatRow={(rowIndex, rowFormatter) => formatWeightRow(weight, rowIndex, rowFormatter)}
        />
      ),
      formula: 'Gravity = GM ÷ radius²\nWeight = weight on Earth × gravity ÷ Earth’s gravity',
      explanation: `This is what a bathroom scale from Earth would read; your mass stays the same. Gravity is taken at the equator, without the effect of rotation, and at the cloud tops of the giant planets. ${CONSTANTS_SOURCE}`,
    };
  },
});
