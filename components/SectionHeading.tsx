import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Label } from './Label';

type SectionHeadingProps = { title: string; detail?: string };

export function SectionHeading({ title, detail }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Label role="heading" style={styles.title}>
        {title}
      </Label>
      {detail !== undefined && <Label>{detail}</Label>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
