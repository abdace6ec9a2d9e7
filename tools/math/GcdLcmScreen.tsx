import { mapField, type FieldValues } from '@/components/form/field';
import { createListField } from '@/components/form/fields/listField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { InputError } from '@/lib/InputError';
import { calculateListGcd, calculateListLcm, MAX_LCM_DIGITS } from '@/lib/integers/gcd';
import { buildGcdSteps } from '@/lib/integers/gcdSteps';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const MAX_VALUE_COUNT = 1000;

function convertToIntegers(
  values: readonly Decimal[],
  { formatExact, formatInteger }: NumberFormatter,
): bigint[] {
  if (values.length > MAX_VALUE_COUNT) {
    throw new InputError(`Enter at most ${formatInteger(MAX_VALUE_COUNT)} numbers`);
  }
  return values.map((value, index) => {
    if (value.isInteger()) return BigInt(value.toFixed());
    throw new InputError(`Item ${index + 1}, “${formatExact(value)}”, is not a whole number`);
  });
}

const fields = {
  values: mapField(
    createListField({ label: 'Numbers', initialValue: '12, 18, 30' }),
    convertToIntegers,
  ),
};

function buildGcdLcmResult(
  { values }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const lcm = calculateListLcm(values);
  const gcdText = formatter.formatInteger(calculateListGcd(values));
  const lcmText =
    lcm === null ? `Too large: over ${MAX_LCM_DIGITS} digits` : formatter.formatInteger(lcm);
  return {
    primary: { label: 'GCD', value: gcdText },
    tiles: [{ label: 'LCM', value: lcmText }],
    formula:
      'GCD: the greatest number that divides all of them\nLCM: the least number that all of them divide',
    steps: buildGcdSteps(values, { gcdText, lcmText }, formatter),
    explanation:
      'Signs are ignored. The greatest common divisor (GCD) is also called the highest common factor (HCF). LCM stands for least common multiple.',
  };
}

export default function GcdLcmScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildGcdLcmResult} />;
}
