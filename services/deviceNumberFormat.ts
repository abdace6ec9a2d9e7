import { getLocales } from 'expo-localization';

import type { NumberFormat } from '@/lib/number/numberFormat';

export function getDeviceNumberFormat(): NumberFormat {
  return getLocales()[0].decimalSeparator === ',' ? 'comma' : 'dot';
}
