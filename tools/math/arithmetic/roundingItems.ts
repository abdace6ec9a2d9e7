import type { ResultItem } from '@/components/results/toolResult';
import {
  convertToEngineering,
  convertToScientific,
  type ExponentNotation,
  type RoundedNumber,
} from '@/lib/arithmetic/rounding';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatSuperscript } from '@/lib/text/mathNotation';

export function buildRoundedItem(
  { value, decimalCount }: RoundedNumber,
  formatter: NumberFormatter,
): ResultItem {
  return { label: 'Rounded', value: formatter.localizeText(value.toFixed(decimalCount)) };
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
