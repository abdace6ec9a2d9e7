import { View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { IconName } from '@/lib/catalog/tool';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type HeaderButtonProps = { icon: IconName; label: string; onPress: () => void };

export function HeaderButton({ icon, label, onPress }: HeaderButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={styles.tile}>
        <Icon name={icon} size={22} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 4 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.primaryContainer,
  },
}));
