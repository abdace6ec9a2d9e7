export const ANGLE_UNITS = ['deg', 'rad'] as const;

export type AngleUnit = (typeof ANGLE_UNITS)[number];
