import { formatDate } from '@/components/date/deviceDateFormat';
import { showWhen, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createMode } from '@/components/form/toolMode';
import { BODY_NAMES, formatBodyName } from '@/lib/astronomy/bodies';
import { calculateDistanceFromEarth, calculateLightSeconds } from '@/lib/astronomy/distance';
import { formatEstimatedDuration, formatEstimateInUnit } from '@/lib/astronomy/formatEstimate';
import { resolveZonedDay } from '@/lib/astronomy/zonedDay';
import type { Decimal } from '@/lib/number/decimal';
import { SPEED_OF_LIGHT } from '@/lib/units/factors';
import { LENGTH } from '@/lib/units/quantities/length';
import { getUnit } from '@/lib/units/unit';

import { createBodyOptions, LENGTH_FIELD_OPTIONS } from './bodyFields';
import { observationDateField } from './observationDate';

/** The positions of astronomy-engine support about four digits of a distance. */
const DISTANCE_DIGIT_COUNT = 4;

const TARGET_NAMES = BODY_NAMES.filter((name) => name !== 'Earth');

const fields = {
  target: createChoiceField({
    label: 'From Earth to',
    options: [...createBodyOptions(TARGET_NAMES), { value: 'custom', label: 'Another distance' }],
    initialValue: 'Mars',
    control: 'picker',
  }),
  date: showWhen('target', TARGET_NAMES, observationDateField),
  distance: showWhen(
    'target',
    ['custom'],
    createQuantityField({
      ...LENGTH_FIELD_OPTIONS,
      label: 'Distance',
      initialValue: '1',
      initialUnitId: 'astronomical-unit',
      greaterThan: 0,
    }),
  ),
};

function getDistanceMeters({ target, date, distance }: FieldValues<typeof fields>): Decimal {
  if (distance) return distance.baseValue;
  if (target === 'custom' || !date) throw new Error(`target "${target}" has no date or distance`);
  return calculateDistanceFromEarth(target, resolveZonedDay(date, 'UTC').noon);
}

export const distanceMode = createMode({
  id: 'distance',
  label: 'Distance',
  fields,
  buildResult(values, formatter) {
    const { target, date } = values;
    const meters = getDistanceMeters(values);
    const buildDistanceItem = (label: string, unitId: string) => ({
      label,
      value: formatEstimateInUnit(meters, getUnit(LENGTH, unitId), formatter, DISTANCE_DIGIT_COUNT),
    });
    const lightTimeItem = {
      label: 'Light travel time',
      value: formatEstimatedDuration(
        calculateLightSeconds(meters),
        formatter,
        DISTANCE_DIGIT_COUNT,
      ),
    };
    const astronomicalUnitItem = buildDistanceItem('Astronomical units', 'astronomical-unit');
    const mileItem = buildDistanceItem('Miles', 'mile');
    const formula = `Light travel time = distance ÷ ${formatter.formatInteger(SPEED_OF_LIGHT)} m/s`;

    if (target === 'custom' || !date) {
      return {
        primary: lightTimeItem,
        details: [
          buildDistanceItem('Kilometers', 'kilometer'),
          mileItem,
          astronomicalUnitItem,
          buildDistanceItem('Light-years', 'light-year'),
          buildDistanceItem('Parsecs', 'parsec'),
        ],
        formula,
        explanation: 'For light in a vacuum. The expansion of the universe is left out.',
      };
    }
    return {
      primary: buildDistanceItem(`Distance to ${formatBodyName(target)}`, 'kilometer'),
      caption: `On ${formatDate(date)} at noon UTC`,
      tiles: [lightTimeItem, astronomicalUnitItem],
      details: [mileItem],
      formula,
      explanation:
        'The distance runs from center to center, along the path of the light that reaches Earth at that moment. Positions come from Astronomy Engine.',
    };
  },
});
