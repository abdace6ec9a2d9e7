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
  /** Shown beside the title, or below it on a narrow screen. */
  control?: ReactNode;
  /** Shown below the title, at full width. */
  children?: ReactNode;
};

export function SettingsRow({
  icon,
  accent,
  title,
  description,
  control,
  children,
}: SettingsRowProps) {
  return (
    <View style={styles.container}>
      <View style={styles.columns}>
        <View accessible style={[styles.column, styles.header]}>
          <IconTile icon={icon} accent={accent} />
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          </View>
        </View>
        {control && <View style={styles.column}>{control}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  column: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
