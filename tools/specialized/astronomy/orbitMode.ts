import { createChoiceField } from '@/components/form/fields/choiceField';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createMode } from '@/components/form/toolMode';
import { formatEstimatedDuration } from '@/lib/astronomy/formatEstimate';
import { calculateOrbit } from '@/lib/astronomy/gravity';

import { centralBodyFields, getCentralBody, LENGTH_FIELD_OPTIONS } from './bodyFields';
import { buildGravitySteps, CONSTANTS_SOURCE, formatSpeeds } from './gravityResult';

export const orbitMode = createMode({
  id: 'orbit',
  label: 'Orbital period',
  fields: {
    ...centralBodyFields,
    orbitDistance: createQuantityField({
      ...LENGTH_FIELD_OPTIONS,
      label: 'Orbit distance',
      initialValue: '400',
      min: 0,
    }),
    distanceOrigin: createChoiceField({
      label: 'Measured from',
      options: [
        { value: 'surface', label: 'Surface' },
        { value: 'center', label: 'Center' },
      ],
    }),
  },
  buildResult({ orbitDistance, distanceOrigin, ...bodyValues }, formatter) {
    const body = getCentralBody(bodyValues);
    const orbitRadiusMeters = orbitDistance.baseValue.plus(
      distanceOrigin === 'surface' ? body.radiusMeters : 0,
    );
    const { periodSeconds, metersPerSecond } = calculateOrbit(body, orbitRadiusMeters);
    const periodText = formatEstimatedDuration(periodSeconds, formatter);
    const speeds = formatSpeeds(metersPerSecond, formatter);
    return {
      primary: { label: 'Orbital period', value: periodText },
      tiles: [
        { label: 'Orbital speed', value: speeds.kilometersPerSecond },
        { label: 'Miles per hour', value: speeds.milesPerHour },
      ],
      formula: 'Period = 2π × √(r³ ÷ GM)\nSpeed = √(GM ÷ r)',
      steps: [...buildGravitySteps(body, orbitRadiusMeters, formatter), `Period ≈ ${periodText}`],
      explanation: `For a circular orbit of an object much lighter than the body. An elliptical orbit has the same period when r is its semi-major axis. ${CONSTANTS_SOURCE}`,
    };
  },
});
