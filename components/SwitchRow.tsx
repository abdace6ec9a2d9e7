import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A switch whose whole row is the control. */
export function SwitchRow({ label, description, leading, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
