import type { Decimal } from '@/lib/number/decimal';

import type { AngleUnit } from './angleUnit';
import { calculateSquareRoot } from './operations/arithmetic';
import {
  calculateAcosh,
  calculateAsinh,
  calculateAtanh,
  calculateCosh,
  calculateSinh,
  calculateTanh,
} from './operations/hyperbolic';
import { calculateCommonLogarithm, calculateNaturalLogarithm } from './operations/logarithms';
import {
  calculateArccosine,
  calculateArcsine,
  calculateArctangent,
  calculateCosine,
  calculateSine,
  calculateTangent,
} from './operations/trigonometry';
import type { FunctionName } from './tokenizeExpression';

type CalculatorFunction = (argument: Decimal, angleUnit: AngleUnit) => Decimal;

export const FUNCTIONS: Record<FunctionName, CalculatorFunction> = {
  sin: calculateSine,
  cos: calculateCosine,
  tan: calculateTangent,
  asin: calculateArcsine,
  acos: calculateArccosine,
  atan: calculateArctangent,
  sinh: calculateSinh,
  cosh: calculateCosh,
  tanh: calculateTanh,
  asinh: calculateAsinh,
  acosh: calculateAcosh,
  atanh: calculateAtanh,
  ln: calculateNaturalLogarithm,
  log: calculateCommonLogarithm,
  '√': calculateSquareRoot,
  '∛': (argument) => argument.cubeRoot(),
  abs: (argument) => argument.abs(),
};
