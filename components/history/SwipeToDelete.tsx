import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

const MIN_SWIPE_DISTANCE = 96;

type SwipeToDeleteProps = {
  onDelete: () => void;
  /** `isSwiping` lets a pressable child ignore the release that ends a swipe. */
  children: (isSwiping: boolean) => ReactNode;
};

/** Calls `onDelete` after a swipe to the left has moved `children` out of view. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isSwiping, setIsSwiping] = useState(false);

  return (
    <Swipeable
      rightThreshold={MIN_SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
      childrenContainerStyle={styles.foreground}
      renderRightActions={() => (
        <View style={styles.background}>
          <Icon name="trash-outline" size={24} color={colors.onError} />
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: RADII.lg },
  // Keeps the background from showing through a pressed, translucent child.
  foreground: { borderRadius: RADII.lg, backgroundColor: colors.background },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colors.error,
  },
}));
