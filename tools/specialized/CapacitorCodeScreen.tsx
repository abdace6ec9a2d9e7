import { mapField } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createTextField } from '@/components/form/fields/textField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ResultItem } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import {
  calculateCapacitanceRange,
  getTolerance,
  type CapacitorTolerance,
} from '@/lib/electrical/capacitorRatings';
import { decodeCapacitor } from '@/lib/electrical/decodeCapacitor';
import { encodeCapacitor, formatLetterCode } from '@/lib/electrical/encodeCapacitor';
import { formatCapacitance, formatTolerance } from '@/lib/electrical/formatCapacitance';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { CAPACITANCE } from '@/lib/units/quantities/capacitance';

type Capacitor = { picofarads: Decimal; tolerance: CapacitorTolerance | null };

const METHOD = {
  formula: 'Picofarads = first two digits × multiplier',
  explanation:
    'The third digit counts the zeros to add, except that 8 divides by 100 and 9 by 10. One or two digits alone are picofarads. In 4R7, 4n7 and 4u7 the letter is the decimal point and the unit: pF, nF or µF. In 2A104J and 104J100, J is the tolerance, and both 2A and 100 mean 100 V.',
};

function formatCapacitor({ picofarads, tolerance }: Capacitor, formatter: NumberFormatter): string {
  const valueText = formatCapacitance(picofarads, formatter);
  return tolerance ? `${valueText} ${formatTolerance(tolerance, formatter)}` : valueText;
}

function buildDetails(
  { picofarads, tolerance }: Capacitor,
  formatter: NumberFormatter,
): ResultItem[] {
  const { formatExact } = formatter;
  const unitItems = [
    { label: 'Picofarads', value: formatExact(picofarads), unit: 'pF' },
    { label: 'Nanofarads', value: formatExact(picofarads.dividedBy(1e3)), unit: 'nF' },
    { label: 'Microfarads', value: formatExact(picofarads.dividedBy(1e6)), unit: 'µF' },
  ];
  if (!tolerance) return unitItems;
  const [minText, maxText] = calculateCapacitanceRange(picofarads, tolerance).map((limit) =>
    formatCapacitance(limit, formatter),
  );
  return [...unitItems, { label: 'Minimum', value: minText }, { label: 'Maximum', value: maxText }];
}

const decodeMode = createMode({
  id: 'decode',
  label: 'Code to value',
  fields: {
    marking: mapField(
      createTextField({
        label: 'Code',
        initialValue: '104K',
        characterLimit: 16,
        emptyMessage: 'Enter the code on the capacitor',
        autoCapitalize: 'none',
        presets: ['104K', '2A473J', '4n7', '4R7'],
      }),
      (text, { numberFormat }) => decodeCapacitor(text, numberFormat),
    ),
  },
  buildResult({ marking }, formatter) {
    const { formatExact } = formatter;
    const { significand, multiplier, picofarads, ratedVoltage, literalPicofarads } = marking;
    return {
      ...METHOD,
      primary: { label: 'Capacitance', value: formatCapacitor(marking, formatter) },
      notes: literalPicofarads
        ? [
            `Some makers print the picofarads in full, so this part may be ${formatCapacitance(literalPicofarads, formatter)}.`,
          ]
        : [],
      details: [
        ...(ratedVoltage
          ? [{ label: 'Rated voltage', value: `${formatExact(ratedVoltage)} V` }]
          : []),
        ...buildDetails(marking, formatter),
      ],
      steps: [
        `${formatExact(significand)} × ${formatExact(multiplier)} pF = ${formatExact(picofarads)} pF`,
      ],
    };
  },
});

const encodeMode = createMode({
  id: 'encode',
  label: 'Value to code',
  fields: {
    capacitance: createQuantityField({
      label: 'Capacitance',
      quantity: CAPACITANCE,
      initialValue: '100',
      initialUnitId: 'nanofarad',
      greaterThan: 0,
      width: 'half',
    }),
    toleranceLetter: createChoiceField({
      label: 'Tolerance',
      control: 'picker',
      options: [
        { value: 'none', label: 'Not marked' },
        { value: 'F', label: '±1% (F)' },
        { value: 'G', label: '±2% (G)' },
        { value: 'J', label: '±5% (J)' },
        { value: 'K', label: '±10% (K)' },
        { value: 'M', label: '±20% (M)' },
        { value: 'Z', label: '+80% −20% (Z)' },
      ],
      initialValue: 'K',
      width: 'half',
    }),
  },
  buildResult({ capacitance, toleranceLetter }, formatter) {
    const picofarads = capacitance.baseValue.times('1e12');
    const suffix = toleranceLetter === 'none' ? '' : toleranceLetter;
    const capacitor = { picofarads, tolerance: suffix ? getTolerance(suffix, picofarads) : null };
    return {
      ...METHOD,
      primary: { label: 'Code', value: encodeCapacitor(picofarads, formatter) + suffix },
      caption: formatCapacitor(capacitor, formatter),
      notes:
        capacitor.tolerance?.unit === 'pF'
          ? [`Up to 10 pF, ${suffix} gives the tolerance in picofarads, not in percent.`]
          : [],
      details: [
        { label: 'Letter code', value: formatLetterCode(picofarads) + suffix },
        ...buildDetails(capacitor, formatter),
      ],
    };
  },
});

export default function CapacitorCodeScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={[decodeMode, encodeMode]} />;
}
