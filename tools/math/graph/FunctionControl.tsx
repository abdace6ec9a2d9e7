import { StyleSheet, View } from 'react-native';

import type { ControlProps } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PresetChips } from '@/components/form/PresetChips';
import { PUNCTUATION_KEYBOARD } from '@/components/form/punctuationKeyboard';
import { TextBox } from '@/components/form/TextBox';
import { ACCENTS, RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { AccentName } from '@/lib/catalog/tool';
import { convertSeparators } from '@/lib/number/numberFormat';

const MAX_FUNCTION_LENGTH = 100;

type FunctionControlProps = ControlProps<string> & {
  accent: AccentName;
  examples: readonly string[];
};

/** A text box with the color of its curve. `input` and `onChange` use the dot format. */
export function FunctionControl({
  label,
  input,
  error,
  placeholder,
  onChange,
  accent,
  examples,
}: FunctionControlProps) {
  const { colorScheme } = useAppTheme();
  const { numberFormat } = useNumberFormatter();
  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        label={label}
        placeholder={placeholder}
        keyboardType={PUNCTUATION_KEYBOARD}
        characterLimit={MAX_FUNCTION_LENGTH}
        value={convertSeparators(input, numberFormat)}
        onChangeText={(text) => onChange(convertSeparators(text, numberFormat))}
        isInvalid={error !== undefined}
      >
        <View style={[styles.swatch, { backgroundColor: ACCENTS[accent][colorScheme] }]} />
      </TextBox>
      <PresetChips
        label={label}
        options={examples.map((example) => ({ value: example, label: example }))}
        value={input}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, marginRight: SPACING.lg, borderRadius: RADII.pill },
});
