import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { CitySheet, getCityKey } from '@/components/date/CitySheet';
import { createField, type ControlProps, type Field } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useBoxStyles } from '@/components/form/useBoxStyles';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { citySchema, type City } from '@/lib/datetime/zones/cities';
import { EmptyInputError } from '@/lib/InputError';

const MAX_CITY_COUNT = 10;

function CityListControl({ label, input: cities, error, onChange }: ControlProps<City[]>) {
  const boxStyles = useBoxStyles();
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  const excludeCity = (excludedCity: City) =>
    cities.filter((city) => getCityKey(city) !== getCityKey(excludedCity));

  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.cities}>
        {cities.map((city) => (
          <View key={getCityKey(city)} style={[boxStyles.box, styles.city]}>
            <AppText variant="strong" style={styles.name}>
              {city.name}
            </AppText>
            <IconButton
              icon="close"
              label={`Remove ${city.name}`}
              onPress={() => onChange(excludeCity(city))}
            />
          </View>
        ))}
      </View>
      {cities.length < MAX_CITY_COUNT ? (
        <AppButton mode="contained-tonal" icon="add" label="Add city" onPress={openSheet} />
      ) : (
        <AppText color="secondaryText">The list is full. Remove a city to add another.</AppText>
      )}
      {isSheetOpen && (
        <CitySheet
          title="Add city"
          onChange={(city) => onChange([...excludeCity(city), city])}
          onClose={closeSheet}
        />
      )}
    </FieldFrame>
  );
}

type CityListFieldOptions = { label: string; getInitialCities: () => City[] };

export function createCityListField({
  label,
  getInitialCities,
}: CityListFieldOptions): Field<City[]> {
  return createField({
    label,
    inputSchema: v.array(citySchema),
    getInitialInput: getInitialCities,
    parseInput(cities) {
      if (cities.length === 0) throw new EmptyInputError('Add a city to see its time');
      return cities;
    },
    renderControl: (props) => <CityListControl {...props} />,
  });
}

const styles = StyleSheet.create({
  cities: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
  city: { maxWidth: '100%', paddingLeft: SPACING.md },
  name: { flexShrink: 1 },
});
