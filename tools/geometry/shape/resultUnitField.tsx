import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { AppText } from '@/components/AppText';
import { createUnitOption } from '@/components/form/createUnitOption';
import { createField, type ControlProps, type Field } from '@/components/form/field';
import { useBoxStyles } from '@/components/form/useBoxStyles';
import { PickerButton } from '@/components/PickerButton';
import { SPACING } from '@/constants/theme';
import type { UnitKind } from '@/lib/geometry/measure';
import { QUANTITIES } from '@/lib/geometry/units';
import type { Unit } from '@/lib/units/unit';

const AUTOMATIC_OPTION = {
  value: 'automatic',
  label: 'Automatic',
  description: 'Matches the other units',
};

const LABELS: Record<UnitKind, string> = {
  length: 'Length in',
  area: 'Area in',
  volume: 'Volume in',
  angle: 'Angles in',
};

type ResultUnitControlProps = ControlProps<string> & { units: readonly Unit[] };

/** The label is inside the box, so that three pickers take one low row. */
function ResultUnitControl({ label, input: unitId, onChange, units }: ResultUnitControlProps) {
  const boxStyles = useBoxStyles();
  return (
    <PickerButton
      label={`Show ${label.toLowerCase()}`}
      options={[AUTOMATIC_OPTION, ...units.map(createUnitOption)]}
      value={unitId}
      onChange={onChange}
      style={[boxStyles.box, styles.button]}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="strong" color="primary">
          {units.find(({ id }) => id === unitId)?.symbol ?? 'Auto'}
        </AppText>
      </View>
    </PickerButton>
  );
}

/** The unit of the results of `kind`. Its value is undefined while the choice is automatic. */
export function createResultUnitField(kind: UnitKind): Field<Unit | undefined> {
  const { units } = QUANTITIES[kind];
  return createField({
    label: LABELS[kind],
    width: 'third',
    inputSchema: v.picklist([AUTOMATIC_OPTION.value, ...units.map(({ id }) => id)]),
    getInitialInput: () => AUTOMATIC_OPTION.value,
    parseInput: (unitId) => units.find(({ id }) => id === unitId),
    renderControl: (props) => <ResultUnitControl {...props} units={units} />,
  });
}

const styles = StyleSheet.create({
  button: { gap: 0, paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
