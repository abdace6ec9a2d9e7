import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & {
  /** The name that a screen reader speaks. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every custom control: it has a role, a label and a pressed state. */
export function Touchable({
  label,
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
