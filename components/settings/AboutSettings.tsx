import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { APP_ACCENT, SPACING } from '@/constants/theme';
import { useLazyComponent } from '@/hooks/useLazyComponent';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { DATA_CREDITS } from './dataCredits';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

// The router can evaluate this module at start-up, and the row needs the bundled rates.
const loadRatesRow = () => import('./RatesRow');

export function AboutSettings() {
  const { Component: RatesRow } = useLazyComponent(loadRatesRow);
  const { hasLargeFont } = useWindowLayout();

  return (
    <SettingsGroup title="About">
      {RatesRow ? <RatesRow /> : <ActivityIndicator />}
      <SettingsRow
        icon="shield-checkmark-outline"
        accent="green"
        title="No data leaves your device"
        description="Your calculations, history and settings stay here. There are no accounts, ads or analytics. The app goes online only when you refresh exchange rates."
      />
      <SettingsRow
        icon="library-outline"
        accent="amber"
        title="Data sources"
        description="Built in, so they work offline"
      >
        {DATA_CREDITS.map(({ subject, source }) => (
          <View key={subject} accessible style={!hasLargeFont && styles.creditRow}>
            <AppText
              variant="caption"
              color="secondaryText"
              style={!hasLargeFont && styles.subject}
            >
              {subject}
            </AppText>
            <AppText variant="caption" style={!hasLargeFont && styles.source}>
              {source}
            </AppText>
          </View>
        ))}
      </SettingsRow>
      <SettingsRow
        icon="calculator-outline"
        accent={APP_ACCENT}
        title="All One Calculator"
        description={`Version ${Constants.expoConfig?.version}`}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  creditRow: { flexDirection: 'row', gap: SPACING.md },
  subject: { flex: 1 },
  source: { flex: 2 },
});
