import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A remark that the user should not miss, such as a disclaimer. */
export function Notice({ text }: { text: string }) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.notice, isShort && styles.shortNotice]}>
      <Icon name="information-circle-outline" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryContainer,
  },
  shortNotice: { paddingVertical: SPACING.xs },
  text: { flex: 1 },
}));
