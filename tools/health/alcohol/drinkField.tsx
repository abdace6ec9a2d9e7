import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { createField, type ControlProps } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldGrid } from '@/components/form/FieldGrid';
import { createNumberField, createPercentField } from '@/components/form/fields/numberFields';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { parseFields } from '@/components/form/parseFields';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { SavedInputs } from '@/hooks/useToolInputs';
import type { Drink } from '@/lib/health/bloodAlcohol';
import { InputError } from '@/lib/InputError';
import { MILLILITER } from '@/lib/units/factors';
import { VOLUME } from '@/lib/units/quantities/volume';

const LABEL = 'Drink';

const TYPE_OPTIONS = [
  { value: 'beer', label: 'Beer' },
  { value: 'wine', label: 'Wine' },
  { value: 'spirit', label: 'Spirit' },
] as const;

type Serving = { milliliters: string; fluidOunces: string; strengthPercent: string };

function createServingFields({ milliliters, fluidOunces, strengthPercent }: Serving) {
  return {
    count: createNumberField({ label: 'Count', initialValue: '1', min: 0, max: 50, width: 'half' }),
    strengthPercent: createPercentField({
      label: 'Strength',
      initialValue: strengthPercent,
      width: 'half',
    }),
    volume: createQuantityField({
      label: 'Volume',
      quantity: VOLUME,
      unitIds: ['milliliter', 'centiliter', 'liter', 'us-fluid-ounce', 'us-pint', 'uk-pint'],
      initialValue: milliliters,
      initialUnitId: 'milliliter',
      usInitialInput: { texts: [fluidOunces], unitId: 'us-fluid-ounce' },
      greaterThan: 0,
      max: MILLILITER.times(5000),
    }),
  };
}

const FIELDS_BY_TYPE = {
  beer: createServingFields({ milliliters: '355', fluidOunces: '12', strengthPercent: '5' }),
  wine: createServingFields({ milliliters: '150', fluidOunces: '5', strengthPercent: '12' }),
  spirit: createServingFields({ milliliters: '45', fluidOunces: '1.5', strengthPercent: '40' }),
};

/** `overrides` holds the inputs that differ from the usual serving of `type`. */
type DrinkInput = { type: keyof typeof FIELDS_BY_TYPE; overrides: SavedInputs };

function DrinkControl({ label, input: { type, overrides }, onChange }: ControlProps<DrinkInput>) {
  const formatter = useNumberFormatter();
  const fields = FIELDS_BY_TYPE[type];
  return (
    <View style={styles.drink}>
      <FieldFrame label={label}>
        <SegmentedControl
          label={label}
          options={TYPE_OPTIONS}
          value={type}
          onChange={(newType) => onChange({ type: newType, overrides: { count: overrides.count } })}
        />
      </FieldFrame>
      <FieldGrid
        fields={fields}
        state={parseFields(fields, overrides, formatter)}
        savedInputs={overrides}
        labelSuffix={label.slice(LABEL.length)}
        onSave={(inputs) => onChange({ type, overrides: { ...overrides, ...inputs } })}
      />
    </View>
  );
}

/** A count, strength and volume. Choosing a type fills in its usual serving and keeps the count. */
export const drinkField = createField<DrinkInput, Drink>({
  label: LABEL,
  inputSchema: v.object({
    type: v.picklist(TYPE_OPTIONS.map(({ value }) => value)),
    overrides: v.record(v.string(), v.unknown()),
  }),
  getInitialInput: () => ({ type: 'beer', overrides: {} }),
  parseInput({ type, overrides }, formatter) {
    const { values } = parseFields(FIELDS_BY_TYPE[type], overrides, formatter);
    if (!values) throw new InputError('Check this drink');
    const { count, strengthPercent, volume } = values;
    return { count, strengthPercent, milliliters: volume.baseValue.dividedBy(MILLILITER) };
  },
  renderControl: (props) => <DrinkControl {...props} />,
});

const styles = StyleSheet.create({ drink: { gap: SPACING.md } });
