import type { FieldValues } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';
import { createIntegerField, createNumberField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { formatPowerBase } from '@/lib/arithmetic/exponentNotation';
import { InputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import {
  createBinomial,
  createPoisson,
  type DiscreteDistribution,
} from '@/lib/probability/discreteDistributions';
import { formatProbability } from '@/lib/probability/probability';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import { formatSuperscript } from '@/lib/text/mathNotation';

import { createEventFields, evaluateEvent, type EventValues } from './countEvent';
import { DiscreteChart } from './DiscreteChart';

const binomialFields = {
  trialCount: createIntegerField({
    label: 'Trials n',
    initialValue: '10',
    min: 1,
    max: 1_000_000,
    width: 'half',
  }),
  successProbability: createFractionField({
    label: 'Probability p',
    initialValue: '0.5',
    min: 0,
    max: 1,
    width: 'half',
  }),
  ...createEventFields('Successes k'),
};

const poissonFields = {
  rate: createNumberField({
    label: 'Average count λ',
    initialValue: '4',
    greaterThan: 0,
    max: 1_000_000,
  }),
  ...createEventFields('Events k'),
};

type CountModel = {
  distribution: DiscreteDistribution;
  xLabel: string;
  /** Returns the formula for P(X = count) with the user's numbers. */
  formatMassFormula: (count: number) => string;
};

function buildEventResult(
  { distribution, xLabel, formatMassFormula }: CountModel,
  values: EventValues,
  formatter: NumberFormatter,
): Omit<ToolResult, 'formula'> {
  const event = evaluateEvent(distribution, values, formatter);
  return {
    primary: { label: event.notation, value: formatProbability(event.probability, formatter) },
    caption: event.description,
    tiles: [
      { label: 'Mean', value: formatter.formatNumber(distribution.mean) },
      { label: 'Standard deviation', value: formatter.formatNumber(distribution.variance.sqrt()) },
    ],
    details: event.relatedItems,
    content: <DiscreteChart distribution={distribution} event={event} xLabel={xLabel} />,
    steps:
      values.count === null
        ? undefined
        : [`P(X = ${formatter.formatInteger(values.count)}) = ${formatMassFormula(values.count)}`],
  };
}

function buildBinomialResult(
  values: FieldValues<typeof binomialFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { trialCount, successProbability } = values;
  for (const fieldName of ['count', 'lowerCount', 'upperCount'] as const) {
    if ((values[fieldName] ?? 0) > trialCount) {
      throw new InputError(
        `Enter at most ${formatter.formatInteger(trialCount)}, the number of trials`,
        fieldName,
      );
    }
  }
  const probabilityText = formatPowerBase(formatDecimalOrFraction(successProbability, formatter));
  const model: CountModel = {
    distribution: createBinomial(trialCount, convertToDecimal(successProbability)),
    xLabel: 'Successes',
    formatMassFormula: (count) =>
      [
        `C(${formatter.formatList([trialCount, count].map(String))})`,
        probabilityText + formatSuperscript(count),
        `(1 − ${probabilityText})${formatSuperscript(trialCount - count)}`,
      ].join(' × '),
  };
  return {
    ...buildEventResult(model, values, formatter),
    formula: 'P(X = k) = C(n, k) × p^k × (1 − p)^(n − k)\nP(X ≤ k) = P(X = 0) + … + P(X = k)',
    explanation:
      'X counts the successes in n independent trials that each succeed with probability p, which can be a fraction such as 1/6. “At most”, “At least” and “Between” include their limits.',
  };
}

function buildPoissonResult(
  values: FieldValues<typeof poissonFields>,
  formatter: NumberFormatter,
): ToolResult {
  const rateText = formatter.formatExact(values.rate);
  const model: CountModel = {
    distribution: createPoisson(values.rate),
    xLabel: 'Events',
    formatMassFormula: (count) =>
      `${formatPowerBase(rateText)}${formatSuperscript(count)} × e^(−${rateText}) ÷ ${formatter.formatInteger(count)}!`,
  };
  return {
    ...buildEventResult(model, values, formatter),
    formula: 'P(X = k) = λ^k × e^(−λ) ÷ k!\nP(X ≤ k) = P(X = 0) + … + P(X = k)',
    explanation:
      'X counts independent events in an interval that has λ of them on average. “At most”, “At least” and “Between” include their limits.',
  };
}

export const binomialMode = createMode({
  id: 'binomial',
  label: 'Binomial',
  fields: binomialFields,
  buildResult: buildBinomialResult,
});

export const poissonMode = createMode({
  id: 'poisson',
  label: 'Poisson',
  fields: poissonFields,
  buildResult: buildPoissonResult,
});
