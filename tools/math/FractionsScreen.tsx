import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNotationField } from '@/components/form/fields/notationField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import {
  expandToDecimal,
  formatExpansion,
  MAX_PERIOD_DIGITS,
  type DecimalExpansion,
} from '@/lib/arithmetic/decimalExpansion';
import { convertExpansionToFraction, parseExpansion } from '@/lib/arithmetic/decimalToFraction';
import {
  describeInputSteps,
  describeSimplificationSteps,
  solveFractionOperation,
  type FractionSolution,
} from '@/lib/arithmetic/fractionSteps';
import {
  formatMixedNumber,
  parseFractionInput,
  reduceFraction,
  simplifyFraction,
} from '@/lib/arithmetic/unreducedFraction';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatAsDecimal, formatFraction } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import { formatCount } from '@/lib/text/formatCount';

const OPERATION_FORMULAS = {
  '+': 'a/n + b/n = (a + b)/n',
  '−': 'a/n − b/n = (a − b)/n',
  '×': 'a/b × c/d = (a × c)/(b × d)',
  '÷': 'a/b ÷ c/d = a/b × d/c',
};

function buildFractionResult(
  { result, steps }: FractionSolution,
  formatter: NumberFormatter,
): Omit<ToolResult, 'formula'> {
  const value = reduceFraction(result);
  const mixedText = formatMixedNumber(simplifyFraction(result).lowestTerms, formatter);
  return {
    primary: { label: 'Result', value: formatFraction(value, formatter) },
    tiles: [
      ...(mixedText === null ? [] : [{ label: 'Mixed number', value: mixedText }]),
      { label: 'As a decimal', value: formatAsDecimal(value, formatter) },
    ],
    steps: [...steps, ...describeSimplificationSteps(result, formatter)],
  };
}

function describePeriod({ periodDigits, isTruncated }: DecimalExpansion): string {
  if (isTruncated) return `The repeating part is cut after its first ${MAX_PERIOD_DIGITS} digits`;
  if (periodDigits === '') return 'Exact, with no repeating part';
  return `The part in parentheses repeats (${formatCount(periodDigits.length, 'digit')})`;
}

const calculateMode = createMode({
  id: 'calculate',
  label: 'Calculate',
  fields: {
    left: createNotationField({
      label: 'First fraction',
      initialValue: '1/3',
      width: 'half',
      parseInput: parseFractionInput,
    }),
    right: createNotationField({
      label: 'Second fraction',
      initialValue: '1/4',
      width: 'half',
      parseInput: parseFractionInput,
    }),
    operator: createChoiceField({
      label: 'Operation',
      options: [
        { value: '+', label: 'Add' },
        { value: '−', label: 'Subtract' },
        { value: '×', label: 'Multiply' },
        { value: '÷', label: 'Divide' },
      ],
    }),
  },
  buildResult: (operation, formatter) => ({
    ...buildFractionResult(solveFractionOperation(operation, formatter), formatter),
    formula: OPERATION_FORMULAS[operation.operator],
    explanation: 'A mixed number such as 1 1/2 takes a space. Whole numbers and decimals work too.',
  }),
});

const simplifyMode = createMode({
  id: 'simplify',
  label: 'Simplify',
  fields: {
    unreducedFraction: createNotationField({
      label: 'Fraction',
      initialValue: '18/24',
      parseInput: parseFractionInput,
    }),
  },
  buildResult({ unreducedFraction }, formatter) {
    const steps = describeInputSteps(unreducedFraction, formatter);
    return {
      ...buildFractionResult({ result: unreducedFraction, steps }, formatter),
      formula: 'a/b = (a ÷ GCD)/(b ÷ GCD)',
    };
  },
});

const toFractionMode = createMode({
  id: 'to-fraction',
  label: 'To fraction',
  fields: {
    expansion: createNotationField({
      label: 'Decimal',
      initialValue: '0.1(6)',
      presets: ['0.375', '0.(3)', '0.1(6)', '1.(27)'],
      parseInput: parseExpansion,
    }),
  },
  buildResult: ({ expansion }, formatter) => ({
    ...buildFractionResult(convertExpansionToFraction(expansion, formatter), formatter),
    formula: 'Fraction = digits ÷ power of ten\nA repeating part cancels by subtraction',
    explanation: 'Put digits that repeat forever in parentheses.',
  }),
});

const toDecimalMode = createMode({
  id: 'to-decimal',
  label: 'To decimal',
  fields: {
    fraction: createNotationField({
      label: 'Fraction',
      initialValue: '7/12',
      parseInput: parseFractionInput,
    }),
  },
  buildResult({ fraction }, formatter) {
    const { formatInteger, formatNumber, formatPercent } = formatter;
    const value = reduceFraction(fraction);
    const decimal = convertToDecimal(value);
    const expansion = expandToDecimal(value);
    const decimalText = formatExpansion(expansion, formatter);
    return {
      primary: { label: 'Result', value: decimalText },
      caption: describePeriod(expansion),
      details: [
        { label: 'Rounded', value: formatNumber(decimal) },
        { label: 'Percent', value: formatPercent(decimal.times(100)) },
      ],
      formula: 'Decimal = numerator ÷ denominator',
      steps: [
        ...describeInputSteps(fraction, formatter),
        `Use long division:\n${formatInteger(fraction.numerator)} ÷ ${formatInteger(fraction.denominator)} = ${decimalText}`,
      ],
      explanation:
        'The digits end when the remainder is 0, and repeat when a remainder comes back.',
    };
  },
});

const modes = [calculateMode, simplifyMode, toFractionMode, toDecimalMode];

export default function FractionsScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
