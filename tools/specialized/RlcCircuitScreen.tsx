import { makeOptional } from '@/components/form/field';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode, type ToolMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { Topology } from '@/lib/electrical/rlcCircuit';
import { CAPACITANCE } from '@/lib/units/quantities/capacitance';
import { FREQUENCY } from '@/lib/units/quantities/frequency';
import { INDUCTANCE } from '@/lib/units/quantities/inductance';
import { RESISTANCE } from '@/lib/units/quantities/resistance';

import { buildRlcResult } from './electrical/buildRlcResult';

const fields = {
  resistance: createQuantityField({
    label: 'Resistance',
    quantity: RESISTANCE,
    initialValue: '10',
    initialUnitId: 'ohm',
    min: 0,
    max: '1e12',
  }),
  inductance: createQuantityField({
    label: 'Inductance',
    quantity: INDUCTANCE,
    initialValue: '10',
    initialUnitId: 'millihenry',
    greaterThan: 0,
    max: '1e6',
    width: 'half',
  }),
  capacitance: createQuantityField({
    label: 'Capacitance',
    quantity: CAPACITANCE,
    initialValue: '1',
    initialUnitId: 'microfarad',
    greaterThan: 0,
    max: '1e6',
    width: 'half',
  }),
  frequency: makeOptional(
    createQuantityField({
      label: 'Frequency',
      quantity: FREQUENCY,
      unitIds: ['hertz', 'kilohertz', 'megahertz', 'gigahertz', 'radian-per-second'],
      initialUnitId: 'hertz',
      greaterThan: 0,
      max: '1e12',
    }),
  ),
};

function createTopologyMode(topology: Topology, label: string): ToolMode {
  return createMode({
    id: topology,
    label,
    fields,
    buildResult({ resistance, inductance, capacitance, frequency }, formatter) {
      const circuit = {
        topology,
        resistance: resistance.baseValue,
        inductance: inductance.baseValue,
        capacitance: capacitance.baseValue,
      };
      return buildRlcResult(circuit, frequency?.baseValue, formatter);
    },
  });
}

const modes = [createTopologyMode('series', 'Series'), createTopologyMode('parallel', 'Parallel')];

export default function RlcCircuitScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
