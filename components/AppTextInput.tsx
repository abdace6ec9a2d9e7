import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';

export type AppTextInputProps = Omit<TextInputProps, 'maxLength'> & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Longer text is refused with a message. `maxLength` would cut a pasted number silently. */
  characterLimit: number;
  onChangeText: (text: string) => void;
};

/** The themed text input inside every field. It draws no box of its own. */
export function AppTextInput({
  label,
  characterLimit,
  onChangeText,
  style,
  ...inputProps
}: AppTextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useAppTheme();
  const { formatInteger } = useNumberFormatter();
  const dispatch = useAppDispatch();

  function changeText(text: string) {
    if (text.length <= characterLimit) return onChangeText(text);
    dispatch(
      showMessage({
        text: `That is too long. The limit is ${formatInteger(characterLimit)} characters.`,
      }),
    );
  }

  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      selectTextOnFocus
      // iOS adds a Done bar to a number pad, which has no return key.
      returnKeyType="done"
      keyboardAppearance={colorScheme}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      placeholderTextColor={colors.secondaryText}
      {...inputProps}
      onChangeText={changeText}
      style={[styles.input, inputProps.value === '' && styles.placeholder, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
  },
  placeholder: { fontFamily: FONTS.regular },
}));
