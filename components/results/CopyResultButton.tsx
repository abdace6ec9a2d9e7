import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { FONTS, ON_GRADIENT, RADII, SPACING } from '@/constants/theme';

/** The copy button of a gradient panel. */
export function CopyResultButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable label="Copy result" onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="copy-outline" size={14} color={ON_GRADIENT.text} />
        <AppText variant="caption" color="onGradient" style={styles.text}>
          Copy result
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: ON_GRADIENT.border,
    backgroundColor: ON_GRADIENT.tile,
  },
  text: { fontFamily: FONTS.semiBold },
});
