import { Decimal } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import { CUBIC_FOOT, HOUR, LITER, MILLILITER, MINUTE, UK_GALLON, US_GALLON } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: cubic meter per second. */
export const FLOW_RATE: Quantity = {
  id: 'flow-rate',
  name: 'Flow rate',
  example: { value: '1', fromUnitId: 'us-gallon-per-minute', toUnitId: 'liter-per-minute' },
  units: [
    defineUnit('Liter per second', 'L/s', LITER, ['lps']),
    defineUnit('Liter per minute', 'L/min', LITER.div(MINUTE), ['lpm']),
    defineUnit('Liter per hour', 'L/h', LITER.div(HOUR), ['lph']),
    defineUnit('Milliliter per minute', 'mL/min', MILLILITER.div(MINUTE)),
    defineUnit('Cubic meter per second', 'm³/s', 1, ['cumec']),
    defineUnit('Cubic meter per hour', 'm³/h', Decimal.div(1, HOUR), ['cmh']),
    defineUnit('Cubic foot per second', 'ft³/s', CUBIC_FOOT, ['cfs', 'cusec']),
    defineUnit('Cubic foot per minute', 'ft³/min', CUBIC_FOOT.div(MINUTE), ['cfm']),
    defineUnit('US gallon per minute', 'US gal/min', US_GALLON.div(MINUTE), ['gpm', 'gal/min']),
    defineUnit('US gallon per hour', 'US gal/h', US_GALLON.div(HOUR), ['gph', 'gal/h']),
    defineUnit('UK gallon per minute', 'UK gal/min', UK_GALLON.div(MINUTE), ['igpm']),
  ],
};
