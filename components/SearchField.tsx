import { View } from 'react-native';

import { FONTS, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = {
  label: string;
  placeholder?: string;
  query: string;
  onChange: (query: string) => void;
};

export function SearchField({ label, placeholder = label, query, onChange }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" color={colors.secondaryText} />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        returnKeyType="search"
        characterLimit={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.secondaryText}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { fontFamily: FONTS.regular },
}));
