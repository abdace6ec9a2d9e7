import type { Ref } from 'react';
import { Platform, TextInput, type FocusEvent, type TextInputProps } from 'react-native';

import { FONTS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCharacterLimit } from '@/hooks/useCharacterLimit';

/**
 * On Android, `selectTextOnFocus` selects again when a focused input first moves or resizes
 * (ReactEditText.onLayout), so the next key would replace what was typed. On iOS it applies only
 * to a focus() call. A phone therefore selects with setSelection, which the browser lacks.
 */
const HAS_SET_SELECTION = Platform.OS !== 'web';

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
  selectTextOnFocus = true,
  onChangeText,
  onFocus,
  style,
  ...inputProps
}: AppTextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useAppTheme();
  const changeText = useCharacterLimit(characterLimit, onChangeText);

  function handleFocus(event: FocusEvent) {
    if (selectTextOnFocus && HAS_SET_SELECTION) {
      (event.currentTarget as TextInput).setSelection(0, inputProps.value.length);
    }
    onFocus?.(event);
  }

  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      selectTextOnFocus={selectTextOnFocus && !HAS_SET_SELECTION}
      // iOS adds a Done bar to a number pad, which has no return key.
      returnKeyType="done"
      keyboardAppearance={colorScheme}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      placeholderTextColor={colors.secondaryText}
      {...inputProps}
      onChangeText={changeText}
      onFocus={handleFocus}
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
