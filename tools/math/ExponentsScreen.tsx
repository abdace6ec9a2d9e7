import type Fraction from 'fraction.js';

import { createFractionField } from '@/components/form/fields/fractionField';
import { createNotationField } from '@/components/form/fields/notationField';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import {
  formatPower,
  formatRadical,
  formatSimplestRadical,
} from '@/lib/arithmetic/exponentNotation';
import {
  calculateExactPower,
  calculateLogarithms,
  calculateRealPower,
  calculateRoot,
} from '@/lib/arithmetic/exponents';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import { describePowerSteps } from '@/lib/arithmetic/powerSteps';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { Decimal } from '@/lib/number/decimal';
import { formatDecimalOrFraction, formatFraction } from '@/lib/rational/formatFraction';
import { convertToDecimal, parseUnboundedFraction } from '@/lib/rational/fraction';

const MAX_EXPONENT = 1e12;
const EULER_NUMBER = Decimal.exp(1);

function parseLogarithmBase(text: string): Fraction | 'e' {
  return text.trim().toLowerCase() === 'e' ? 'e' : parseUnboundedFraction(text);
}

const powerMode = createMode({
  id: 'power',
  label: 'Power',
  fields: {
    base: createFractionField({ label: 'Base', initialValue: '2', width: 'half' }),
    exponent: createFractionField({
      label: 'Exponent',
      initialValue: '10',
      min: -MAX_EXPONENT,
      max: MAX_EXPONENT,
      width: 'half',
    }),
  },
  buildResult({ base, exponent }, formatter) {
    const power = calculateRealPower(convertToDecimal(base), exponent);
    const powerText = formatter.formatNumber(power);
    const exactPower = calculateExactPower(base, exponent);
    const exactText = exactPower && formatFraction(exactPower, formatter);
    return {
      primary: { label: 'Result', value: powerText },
      caption: formatPower(formatDecimalOrFraction(base, formatter), exponent, formatter),
      details:
        exactText && exactText !== powerText ? [{ label: 'Exact value', value: exactText }] : [],
      formula: 'bⁿ = b × b × … × b (n factors)\nb^(−n) = 1 ÷ bⁿ\nb^(m/n) = n-th root of b^m',
      steps: describePowerSteps({ base, exponent, power }, formatter),
      explanation: 'The base and the exponent can be fractions, such as 1/3.',
    };
  },
});

const rootMode = createMode({
  id: 'root',
  label: 'Root',
  fields: {
    radicand: createNotationField({
      label: 'Number',
      initialValue: '27',
      parseInput: parseUnboundedFraction,
    }),
    degree: createIntegerField({
      label: 'Degree',
      initialValue: '3',
      presets: ['2', '3', '4', '5'],
      min: 1,
      max: 1_000_000,
    }),
  },
  buildResult({ radicand, degree }, formatter) {
    const value = convertToDecimal(radicand);
    const radicalText = formatRadical(formatDecimalOrFraction(radicand, formatter), degree);
    const simplestText = formatSimplestRadical(value, degree, formatter);
    return {
      primary: { label: 'Result', value: formatter.formatNumber(calculateRoot(value, degree)) },
      caption: simplestText === null ? radicalText : `${radicalText} = ${simplestText}`,
      formula: 'n-th root of x = x^(1/n)',
      explanation:
        'Degree 2 is the square root and degree 3 the cube root. An even root is the positive one. An odd root has the sign of the number.',
    };
  },
});

const logarithmMode = createMode({
  id: 'logarithm',
  label: 'Logarithm',
  fields: {
    argument: createNotationField({
      label: 'Number',
      initialValue: '8',
      parseInput: parseUnboundedFraction,
    }),
    logarithmBase: createNotationField({
      label: 'Base',
      initialValue: '2',
      presets: ['2', 'e', '10'],
      parseInput: parseLogarithmBase,
    }),
  },
  buildResult({ argument, logarithmBase }, formatter) {
    const { formatNumber } = formatter;
    const { logarithm, natural, common, binary } = calculateLogarithms(
      convertToDecimal(argument),
      logarithmBase === 'e' ? EULER_NUMBER : convertToDecimal(logarithmBase),
    );
    const argumentText = formatDecimalOrFraction(argument, formatter);
    const baseText =
      logarithmBase === 'e' ? 'e' : formatDecimalOrFraction(logarithmBase, formatter);
    return {
      primary: { label: 'Result', value: formatNumber(logarithm) },
      caption: `Logarithm of ${argumentText} in base ${baseText}`,
      details: [
        { label: 'Natural (ln)', value: formatNumber(natural) },
        { label: 'Base 10 (log)', value: formatNumber(common) },
        { label: 'Base 2', value: formatNumber(binary) },
      ],
      formula: 'Logarithm = ln(number) ÷ ln(base)',
      steps: [
        `Change the base:\nln(${argumentText}) ÷ ln(${baseText}) ${formatEquality(logarithm, formatter)}`,
      ],
      explanation: 'The logarithm is the exponent that turns the base into the number.',
    };
  },
});

const modes = [powerMode, rootMode, logarithmMode];

export default function ExponentsScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
