import type { ToolResult } from '@/components/results/toolResult';
import type { Complex } from '@/lib/complex/complex';
import { formatAngle, formatComplex, formatPolar } from '@/lib/complex/formatComplex';
import { convertToPolar, type Polar, type PolarAngleUnit } from '@/lib/complex/polar';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { ArgandDiagram } from './ArgandDiagram';

type Calculation = Pick<ToolResult, 'formula' | 'steps' | 'explanation'> & {
  label: string;
  value: Complex;
  /** The polar form of `value`, when the caller has calculated it. */
  polar?: Polar;
  operands: readonly Complex[];
  angleUnit: PolarAngleUnit;
  isPolarPrimary?: boolean;
};

/** Shows one complex number in both forms, and draws it with its operands. */
export function buildComplexResult(
  {
    label,
    value,
    polar = convertToPolar(value),
    operands,
    angleUnit,
    isPolarPrimary,
    ...method
  }: Calculation,
  formatter: NumberFormatter,
): ToolResult {
  const rectangularItem = { label, value: formatComplex(value, formatter) };
  const polarItem = { label: 'Polar form', value: formatPolar(polar, angleUnit, formatter) };
  return {
    ...method,
    primary: isPolarPrimary ? polarItem : rectangularItem,
    tiles: [isPolarPrimary ? rectangularItem : polarItem],
    details: [
      { label: 'Real part', value: formatter.formatNumber(value.real) },
      { label: 'Imaginary part', value: formatter.formatNumber(value.imaginary) },
      { label: 'Modulus', value: formatter.formatNumber(polar.modulus) },
      {
        label: 'Argument',
        value: polar.modulus.isZero()
          ? 'None'
          : formatAngle(polar.angleDegrees, angleUnit, formatter),
      },
    ],
    content: <ArgandDiagram operands={operands} resultLabel={label} results={[value]} />,
  };
}
