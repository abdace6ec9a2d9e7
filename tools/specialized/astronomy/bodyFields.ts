import { showWhen, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createUnitChoiceField } from '@/components/form/fields/unitChoiceField';
import type { Option } from '@/components/option';
import {
  BODY_NAMES,
  getPhysicalBody,
  type BodyName,
  type PhysicalBody,
} from '@/lib/astronomy/bodies';
import { GRAVITATIONAL_CONSTANT } from '@/lib/astronomy/gravity';
import { POUND } from '@/lib/units/factors';
import { LENGTH } from '@/lib/units/quantities/length';

export function createBodyOptions<Name extends BodyName>(names: readonly Name[]): Option<Name>[] {
  return names.map((name) => ({ value: name, label: name }));
}

export const LENGTH_FIELD_OPTIONS = {
  quantity: LENGTH,
  unitIds: ['kilometer', 'mile', 'meter', 'astronomical-unit', 'light-year', 'parsec'],
  initialUnitId: 'kilometer',
  max: '1e27',
};

const MASS_OPTIONS = { kind: 'decimal', greaterThan: 0, max: '1e45' } as const;

/** GM of one unit of mass, in m³/s². */
const UNIT_GRAVITATIONAL_PARAMETERS = {
  earth: getPhysicalBody('Earth').gravitationalParameter,
  sun: getPhysicalBody('Sun').gravitationalParameter,
  kilogram: GRAVITATIONAL_CONSTANT,
  pound: GRAVITATIONAL_CONSTANT.times(POUND),
};

export const centralBodyFields = {
  centralBody: createChoiceField({
    label: 'Celestial body',
    options: [...createBodyOptions(BODY_NAMES), { value: 'custom', label: 'Another body' }],
    initialValue: 'Earth',
    control: 'picker',
  }),
  mass: showWhen(
    'centralBody',
    ['custom'],
    createUnitChoiceField({
      label: 'Mass',
      initialValue: '1',
      units: [
        { ...MASS_OPTIONS, value: 'earth', label: 'Earth masses', symbol: 'Earths' },
        { ...MASS_OPTIONS, value: 'sun', label: 'Solar masses', symbol: 'Suns' },
        { ...MASS_OPTIONS, value: 'kilogram', label: 'Kilogram', symbol: 'kg' },
        { ...MASS_OPTIONS, value: 'pound', label: 'Pound', symbol: 'lb' },
      ],
    }),
  ),
  radius: showWhen(
    'centralBody',
    ['custom'],
    createQuantityField({
      ...LENGTH_FIELD_OPTIONS,
      label: 'Radius',
      initialValue: '6378',
      greaterThan: 0,
    }),
  ),
};

export function getCentralBody({
  centralBody,
  mass,
  radius,
}: FieldValues<typeof centralBodyFields>): PhysicalBody {
  if (centralBody !== 'custom') return getPhysicalBody(centralBody);
  if (!mass || !radius) {
    throw new Error('mass and radius are required when centralBody is "custom"');
  }
  return {
    gravitationalParameter: mass.value.times(UNIT_GRAVITATIONAL_PARAMETERS[mass.unitId]),
    radiusMeters: radius.baseValue,
  };
}
