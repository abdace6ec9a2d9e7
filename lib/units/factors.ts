// The exact definitions that several quantities share, each in its SI unit (NIST SP 811).
import { Decimal } from '@/lib/number/decimal';

// Meters
export const INCH = new Decimal('0.0254');
export const FOOT = INCH.times(12);
export const YARD = FOOT.times(3);
export const MILE = FOOT.times(5280);
export const NAUTICAL_MILE = new Decimal(1852);

// Square meters
export const SQUARE_INCH = INCH.pow(2);
export const SQUARE_FOOT = FOOT.pow(2);
export const ACRE = SQUARE_FOOT.times(43_560);

// Cubic meters
export const LITER = new Decimal('1e-3');
export const MILLILITER = new Decimal('1e-6');
export const CUBIC_INCH = INCH.pow(3);
export const CUBIC_FOOT = FOOT.pow(3);
export const US_GALLON = CUBIC_INCH.times(231);
export const UK_GALLON = LITER.times('4.54609');

// Seconds
export const MINUTE = new Decimal(60);
export const HOUR = MINUTE.times(60);
export const DAY = HOUR.times(24);

// Meters per second
export const KILOMETER_PER_HOUR = Decimal.div(1000, HOUR);
export const MILE_PER_HOUR = MILE.div(HOUR);
export const KNOT = NAUTICAL_MILE.div(HOUR);
export const SPEED_OF_LIGHT = new Decimal(299_792_458);

// Meters per second squared
export const STANDARD_GRAVITY = new Decimal('9.80665');

// Kilograms
export const POUND = new Decimal('0.45359237');
export const SLUG = POUND.times(STANDARD_GRAVITY).div(FOOT);

// Newtons
export const KILOGRAM_FORCE = STANDARD_GRAVITY;
export const POUND_FORCE = POUND.times(STANDARD_GRAVITY);

// Joules
export const FOOT_POUND = POUND_FORCE.times(FOOT);
/** The thermochemical kilocalorie, which food labels use. */
export const KILOCALORIE = new Decimal(4184);
/** The International Table BTU: it warms 1 lb by 1 °F at 4186.8 J/(kg·K). */
export const BTU = POUND.times('4186.8').div('1.8');

// Bits
export const BYTE = new Decimal(8);
