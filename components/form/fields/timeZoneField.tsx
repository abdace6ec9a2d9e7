import { getCalendars } from 'expo-localization';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CitySheet } from '@/components/date/CitySheet';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { citySchema, getZoneCity, type City } from '@/lib/datetime/zones/cities';
import { getSupportedZone } from '@/lib/datetime/zones/supportedZone';

import { createField, type ControlProps, type Field } from '../field';
import { FieldFrame } from '../FieldFrame';
import { useBoxStyles } from '../useBoxStyles';

export function getDeviceCity(): City {
  return getZoneCity(getCalendars()[0].timeZone ?? 'UTC');
}

function TimeZoneControl({ label, input: city, error, onChange }: ControlProps<City>) {
  const boxStyles = useBoxStyles();
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        label={label}
        aria-valuetext={city.name}
        onPress={openSheet}
        style={[boxStyles.box, error !== undefined && boxStyles.invalid, styles.button]}
      >
        <AppText variant="value" style={styles.name}>
          {city.name}
        </AppText>
        <Icon name="globe-outline" />
      </Touchable>
      {isSheetOpen && (
        <CitySheet title={label} city={city} onChange={onChange} onClose={closeSheet} />
      )}
    </FieldFrame>
  );
}

type TimeZoneFieldOptions = { label: string; getInitialCity: () => City };

/** A city whose `zoneName` the device accepts. */
export function createTimeZoneField({ label, getInitialCity }: TimeZoneFieldOptions): Field<City> {
  return createField({
    label,
    inputSchema: citySchema,
    getInitialInput: getInitialCity,
    parseInput: ({ name, zoneName }) => ({ name, zoneName: getSupportedZone(zoneName).name }),
    renderControl: (props) => <TimeZoneControl {...props} />,
  });
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE + 2, paddingHorizontal: SPACING.md },
  name: { flex: 1 },
});
