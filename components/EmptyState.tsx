import { ScrollView, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { IconName } from '@/lib/catalog/tool';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  description: string;
  actionLabel: string;
  onAction: () => void;
};

export function EmptyState({ icon, title, description, actionLabel, onAction }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={styles.ring}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {description}
      </AppText>
      <AppButton label={actionLabel} onPress={onAction} style={styles.button} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: 96,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 8,
    borderColor: colors.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  button: { marginTop: SPACING.md },
}));
