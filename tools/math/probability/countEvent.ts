import { showWhen, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createIntegerField } from '@/components/form/fields/numberFields';
import type { ResultItem } from '@/components/results/toolResult';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import type { DiscreteDistribution } from '@/lib/probability/discreteDistributions';
import {
  calculateComparisons,
  calculateDiscreteBetween,
  type Comparison,
} from '@/lib/probability/discreteProbability';
import {
  formatProbability,
  negateProbability,
  type Probability,
} from '@/lib/probability/probability';

type ComparisonDefinition = {
  label: string;
  symbol: string;
  isSatisfied: (outcome: number, count: number) => boolean;
};

const COMPARISON_IDS: Comparison[] = ['exactly', 'atMost', 'atLeast', 'fewerThan', 'moreThan'];

const COMPARISONS: Record<Comparison, ComparisonDefinition> = {
  exactly: { label: 'Exactly', symbol: '=', isSatisfied: (outcome, count) => outcome === count },
  atMost: { label: 'At most', symbol: '≤', isSatisfied: (outcome, count) => outcome <= count },
  atLeast: { label: 'At least', symbol: '≥', isSatisfied: (outcome, count) => outcome >= count },
  fewerThan: { label: 'Fewer than', symbol: '<', isSatisfied: (outcome, count) => outcome < count },
  moreThan: { label: 'More than', symbol: '>', isSatisfied: (outcome, count) => outcome > count },
};

const COUNT_RANGE = { min: 0, max: 10_000_000 };

export function createEventFields(countLabel: string) {
  return {
    comparison: createChoiceField({
      label: 'Chance of',
      control: 'chips',
      options: [
        ...COMPARISON_IDS.map((value) => ({ value, label: COMPARISONS[value].label })),
        { value: 'between', label: 'Between' },
      ],
    }),
    count: showWhen(
      'comparison',
      COMPARISON_IDS,
      createIntegerField({ ...COUNT_RANGE, label: countLabel, initialValue: '3' }),
    ),
    lowerCount: showWhen(
      'comparison',
      ['between'],
      createIntegerField({ ...COUNT_RANGE, label: 'From', initialValue: '3', width: 'half' }),
    ),
    upperCount: showWhen(
      'comparison',
      ['between'],
      createIntegerField({ ...COUNT_RANGE, label: 'To', initialValue: '6', width: 'half' }),
    ),
  };
}

export type EventValues = FieldValues<ReturnType<typeof createEventFields>>;

export type CountEvent = {
  /** "P(X ≤ 3)" */
  notation: string;
  /** "At most 3" */
  description: string;
  probability: Probability;
  includesCount: (count: number) => boolean;
  relatedItems: ResultItem[];
};

function evaluateComparison(
  distribution: DiscreteDistribution,
  comparison: Comparison,
  count: number,
  formatter: NumberFormatter,
): CountEvent {
  const probabilities = calculateComparisons(distribution, count);
  const countText = formatter.formatInteger(count);
  const describeComparison = (id: Comparison) => `${COMPARISONS[id].label} ${countText}`;
  const { symbol, isSatisfied } = COMPARISONS[comparison];
  return {
    notation: `P(X ${symbol} ${countText})`,
    description: describeComparison(comparison),
    probability: probabilities[comparison],
    includesCount: (outcome) => isSatisfied(outcome, count),
    relatedItems: COMPARISON_IDS.filter((id) => id !== comparison).map((id) => ({
      label: describeComparison(id),
      value: formatProbability(probabilities[id], formatter),
    })),
  };
}

function evaluateInterval(
  distribution: DiscreteDistribution,
  [lowerCount, upperCount]: number[],
  formatter: NumberFormatter,
): CountEvent {
  const probability = calculateDiscreteBetween(distribution, lowerCount, upperCount);
  const [lowerText, upperText] = [lowerCount, upperCount].map(formatter.formatInteger);
  return {
    notation: `P(${lowerText} ≤ X ≤ ${upperText})`,
    description: `From ${lowerText} to ${upperText}, both included`,
    probability,
    includesCount: (outcome) => outcome >= lowerCount && outcome <= upperCount,
    relatedItems: [
      {
        label: 'Outside this range',
        value: formatProbability(negateProbability(probability), formatter),
      },
    ],
  };
}

export function evaluateEvent(
  distribution: DiscreteDistribution,
  values: EventValues,
  formatter: NumberFormatter,
): CountEvent {
  const counts = [values.count, values.lowerCount, values.upperCount].filter(
    (count) => count !== null,
  );
  return values.comparison === 'between'
    ? evaluateInterval(distribution, counts, formatter)
    : evaluateComparison(distribution, values.comparison, counts[0], formatter);
}
