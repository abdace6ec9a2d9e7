import type { BandColor } from '@/lib/electrical/resistorBands';

/** The fill of each band. It is the same in both themes. */
export const BAND_COLORS: Record<BandColor, string> = {
  Black: '#111111',
  Brown: '#7A4318',
  Red: '#DC1F1F',
  Orange: '#FF7F0E',
  Yellow: '#FFEB14',
  Green: '#169C3C',
  Blue: '#1E5BE0',
  Violet: '#9333D6',
  Gray: '#7C7C7C',
  White: '#FFFFFF',
  Gold: '#C39410',
  Silver: '#B4BCC6',
};
