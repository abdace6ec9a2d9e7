import { AppText } from '@/components/AppText';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { Band, BandColor } from '@/lib/electrical/resistorBands';
import {
  calculateResistanceRange,
  decodeResistance,
  encodeResistance,
  formatResistance,
  joinDigits,
  type ValueBands,
} from '@/lib/electrical/resistorCode';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { RESISTANCE } from '@/lib/units/quantities/resistance';

import { bandFields, MULTIPLIER, TEMPERATURE, TOLERANCE } from './electrical/bandFields';
import { ResistorDrawing } from './electrical/ResistorDrawing';

type Resistor = ValueBands & { tolerance: Band; temperature: Band | null };

function listColors({ digits, multiplier, tolerance, temperature }: Resistor): BandColor[] {
  return [...digits, multiplier, tolerance, temperature]
    .filter((band) => band !== null)
    .map(({ color }) => color);
}

function formatResistor(resistor: Resistor, formatter: NumberFormatter): string {
  const toleranceText = TOLERANCE.formatValue(resistor.tolerance.value, formatter);
  return `${formatResistance(decodeResistance(resistor), formatter)} ${toleranceText}`;
}

function buildSharedBlocks(
  resistor: Resistor,
  formatter: NumberFormatter,
): Omit<ToolResult, 'primary'> {
  const { digits, multiplier, tolerance, temperature } = resistor;
  const ohms = decodeResistance(resistor);
  const [minOhms, maxOhms] = calculateResistanceRange(ohms, tolerance.value);
  return {
    notes:
      tolerance.color === 'Gray'
        ? [
            `On older resistors a gray tolerance band means ${TOLERANCE.formatValue(0.05, formatter)}.`,
          ]
        : [],
    details: [
      { label: 'Minimum', value: formatResistance(minOhms, formatter) },
      { label: 'Maximum', value: formatResistance(maxOhms, formatter) },
      ...(temperature
        ? [
            {
              label: 'Temperature coefficient',
              value: TEMPERATURE.formatValue(temperature.value, formatter),
            },
          ]
        : []),
    ],
    formula: 'Resistance = digits × multiplier',
    steps: [
      `${joinDigits(digits)} ${MULTIPLIER.formatValue(multiplier.value, formatter)} = ${formatResistance(ohms, formatter)}`,
    ],
    explanation:
      'Read from the end where the bands are closest together. Four bands hold two digits, and five or six hold three. The multiplier and the tolerance follow, and a sixth band is the temperature coefficient. The colors are those of IEC 60062.',
  };
}

const decodeMode = createMode({
  id: 'decode',
  label: 'Colors to value',
  fields: bandFields,
  buildResult(
    { firstDigit, secondDigit, thirdDigit, multiplier, tolerance, temperature },
    formatter,
  ) {
    const digits = [firstDigit, secondDigit, thirdDigit].filter((band) => band !== null);
    const resistor = { digits, multiplier, tolerance, temperature };
    const primary = { label: 'Resistance', value: formatResistor(resistor, formatter) };
    return {
      ...buildSharedBlocks(resistor, formatter),
      primary,
      primaryContent: (
        <>
          <AppText variant="display" color="onGradient">
            {primary.value}
          </AppText>
          <ResistorDrawing colors={listColors(resistor)} />
        </>
      ),
    };
  },
});

const encodeMode = createMode({
  id: 'encode',
  label: 'Value to colors',
  fields: {
    bandCount: bandFields.bandCount,
    resistance: createQuantityField({
      label: 'Resistance',
      quantity: RESISTANCE,
      initialValue: '4.7',
      initialUnitId: 'kiloohm',
      min: 0,
      width: 'half',
    }),
    tolerance: bandFields.tolerance,
    temperature: bandFields.temperature,
  },
  buildResult({ bandCount, resistance, tolerance, temperature }, formatter) {
    const valueBands = encodeResistance(resistance.baseValue, Number(bandCount), formatter);
    const resistor = { ...valueBands, tolerance, temperature };
    const colors = listColors(resistor);
    return {
      ...buildSharedBlocks(resistor, formatter),
      primary: { label: 'Colors', value: colors.join(', ') },
      primaryContent: <ResistorDrawing colors={colors} />,
      caption: formatResistor(resistor, formatter),
    };
  },
});

export default function ResistorCodeScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={[decodeMode, encodeMode]} />;
}
