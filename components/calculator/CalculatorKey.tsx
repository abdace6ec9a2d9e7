import { selectionAsync } from 'expo-haptics';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { KEY_APPEARANCES, type KeySize } from '@/constants/keyAppearances';
import { KEY_DEFINITIONS, type KeyId } from '@/constants/keyDefinitions';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settingsSlice';

import { KeyLabel } from './KeyLabel';

/** Half of the gap between two keys. It belongs to the touch target, so no tap is lost in a gap. */
export const KEY_INSET = SPACING.xs;

const PRESSED_SCALE = 0.92;
const RELEASE_DURATION_MS = 160;

type CalculatorKeyProps = {
  keyId: KeyId;
  size: KeySize;
  /** Makes the key a switch. */
  isChecked?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function CalculatorKey({ keyId, size, isChecked, disabled, onPress }: CalculatorKeyProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const hasHaptics = useAppSelector((state) => selectSettings(state).haptics);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { variant, spokenLabel } = KEY_DEFINITIONS[keyId];
  const { background, text, fontSizes } = KEY_APPEARANCES[isChecked ? 'checked' : variant];

  function handlePress() {
    if (hasHaptics) selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={spokenLabel}
      aria-checked={isChecked}
      disabled={disabled}
      onPressIn={() => scale.set(PRESSED_SCALE)}
      onPressOut={() => scale.set(withTiming(1, { duration: RELEASE_DURATION_MS }))}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <Animated.View
        style={[styles.key, styles[size], { backgroundColor: colors[background] }, scaleStyle]}
      >
        <KeyLabel keyId={keyId} color={colors[text]} fontSize={fontSizes[size]} />
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, padding: KEY_INSET },
  disabled: { opacity: 0.45 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
  large: { borderRadius: RADII.xl },
  small: { borderRadius: RADII.lg },
}));
