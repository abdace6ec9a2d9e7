import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { createField, type ControlProps } from '@/components/form/field';
import { FieldError } from '@/components/form/FieldError';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PUNCTUATION_KEYBOARD } from '@/components/form/punctuationKeyboard';
import { TextBox } from '@/components/form/TextBox';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { parseCoordinate, type CoordinateAxis } from '@/lib/astronomy/parseCoordinate';
import { splitCoordinatePair, type CoordinateTexts } from '@/lib/astronomy/splitCoordinatePair';
import { catchInputError } from '@/lib/InputError';
import { convertSeparators } from '@/lib/number/numberFormat';

const MAX_TEXT_LENGTH = 60;

function CoordinatesControl({ input, error, onChange }: ControlProps<CoordinateTexts>) {
  const { numberFormat } = useNumberFormatter();
  const convertText = (text: string) => convertSeparators(text, numberFormat);

  function changeText(axis: CoordinateAxis, text: string) {
    // A pair that is typed stays whole: after a split, its last digits would go to the wrong box.
    const isKeyPress = text.slice(0, -1) === convertText(input[axis]);
    const pair = isKeyPress ? null : splitCoordinatePair(text);
    onChange(
      pair
        ? { latitude: convertText(pair.latitude), longitude: convertText(pair.longitude) }
        : { ...input, [axis]: convertText(text) },
    );
  }

  function renderBox(axis: CoordinateAxis, label: string) {
    return (
      <View style={styles.box}>
        <FieldFrame label={label}>
          <TextBox
            label={label}
            value={convertText(input[axis])}
            onChangeText={(text) => changeText(axis, text)}
            characterLimit={MAX_TEXT_LENGTH}
            keyboardType={PUNCTUATION_KEYBOARD}
            isInvalid={Boolean(catchInputError(() => parseCoordinate(input[axis], axis)).error)}
          />
        </FieldFrame>
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {renderBox('latitude', 'Latitude')}
        {renderBox('longitude', 'Longitude')}
      </View>
      <FieldError error={error} />
    </View>
  );
}

/** Degrees to the north and east. A pair pasted into either box fills both. */
export const coordinatesField = createField({
  label: 'Coordinates',
  inputSchema: v.object({ latitude: v.string(), longitude: v.string() }),
  getInitialInput: () => ({ latitude: '51.5074', longitude: '-0.1278' }),
  parseInput: ({ latitude, longitude }) => ({
    latitude: parseCoordinate(latitude, 'latitude'),
    longitude: parseCoordinate(longitude, 'longitude'),
  }),
  renderControl: (props) => <CoordinatesControl {...props} />,
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.md },
  box: { flex: 1 },
});
