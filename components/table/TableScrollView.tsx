import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Stretches rows to the available width, and scrolls sideways when they need more. */
export function TableScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.stretched}>
      <View style={styles.stretched}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
});
