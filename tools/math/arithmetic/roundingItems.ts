import type { ToolResult } from '@/components/results/toolResult';
import {
  convertToEngineering,
  convertToScientific,
  type ExponentNotation,
  type RoundedNumber,
  type RoundingRule,
} from '@/lib/arithmetic/rounding';
import { describeRoundingSteps, formatRoundedNumber } from '@/lib/arithmetic/roundingSteps';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatSuperscript } from '@/lib/text/mathNotation';

/** `roundNumber` rounds `input.number` by the rule that it receives. */
export function buildRoundedResult(
  input: { number: Decimal; rule: RoundingRule },
  roundNumber: (rule: RoundingRule) => RoundedNumber,
  formatter: NumberFormatter,
): Pick<ToolResult, 'primary' | 'steps'> {
  return {
    primary: { label: 'Rounded', value: formatRoundedNumber(roundNumber(input.rule), formatter) },
    steps: describeRoundingSteps(input, roundNumber, formatter),
  };
}

/** Shows "1.23 × 10³" and copies "1.23E3", which calculators and spreadsheets read. */
function buildNotationItem(
  label: string,
  { mantissa, exponent }: ExponentNotation,
  formatter: NumberFormatter,
) {
  const mantissaText = formatter.localizeText(mantissa);
  const exponentText = formatter.formatInteger(exponent);
  const powerText = exponent < 0 ? `10^${exponentText}` : `10${formatSuperscript(exponent)}`;
  return {
    label,
    value: `${mantissaText} × ${powerText}`,
    copyText: `${mantissaText}E${exponentText}`,
  };
}

export function buildNotationItems(value: Decimal, digitCount: number, formatter: NumberFormatter) {
  return {
    scientific: buildNotationItem('Scientific', convertToScientific(value, digitCount), formatter),
    engineering: buildNotationItem(
      'Engineering',
      convertToEngineering(value, digitCount),
      formatter,
    ),
  };
}
