import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';

type InputCardProps = { heading?: string; onReset: () => void; children: ReactNode };

export function InputCard({ heading, onReset, children }: InputCardProps) {
  return (
    <Card style={styles.card}>
      {heading !== undefined && (
        <AppText variant="value" color="primary" style={styles.heading}>
          {heading}
        </AppText>
      )}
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
  heading: { marginBottom: SPACING.md, textAlign: 'center' },
  resetButton: { alignSelf: 'flex-end', marginRight: -SPACING.md },
});
