import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { IconName } from '@/lib/catalog/tool';

import { Icon } from './Icon';

type AppButtonProps = Pick<ButtonProps, 'disabled' | 'loading' | 'style'> & {
  label: string;
  icon?: IconName;
  mode?: 'contained' | 'contained-tonal' | 'text';
  onPress: () => void;
};

export function AppButton({
  label,
  icon,
  mode = 'contained',
  style,
  ...buttonProps
}: AppButtonProps) {
  return (
    <Button
      {...buttonProps}
      mode={mode}
      accessibilityLabel={label}
      icon={icon && (({ color }) => <Icon name={icon} size={18} color={color} />)}
      style={[styles.button, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.lg },
  content: { minHeight: TOUCH_TARGET_SIZE },
});
