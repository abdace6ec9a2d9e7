const DIGIT_COLORS = [
  'Black',
  'Brown',
  'Red',
  'Orange',
  'Yellow',
  'Green',
  'Blue',
  'Violet',
  'Gray',
  'White',
] as const;

export type BandColor = (typeof DIGIT_COLORS)[number] | 'Gold' | 'Silver';

/** A color with the number that it stands for in one position of IEC 60062:2016. */
export type Band = { color: BandColor; value: number };

export const DIGIT_BANDS: readonly Band[] = DIGIT_COLORS.map((color, value) => ({ color, value }));

/** The values are powers of ten. */
export const MULTIPLIER_BANDS: readonly Band[] = [
  ...DIGIT_BANDS,
  { color: 'Gold', value: -1 },
  { color: 'Silver', value: -2 },
];

/** In percent. */
export const TOLERANCE_BANDS: readonly Band[] = [
  { color: 'Silver', value: 10 },
  { color: 'Gold', value: 5 },
  { color: 'Red', value: 2 },
  { color: 'Brown', value: 1 },
  { color: 'Green', value: 0.5 },
  { color: 'Blue', value: 0.25 },
  { color: 'Violet', value: 0.1 },
  { color: 'Orange', value: 0.05 },
  { color: 'Yellow', value: 0.02 },
  { color: 'Gray', value: 0.01 },
];

/** In ppm/K. */
export const TEMPERATURE_BANDS: readonly Band[] = [
  { color: 'Black', value: 250 },
  { color: 'Brown', value: 100 },
  { color: 'Red', value: 50 },
  { color: 'Orange', value: 15 },
  { color: 'Yellow', value: 25 },
  { color: 'Green', value: 20 },
  { color: 'Blue', value: 10 },
  { color: 'Violet', value: 5 },
  { color: 'Gray', value: 1 },
];

export function getBand(bands: readonly Band[], color: BandColor): Band {
  const band = bands.find((candidate) => candidate.color === color);
  if (!band) throw new RangeError(`color must be one of bands, received ${color}`);
  return band;
}
