import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

const MIN_SWIPE_DISTANCE = 96;

type SwipeToDeleteProps = { onDelete: () => void; children: ReactNode };

/** Calls `onDelete` after a swipe to the left has moved `children` out of view. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <Swipeable
      rightThreshold={MIN_SWIPE_DISTANCE}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.background}>
          <Icon name="trash-outline" size={24} color={colors.onError} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: RADII.lg },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colors.error,
  },
}));
