import { WIRES } from './wireTable';

/** The definition of the gauge: 36 AWG is 5 mils across, and 39 steps multiply that by 92. */
function calculateCircularMils(wireName: string): number {
  const gauge = wireName.includes('/0') ? 1 - parseInt(wireName) : parseInt(wireName);
  return (5 * 92 ** ((36 - gauge) / 39)) ** 2;
}

describe.each(Object.entries(WIRES))('%s', (_material, wires) => {
  it.each(wires.filter(({ name }) => name.endsWith('AWG')))(
    'lists the area of $name within 0.1 percent of the gauge formula',
    ({ name, circularMils }) => {
      expect(Math.abs(circularMils / calculateCircularMils(name) - 1)).toBeLessThan(0.001);
    },
  );
});
