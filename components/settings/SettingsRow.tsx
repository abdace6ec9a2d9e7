import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { SPACING } from '@/constants/theme';
import type { AccentName, IconName } from '@/lib/catalog/tool';

type SettingsRowProps = {
  icon: IconName;
  accent: AccentName;
  title: string;
  description: string;
  /** Shown below the title, at full width. */
  children?: ReactNode;
};

export function SettingsRow({ icon, accent, title, description, children }: SettingsRowProps) {
  return (
    <View style={styles.container}>
      <View accessible style={styles.header}>
        <IconTile icon={icon} accent={accent} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
