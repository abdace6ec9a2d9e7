import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_DECIMALS, MIN_DECIMALS } from '@/lib/settings/settings';
import { formatCount } from '@/lib/text/formatCount';

import { useSetting } from './useSetting';

export function DecimalsStepper() {
  const styles = useStyles();
  const { value, onChange } = useSetting('decimals');
  const valueText = formatCount(value, 'place');
  useAnnouncement(valueText);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Fewer decimal places"
        disabled={value === MIN_DECIMALS}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="strong">{valueText}</AppText>
      <IconButton
        icon="add"
        label="More decimal places"
        disabled={value === MAX_DECIMALS}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
}));
