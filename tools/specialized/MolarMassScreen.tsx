import { mapField } from '@/components/form/field';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createTextField } from '@/components/form/fields/textField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import { getItemText, type ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateMolarMass } from '@/lib/chemistry/molarMass';
import { MAX_FORMULA_LENGTH, parseFormula } from '@/lib/chemistry/parseFormula';
import {
  AMOUNT_OF_SUBSTANCE,
  createSampleFromMass,
  createSampleFromMoles,
  type Sample,
} from '@/lib/chemistry/sample';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { MASS } from '@/lib/units/quantities/mass';

import { describeMolarMass, STEP_DECIMALS, type Substance } from './chemistry/describeMolarMass';

const PARTICLE_COUNT_DIGITS = 4;

const substanceField = mapField(
  createTextField({
    label: 'Formula',
    initialValue: 'H2O',
    characterLimit: MAX_FORMULA_LENGTH,
    emptyMessage: 'Enter a formula',
    presets: ['NaCl', 'Ca(OH)2', 'CuSO4·5H2O'],
  }),
  (text): Substance => {
    const formula = parseFormula(text);
    return { ...formula, ...calculateMolarMass(formula.atoms) };
  },
);

const massField = createQuantityField({
  label: 'Mass',
  quantity: MASS,
  unitIds: ['microgram', 'milligram', 'gram', 'kilogram', 'ounce', 'pound'],
  initialValue: '100',
  initialUnitId: 'gram',
  min: 0,
});

const amountField = createQuantityField({
  label: 'Amount',
  quantity: AMOUNT_OF_SUBSTANCE,
  initialValue: '2',
  initialUnitId: 'mole',
  min: 0,
});

type Conversion = Pick<ToolResult, 'primary' | 'formula'> & { sample: Sample; operation: string };

function describeConversion(
  substance: Substance,
  { primary, formula, sample, operation }: Conversion,
  formatter: NumberFormatter,
): ToolResult {
  const molarMassResult = describeMolarMass(substance, formatter);
  const particleText = formatter.formatSignificant(sample.particleCount, PARTICLE_COUNT_DIGITS);
  return {
    ...molarMassResult,
    primary,
    tiles: [molarMassResult.primary, { label: 'Particles', value: particleText }],
    formula: `${molarMassResult.formula}\n${formula}\nParticles = moles × Avogadro constant`,
    steps: [...molarMassResult.steps, `${primary.label} = ${operation} = ${getItemText(primary)}`],
  };
}

const molarMassMode = createMode({
  id: 'molar-mass',
  label: 'Molar mass',
  fields: { substance: substanceField },
  buildResult: ({ substance }, formatter) => describeMolarMass(substance, formatter),
});

const toMolesMode = createMode({
  id: 'to-moles',
  label: 'To moles',
  fields: { substance: substanceField, mass: massField },
  buildResult({ substance, mass }, formatter) {
    const { formatExact, formatNumber, formatSignificant } = formatter;
    const { gramsPerMole, significantDigits } = substance;
    const sample = createSampleFromMass(mass.baseValue, gramsPerMole);
    const value = formatSignificant(sample.moles, significantDigits);
    const conversion = {
      sample,
      primary: { label: 'Moles', value, unit: 'mol' },
      formula: 'Moles = grams ÷ molar mass',
      operation: `${formatExact(sample.grams)} ÷ ${formatNumber(gramsPerMole, STEP_DECIMALS)}`,
    };
    return describeConversion(substance, conversion, formatter);
  },
});

const toGramsMode = createMode({
  id: 'to-grams',
  label: 'To grams',
  fields: { substance: substanceField, amount: amountField },
  buildResult({ substance, amount }, formatter) {
    const { formatExact, formatNumber, formatSignificant } = formatter;
    const { gramsPerMole, significantDigits } = substance;
    const sample = createSampleFromMoles(amount.baseValue, gramsPerMole);
    const value = formatSignificant(sample.grams, significantDigits);
    const conversion = {
      sample,
      primary: { label: 'Grams', value, unit: 'g' },
      formula: 'Grams = moles × molar mass',
      operation: `${formatExact(sample.moles)} × ${formatNumber(gramsPerMole, STEP_DECIMALS)}`,
    };
    return describeConversion(substance, conversion, formatter);
  },
});

export default function MolarMassScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={[molarMassMode, toMolesMode, toGramsMode]} />;
}
