import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Label } from './Label';

export function Card({ title, style, children, ...viewProps }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && <Label role="heading">{title}</Label>}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
