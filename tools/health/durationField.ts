import {
  createQuantityField,
  type QuantityFieldOptions,
} from '@/components/form/fields/quantityField';
import { TIME } from '@/lib/units/quantities/time';

/** A time in minutes or hours. Its limits are in seconds. */
export function createDurationField(options: Omit<QuantityFieldOptions, 'quantity' | 'unitIds'>) {
  return createQuantityField({ ...options, quantity: TIME, unitIds: ['minute', 'hour'] });
}
