import { createQuantityField } from '@/components/form/fields/quantityField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode, type ToolMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { formatResultValue } from '@/lib/electrical/formatElectricalValue';
import { CIRCUIT_QUANTITIES, solveOhmsLaw, type CircuitQuantity } from '@/lib/electrical/ohmsLaw';
import { formatWithSiPrefix } from '@/lib/units/formatWithSiPrefix';
import { CURRENT } from '@/lib/units/quantities/current';
import { POWER } from '@/lib/units/quantities/power';
import { RESISTANCE } from '@/lib/units/quantities/resistance';
import { VOLTAGE } from '@/lib/units/quantities/voltage';

const LABELS = { voltage: 'Voltage', current: 'Current', resistance: 'Resistance', power: 'Power' };
const SYMBOLS = { voltage: 'V', current: 'A', resistance: 'Ω', power: 'W' };

const VARIABLES: Record<string, CircuitQuantity> = {
  V: 'voltage',
  I: 'current',
  R: 'resistance',
  P: 'power',
};

const fields = {
  voltage: createQuantityField({
    label: LABELS.voltage,
    quantity: VOLTAGE,
    initialValue: '12',
    initialUnitId: 'volt',
    min: 0,
    width: 'half',
  }),
  current: createQuantityField({
    label: LABELS.current,
    quantity: CURRENT,
    initialValue: '1.5',
    initialUnitId: 'ampere',
    min: 0,
    width: 'half',
  }),
  resistance: createQuantityField({
    label: LABELS.resistance,
    quantity: RESISTANCE,
    initialValue: '8',
    initialUnitId: 'ohm',
    min: 0,
    width: 'half',
  }),
  power: createQuantityField({
    label: LABELS.power,
    quantity: POWER,
    unitIds: ['microwatt', 'milliwatt', 'watt', 'kilowatt', 'megawatt', 'electrical-horsepower'],
    initialValue: '18',
    initialUnitId: 'watt',
    min: 0,
    width: 'half',
  }),
};

/** Turns "P = V² ÷ R" into "P = (12 V)² ÷ 8 Ω = 18 W". */
function buildStep(formula: string, formatQuantity: (name: CircuitQuantity) => string): string {
  const [unknownVariable, expression] = formula.split(' = ');
  const substitutedExpression = expression
    .replace(/(\w)²/, '($1)²')
    .replace(/\w/g, (variable) => formatQuantity(VARIABLES[variable]));
  return `${unknownVariable} = ${substitutedExpression} = ${formatQuantity(VARIABLES[unknownVariable])}`;
}

function createPairMode(
  first: CircuitQuantity,
  second: CircuitQuantity,
  formula: string,
): ToolMode {
  const unknownNames = CIRCUIT_QUANTITIES.filter((name) => name !== first && name !== second);
  return createMode({
    id: `${first}-${second}`,
    label: `${LABELS[first]} & ${second}`,
    fields: { [first]: fields[first], [second]: fields[second] },
    buildResult(values, formatter) {
      const circuit = solveOhmsLaw({
        [first]: values[first].baseValue,
        [second]: values[second].baseValue,
      });
      const formatQuantity = (name: CircuitQuantity) =>
        unknownNames.includes(name)
          ? formatResultValue(circuit[name], SYMBOLS[name], formatter)
          : formatWithSiPrefix(values[name].baseValue, SYMBOLS[name], formatter.formatExact);
      const [primary, ...tiles] = unknownNames.map((name) => ({
        label: LABELS[name],
        value: formatQuantity(name),
      }));
      return {
        primary,
        tiles,
        formula,
        steps: formula.split('\n').map((line) => buildStep(line, formatQuantity)),
        explanation:
          'V is voltage, I current, R resistance and P power. The formulas hold for direct current, and for RMS values in a purely resistive AC circuit.',
      };
    },
  });
}

const modes = [
  createPairMode('voltage', 'resistance', 'I = V ÷ R\nP = V² ÷ R'),
  createPairMode('voltage', 'current', 'R = V ÷ I\nP = V × I'),
  createPairMode('voltage', 'power', 'I = P ÷ V\nR = V² ÷ P'),
  createPairMode('current', 'resistance', 'V = I × R\nP = I² × R'),
  createPairMode('current', 'power', 'V = P ÷ I\nR = P ÷ I²'),
  createPairMode('resistance', 'power', 'V = √(P × R)\nI = √(P ÷ R)'),
];

export default function OhmsLawScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
