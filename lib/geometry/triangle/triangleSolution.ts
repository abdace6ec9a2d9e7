import { Decimal } from '@/lib/number/decimal';

import { drawPolygon } from '../drawing/polygons';
import {
  DOWN,
  drawEdge,
  getPolarPoint,
  labelPoint,
  ORIGIN,
  RIGHT,
  sampleArc,
  UP,
  type Drawing,
  type Point,
} from '../drawing/primitives';
import { defineMeasure, PERIMETER } from '../measure';
import { createOutput, type Output, type Solution } from '../shape';

/** `angles[i]` is in degrees and opposite `sides[i]`. The order is a, b, c. */
export type Triangle = { sides: Decimal[]; angles: Decimal[]; area: Decimal };

const SIDES = ['a', 'b', 'c'].map((symbol) => defineMeasure(`Side ${symbol}`, symbol));
const ANGLES = ['A', 'B', 'C'].map((symbol) => defineMeasure(`Angle ${symbol}`, symbol, 'angle'));

export const [SIDE_A, SIDE_B, SIDE_C] = SIDES;
export const [ANGLE_A, ANGLE_B, ANGLE_C] = ANGLES;

/** The symbol A is taken by an angle. */
export const TRIANGLE_AREA = defineMeasure('Area', 'K', 'area');

const MAX_ARC_RADIUS = 0.1;

export function findLongestIndex(sides: Decimal[]): number {
  return sides.findIndex((side) => sides.every((other) => side.gte(other)));
}

/** Draws to scale, on the longest side, so that the apex lies above the base. */
function drawTriangle({ sides, angles }: Triangle): Drawing {
  const apexIndex = findLongestIndex(sides);
  const leftIndex = (apexIndex + 1) % 3;
  const rightIndex = (apexIndex + 2) % 3;
  const proportions = sides.map((side) => side.div(sides[apexIndex]).toNumber());
  const leftAngle = angles[leftIndex].toNumber();
  const rightAngle = angles[rightIndex].toNumber();
  const apex = getPolarPoint(proportions[rightIndex], leftAngle);
  const arcRadius = Math.min(MAX_ARC_RADIUS, apex[1] / 2);
  const drawAngle = (center: Point, start: number, end: number) =>
    drawEdge(sampleArc(arcRadius, { center, start, end }));

  return [
    ...drawPolygon(
      [ORIGIN, RIGHT, apex],
      [apexIndex, leftIndex, rightIndex].map((index) => SIDES[index].symbol),
    ),
    drawAngle(ORIGIN, 0, leftAngle),
    drawAngle(RIGHT, 180 - rightAngle, 180),
    drawAngle(apex, 180 + leftAngle, 360 - rightAngle),
    labelPoint(ANGLES[leftIndex].symbol, ORIGIN, DOWN),
    labelPoint(ANGLES[rightIndex].symbol, RIGHT, DOWN),
    labelPoint(ANGLES[apexIndex].symbol, apex, UP),
  ];
}

/** Adds the perimeter, heights, radii and drawing to the outputs that found the triangle. */
export function createTriangleSolution(solved: Triangle, outputs: Output[]): Solution {
  const { sides, area } = solved;
  const perimeter = Decimal.sum(...sides);
  const circumradius = sides.reduce((product, side) => product.times(side)).div(area.times(4));
  return {
    outputs: [
      ...outputs,
      createOutput(PERIMETER, '{a} + {b} + {c}', perimeter),
      ...SIDES.map(({ symbol }, index) =>
        createOutput(
          defineMeasure(`Height on ${symbol}`, `h(${symbol})`),
          `2 × {K} ÷ {${symbol}}`,
          area.times(2).div(sides[index]),
        ),
      ),
      createOutput(defineMeasure('Inradius', 'r'), '2 × {K} ÷ {P}', area.times(2).div(perimeter)),
      createOutput(defineMeasure('Circumradius', 'R'), '{a} × {b} × {c} ÷ (4 × {K})', circumradius),
    ],
    drawing: drawTriangle(solved),
  };
}
