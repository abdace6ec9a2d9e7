import { showWhen, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createFractionField } from '@/components/form/fields/fractionField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import {
  describeProportionSteps,
  formatProportion,
  PROPORTION_EQUATIONS,
  PROPORTION_TERM_NAMES,
  solveProportion,
  type ProportionKind,
  type ProportionTermName,
} from '@/lib/arithmetic/proportion';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatAsDecimal, formatFraction } from '@/lib/rational/formatFraction';

const EXPLANATIONS = {
  direct: 'Both quantities grow together. If A items cost B, then C items cost D.',
  inverse:
    'One quantity falls as the other grows. If A workers need B days, then C workers need D days.',
};

function createTermField(termName: ProportionTermName, initialValue: string) {
  return showWhen(
    'unknownName',
    PROPORTION_TERM_NAMES.filter((name) => name !== termName),
    createFractionField({ label: termName, initialValue, width: 'third' }),
  );
}

const fields = {
  unknownName: createChoiceField({
    label: 'Unknown',
    options: PROPORTION_TERM_NAMES.map((name) => ({ value: name, label: `Find ${name}` })),
    initialValue: 'D',
  }),
  A: createTermField('A', '3'),
  B: createTermField('B', '4'),
  C: createTermField('C', '9'),
  D: createTermField('D', '12'),
};

function buildProportionResult(
  kind: ProportionKind,
  { unknownName, ...terms }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const proportion = { kind, unknownName, terms };
  const solution = solveProportion(proportion);
  return {
    primary: {
      label: `Value of ${unknownName}`,
      value: formatAsDecimal(solution, formatter),
    },
    caption: formatProportion({ kind, terms: { ...terms, [unknownName]: solution } }, formatter),
    details:
      solution.d === 1n
        ? []
        : [{ label: 'As a fraction', value: formatFraction(solution, formatter) }],
    formula: PROPORTION_EQUATIONS[kind],
    steps: describeProportionSteps(proportion, formatter),
    explanation: EXPLANATIONS[kind],
  };
}

function createProportionMode(kind: ProportionKind, label: string) {
  return createMode({
    id: kind,
    label,
    heading: PROPORTION_EQUATIONS[kind],
    fields,
    buildResult: (values, formatter) => buildProportionResult(kind, values, formatter),
  });
}

const modes = [
  createProportionMode('direct', 'Direct'),
  createProportionMode('inverse', 'Inverse'),
];

export default function ProportionScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
