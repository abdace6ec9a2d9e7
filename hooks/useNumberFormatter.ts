import { createSelector } from '@reduxjs/toolkit';

import { createDisplayFormatter, type NumberFormatter } from '@/lib/number/numberFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectDisplayOptions } from '@/store/settingsSlice';

const selectDisplayFormatter = createSelector([selectDisplayOptions], createDisplayFormatter);

export function useNumberFormatter(): NumberFormatter {
  return useAppSelector(selectDisplayFormatter);
}
