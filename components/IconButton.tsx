import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { IconName } from '@/lib/catalog/tool';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  color?: string;
  disabled?: boolean;
  onPress: () => void;
};

export function IconButton({ icon, color, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
