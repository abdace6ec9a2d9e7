import type { ToolResult } from '@/components/results/toolResult';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';
import {
  addVectors,
  calculateCrossProduct,
  calculateDotProduct,
  subtractVectors,
  type Vector,
} from '@/lib/vector/vector';
import {
  calculateAngleDegrees,
  calculateMagnitude,
  calculateUnitVector,
  isZeroVector,
  projectVector,
} from '@/lib/vector/vectorGeometry';
import { buildVectorSteps } from '@/lib/vector/vectorSteps';

const NO_VALUE_TEXT = 'Not defined';

export function buildVectorResult(
  vectorA: Vector,
  vectorB: Vector,
  formatter: NumberFormatter,
): ToolResult {
  const { formatList, formatNumber } = formatter;
  const formatTuple = (texts?: string[]) => (texts ? `(${formatList(texts)})` : NO_VALUE_TEXT);
  const formatVector = (vector: Vector | null) =>
    formatTuple(vector?.map((component) => formatDecimalOrFraction(component, formatter)));
  const formatUnitVector = (vector: Vector) =>
    formatTuple(calculateUnitVector(vector)?.map((component) => formatNumber(component)));

  const isPlanar = vectorA.length === 2;
  const crossProduct = calculateCrossProduct(vectorA, vectorB);
  const angleDegrees = calculateAngleDegrees(vectorA, vectorB);
  return {
    primary: {
      label: 'Dot product',
      value: formatDecimalOrFraction(calculateDotProduct(vectorA, vectorB), formatter),
    },
    tiles: [
      isPlanar
        ? { label: 'Cross product (z)', value: formatDecimalOrFraction(crossProduct[2], formatter) }
        : { label: 'Cross product', value: formatVector(crossProduct) },
      { label: 'Angle', value: angleDegrees ? `${formatNumber(angleDegrees)}°` : NO_VALUE_TEXT },
    ],
    notes: Object.entries({ A: vectorA, B: vectorB })
      .filter(([, vector]) => isZeroVector(vector))
      .map(
        ([name]) =>
          `${name} is the zero vector, so results that need its direction are not defined.`,
      ),
    details: [
      { label: 'A + B', value: formatVector(addVectors(vectorA, vectorB)) },
      { label: 'A − B', value: formatVector(subtractVectors(vectorA, vectorB)) },
      { label: 'Magnitude of A', value: formatNumber(calculateMagnitude(vectorA)) },
      { label: 'Magnitude of B', value: formatNumber(calculateMagnitude(vectorB)) },
      { label: 'Unit vector of A', value: formatUnitVector(vectorA) },
      { label: 'Unit vector of B', value: formatUnitVector(vectorB) },
      { label: 'Projection of A onto B', value: formatVector(projectVector(vectorA, vectorB)) },
      { label: 'Projection of B onto A', value: formatVector(projectVector(vectorB, vectorA)) },
    ],
    formula: [
      isPlanar ? 'A · B = AxBx + AyBy' : 'A · B = AxBx + AyBy + AzBz',
      isPlanar ? 'A × B = AxBy − AyBx' : 'A × B = (AyBz − AzBy, AzBx − AxBz, AxBy − AyBx)',
      '|A| = √(A · A)',
      'cos(angle) = A · B ÷ (|A| |B|)',
      'Projection onto B = (A · B ÷ |B|²) B',
    ].join('\n'),
    steps: buildVectorSteps(vectorA, vectorB, formatter),
  };
}
