import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { TableCard } from '@/components/table/TableCard';
import {
  calculatePlanetAge,
  getOrbitalPeriodDays,
  PLANET_NAMES,
  type PlanetName,
} from '@/lib/astronomy/planetAge';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createBodyOptions } from './bodyFields';

/** Mean orbital periods are better known than the other estimates. */
const AGE_DIGIT_COUNT = 4;

function formatAgeRow(
  age: Decimal,
  planetName: PlanetName,
  { formatSignificant }: NumberFormatter,
): string[] {
  return [
    planetName,
    formatSignificant(calculatePlanetAge(age, planetName), AGE_DIGIT_COUNT),
    formatSignificant(getOrbitalPeriodDays(planetName), AGE_DIGIT_COUNT),
  ];
}

export const ageMode = createMode({
  id: 'age',
  label: 'Age',
  fields: {
    age: createNumberField({
      label: 'Age on Earth',
      initialValue: '30',
      suffix: 'years',
      min: 0,
      max: 1000,
      width: 'half',
    }),
    planet: createChoiceField({
      label: 'Planet',
      options: createBodyOptions(PLANET_NAMES),
      initialValue: 'Mars',
      control: 'picker',
      width: 'half',
    }),
  },
  buildResult({ age, planet }, formatter) {
    const { formatExact } = formatter;
    const [, ageText, periodText] = formatAgeRow(age, planet, formatter);
    return {
      primary: { label: `Age in ${planet} years`, value: ageText },
      tiles: [{ label: `One year on ${planet}`, value: periodText, unit: 'Earth days' }],
      content: (
        <TableCard
          title="On the planets and Pluto"
          columns={['Planet', 'Age', 'Year in days']}
          rowCount={PLANET_NAMES.length}
          highlightedRowIndex={PLANET_NAMES.indexOf(planet)}
          formatRow={(rowIndex, rowFormatter) =>
            formatAgeRow(age, PLANET_NAMES[rowIndex], rowFormatter)
          }
        />
      ),
      formula: 'Age = age on Earth × Earth’s year ÷ planet’s year',
      steps: [
        `${formatExact(age)} × ${formatExact(getOrbitalPeriodDays('Earth'))} ÷ ${formatExact(getOrbitalPeriodDays(planet))} ≈ ${ageText}`,
      ],
      explanation:
        'A year is one orbit around the Sun, measured against the stars and given in Earth days. The periods come from Astronomy Engine.',
    };
  },
});
