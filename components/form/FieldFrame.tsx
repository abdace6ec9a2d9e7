import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/Label';

import { FieldError } from './FieldError';

type FieldFrameProps = { label: string; error?: string; children: ReactNode };

/** A field's label above its control, and its error below. */
export function FieldFrame({ label, error, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      <Label>{label}</Label>
      {children}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
