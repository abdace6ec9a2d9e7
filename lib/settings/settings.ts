import * as v from 'valibot';

import { ANGLE_UNITS } from '@/lib/expression/angleUnit';
import { NUMBER_FORMATS, type NumberFormat } from '@/lib/number/numberFormat';

export const MIN_DECIMALS = 0;
export const MAX_DECIMALS = 12;

const decimalsSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_DECIMALS),
  v.maxValue(MAX_DECIMALS),
);

/** A setting that is missing or invalid takes its default; the other settings are kept. */
export function createSettingsSchema(defaultNumberFormat: NumberFormat) {
  return v.object({
    theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
    decimals: v.fallback(decimalsSchema, 10),
    defaultAngle: v.fallback(v.picklist(ANGLE_UNITS), 'deg'),
    haptics: v.fallback(v.boolean(), true),
    numberFormat: v.fallback(v.picklist(NUMBER_FORMATS), defaultNumberFormat),
  });
}

export type Settings = v.InferOutput<ReturnType<typeof createSettingsSchema>>;
export type ThemeSetting = Settings['theme'];
