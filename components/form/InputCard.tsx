import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';

type InputCardProps = { onReset: () => void; children: ReactNode };

export function InputCard({ onReset, children }: InputCardProps) {
  return (
    <Card style={styles.card}>
      {children}
      <AppButton
        mode="text"
        icon="refresh-outline"
        label="Reset"
        onPress={onReset}
        style={styles.resetButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  resetButton: { alignSelf: 'flex-end', marginRight: -SPACING.md },
});
