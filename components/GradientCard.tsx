import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

export function GradientCard({ style, ...viewProps }: ViewProps) {
  const { gradient } = useAppTheme();
  return (
    <LinearGradient
      {...viewProps}
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.xl, overflow: 'hidden' },
});
