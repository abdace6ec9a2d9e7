import type { Shape } from '../shape';
import { circle } from './circle';
import { ring, sector } from './circleParts';
import { ellipse } from './ellipse';
import { parallelogram, rhombus } from './parallelogram';
import { rectangle, square } from './rectangle';
import { regularPolygon } from './regularPolygon';
import { generalTrapezoid, isoscelesTrapezoid } from './trapezoid';
import { triangle, triangleFromHeight } from './triangle';

export const PLANE_SHAPES: Shape[] = [
  isoscelesTrapezoid,
  generalTrapezoid,
  square,
  rectangle,
  triangle,
  triangleFromHeight,
  parallelogram,
  rhombus,
  regularPolygon,
  circle,
  sector,
  ring,
  ellipse,
];
