import { createQuantityField } from '@/components/form/fields/quantityField';
import { createMode } from '@/components/form/toolMode';
import { calculateEscapeVelocity } from '@/lib/astronomy/gravity';

import { centralBodyFields, getCentralBody, LENGTH_FIELD_OPTIONS } from './bodyFields';
import { buildGravitySteps, CONSTANTS_SOURCE, formatSpeeds } from './gravityResult';

export const escapeMode = createMode({
  id: 'escape',
  label: 'Escape velocity',
  fields: {
    ...centralBodyFields,
    altitude: createQuantityField({
      ...LENGTH_FIELD_OPTIONS,
      label: 'Altitude',
      initialValue: '0',
      min: 0,
    }),
  },
  buildResult({ altitude, ...bodyValues }, formatter) {
    const body = getCentralBody(bodyValues);
    const speeds = formatSpeeds(calculateEscapeVelocity(body, altitude.baseValue), formatter);
    return {
      primary: { label: 'Escape velocity', value: speeds.kilometersPerSecond },
      tiles: [
        { label: 'Kilometers per hour', value: speeds.kilometersPerHour },
        { label: 'Miles per hour', value: speeds.milesPerHour },
      ],
      formula: 'Escape velocity = √(2 × GM ÷ r)',
      steps: [
        ...buildGravitySteps(body, body.radiusMeters.plus(altitude.baseValue), formatter),
        `Escape velocity ≈ ${speeds.kilometersPerSecond}`,
      ],
      explanation: `Air resistance, rotation and the pull of other bodies are left out. ${CONSTANTS_SOURCE}`,
    };
  },
});
