import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { RoundedNumber, RoundingRule } from './rounding';
import { RoundingDecimal } from './roundingInput';

const RULE_ACTIONS: Record<RoundingRule, string> = {
  'half-up': 'It is exactly halfway, so go away from 0',
  'half-even': 'It is exactly halfway, so take the even one',
  ceiling: 'Take the greater one',
  floor: 'Take the smaller one',
  truncate: 'Take the one nearer to 0',
};

export function formatRoundedNumber(
  { value, decimalCount }: RoundedNumber,
  formatter: NumberFormatter,
): string {
  return formatter.localizeText(value.toFixed(decimalCount));
}

/** `roundNumber` rounds `number` by the rule that it receives. */
export function describeRoundingSteps(
  { number, rule }: { number: Decimal; rule: RoundingRule },
  roundNumber: (rule: RoundingRule) => RoundedNumber,
  formatter: NumberFormatter,
): string[] {
  const lower = roundNumber('floor');
  const upper = roundNumber('ceiling');
  if (lower.value.equals(upper.value)) return ['The number needs no rounding'];

  const [lowerText, upperText, resultText] = [lower, upper, roundNumber(rule)].map((rounded) =>
    formatRoundedNumber(rounded, formatter),
  );
  const isTie = RoundingDecimal.add(lower.value, upper.value).dividedBy(2).equals(number);
  const isNearestRule = rule === 'half-up' || rule === 'half-even';
  const action = isNearestRule && !isTie ? 'Take the nearer one' : RULE_ACTIONS[rule];
  return [`The number lies between ${lowerText} and ${upperText}`, `${action}:\n${resultText}`];
}
