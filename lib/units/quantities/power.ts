import { defineUnit } from '../defineUnit';
import { BTU, FOOT_POUND, HOUR, KILOCALORIE, KILOGRAM_FORCE, MINUTE } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: watt. */
export const POWER: Quantity = {
  id: 'power',
  name: 'Power',
  example: { value: '100', fromUnitId: 'kilowatt', toUnitId: 'mechanical-horsepower' },
  units: [
    defineUnit('Microwatt', 'µW', '1e-6'),
    defineUnit('Milliwatt', 'mW', '1e-3'),
    defineUnit('Watt', 'W', 1),
    defineUnit('Kilowatt', 'kW', '1e3'),
    defineUnit('Megawatt', 'MW', '1e6'),
    defineUnit('Gigawatt', 'GW', '1e9'),
    defineUnit('Mechanical horsepower', 'hp', FOOT_POUND.times(550), ['horsepower', 'bhp']),
    defineUnit('Metric horsepower', 'PS', KILOGRAM_FORCE.times(75), ['CV']),
    defineUnit('Electrical horsepower', 'hp(E)', 746),
    defineUnit('BTU per hour', 'BTU/h', BTU.div(HOUR), ['BTU/hr', 'BTUh']),
    defineUnit('BTU per minute', 'BTU/min', BTU.div(MINUTE)),
    defineUnit('Kilocalorie per hour', 'kcal/h', KILOCALORIE.div(HOUR)),
    defineUnit('Ton of refrigeration', 'TR', BTU.times(12_000).div(HOUR)),
    defineUnit('Foot-pound per second', 'ft·lbf/s', FOOT_POUND),
  ],
};
