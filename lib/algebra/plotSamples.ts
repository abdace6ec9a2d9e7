import { scaleLinear } from 'd3-scale';
import type Fraction from 'fraction.js';

import type { Point } from '@/lib/charts/createAxis';
import type { Matrix } from '@/lib/matrix/matrix';
import { Decimal } from '@/lib/number/decimal';
import { convertToFraction } from '@/lib/rational/fraction';

import { approximateReal, type RealNumber } from './realNumber';
import type { PolynomialSolution } from './solvePolynomial';

const SAMPLE_COUNT = 80;
/** A narrower window, relative to its position, has too few floating-point numbers to draw. */
const MIN_RELATIVE_SPREAD = 1e-6;

/** For drawing only. */
export function convertToFloat(value: RealNumber): number {
  return approximateReal(value).toNumber();
}

/** Samples are round decimals, so the conversion is exact. */
export function convertSampleToFraction(sample: number): Fraction {
  return convertToFraction(new Decimal(sample).toSignificantDigits(15));
}

/** Returns evenly spaced round numbers that cover `values` with a margin. */
function createSamples(values: readonly number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const isSinglePoint = max - min <= Math.abs(max) * MIN_RELATIVE_SPREAD;
  const margin = isSinglePoint ? Math.abs(max) * 2 || 2 : (max - min) / 3;
  return scaleLinear()
    .domain([min - margin, max + margin])
    .ticks(SAMPLE_COUNT);
}

/** Samples the factored form, which unlike the expanded one does not cancel in floating point. */
export function samplePolynomial({
  polynomial,
  realRoots,
  complexPair,
}: PolynomialSolution): Point[] {
  const leadingCoefficient = convertToFloat(polynomial[0]);
  const roots = realRoots.map(convertToFloat);
  const pair = complexPair && {
    real: convertToFloat(complexPair.real),
    imaginary: convertToFloat(complexPair.imaginary),
  };
  const pairExtent = pair ? [pair.real - pair.imaginary, pair.real + pair.imaginary] : [];

  return createSamples([...roots, ...pairExtent]).map((x) => {
    const pairFactor = pair ? (x - pair.real) ** 2 + pair.imaginary ** 2 : 1;
    return { x, y: roots.reduce((y, root) => y * (x - root), leadingCoefficient * pairFactor) };
  });
}

type SampledLine = { equation: readonly Fraction[]; points: Point[] };

function findPointNearestOrigin([a, b, c]: readonly number[]): Point {
  const factor = c / (a * a + b * b);
  return { x: a * factor, y: b * factor };
}

/** Samples each line ax + by = c around the origin and `markers`. 0x + 0y = c is left out. */
export function sampleLines(equations: Matrix, markers: readonly Point[]): SampledLine[] {
  const lineEquations = equations.filter(([a, b]) => !a.equals(0) || !b.equals(0));
  const lines = lineEquations.map((equation) => equation.map(convertToFloat));
  const anchors = [{ x: 0, y: 0 }, ...markers, ...lines.map(findPointNearestOrigin)];

  const xSamples = createSamples(anchors.map(({ x }) => x));
  const sampleByX = ([a, b, c]: readonly number[]) =>
    xSamples.map((x) => ({ x, y: (c - a * x) / b }));
  const nonVerticalPoints = lines.filter(([, b]) => b !== 0).flatMap(sampleByX);
  const ySamples = createSamples([...anchors, ...nonVerticalPoints].map(({ y }) => y));
  const sampleByY = ([a, , c]: readonly number[]) => ySamples.map((y) => ({ x: c / a, y }));

  return lines.map((line, index) => ({
    equation: lineEquations[index],
    points: line[1] === 0 ? sampleByY(line) : sampleByX(line),
  }));
}
