import type { Shape } from '../shape';
import { cone, frustum } from './cone';
import { cube } from './cube';
import { cylinder } from './cylinder';
import { cuboid, prism } from './prism';
import { pyramid } from './pyramid';
import { hemisphere, sphere } from './sphere';
import { torus } from './torus';

export const SOLID_SHAPES: Shape[] = [
  cone,
  cube,
  cuboid,
  prism,
  pyramid,
  frustum,
  cylinder,
  sphere,
  hemisphere,
  torus,
];
