import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** The box that text inputs and pickers share. */
export const useBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary },
  // The background tells an error from the focus of a rose or orange tool.
  invalid: { borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
