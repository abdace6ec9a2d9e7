import Fraction from 'fraction.js';

import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { buildVectorSteps } from './vectorSteps';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });
const createVector = (...components: number[]) => components.map((value) => new Fraction(value));

it('substitutes the components of 3D vectors', () => {
  expect(buildVectorSteps(createVector(1, -2, 3), createVector(4, 5, 6), formatter)).toEqual([
    'A · B = 1 × 4 + (−2) × 5 + 3 × 6 = 12',
    'Cross product:\nx = (−2) × 6 − 3 × 5 = −27\ny = 3 × 4 − 1 × 6 = 6\nz = 1 × 5 − (−2) × 4 = 13',
    '|A| = √(1² + (−2)² + 3²) = √14',
    '|B| = √(4² + 5² + 6²) = √77',
    'cos(angle) = 12 ÷ (√14 × √77)',
  ]);
});

it('gives the cross product of 2D vectors only a z component', () => {
  expect(buildVectorSteps(createVector(1, 2), createVector(4, 5), formatter)).toContain(
    'Cross product:\nz = 1 × 5 − 2 × 4 = −3',
  );
});

it('omits the angle of a zero vector', () => {
  expect(buildVectorSteps(createVector(1, 2), createVector(0, 0), formatter).join()).not.toContain(
    'angle',
  );
});
