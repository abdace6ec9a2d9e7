/*
 * The calculator's operations in floating point. As in the calculator, rounding residue becomes
 * exactly 0, while underflow never does. So a zero evaluates to 0 and a pole has no finite value.
 */
import { createRange } from '@/lib/createRange';
import { MAX_FACTORIAL_OPERAND } from '@/lib/expression/operations/arithmetic';
import type { BinaryOperator } from '@/lib/expression/parseExpression';
import type { FunctionName } from '@/lib/expression/tokenizeExpression';

export type FloatFunction = (x: number) => number;

const RESIDUE_RATIO = 1e-12;
/** Bounds the residue of a sine, which would otherwise exceed 1 for a huge angle. */
const MAX_RESIDUE_ANGLE = 1e4;

export function dropResidue(value: number, magnitude: number): number {
  return Math.abs(value) < RESIDUE_RATIO * Math.abs(magnitude) ? 0 : value;
}

function roundNearOne(value: number): number {
  return dropResidue(Math.abs(value) - 1, 1) === 0 ? Math.sign(value) : value;
}

/** `sign` is that of the exact result. */
function preventUnderflow(value: number, sign: number): number {
  return value === 0 ? sign * Number.MIN_VALUE : value;
}

/** The magnitude of an underflowed value is unknown, so it is no divisor or logarithm argument. */
function rejectUnderflow(value: number): number {
  return Math.abs(value) === Number.MIN_VALUE ? NaN : value;
}

function calculatePower(base: number, exponent: number): number {
  if (base === 0) return exponent > 0 ? 0 : NaN;
  // In JavaScript, NaN ** 0 is 1.
  if (Number.isNaN(base)) return NaN;
  return preventUnderflow(base ** exponent, Math.sign(base) ** exponent);
}

const calculateSine = (radians: number) =>
  dropResidue(Math.sin(radians), Math.min(Math.abs(radians), MAX_RESIDUE_ANGLE));
const calculateCosine = (radians: number) => calculateSine(Math.abs(radians) + Math.PI / 2);

export function calculateFloatFactorial(value: number): number {
  const integer = Math.round(value);
  const isInteger = dropResidue(value - integer, value) === 0;
  if (!isInteger || integer < 0 || integer > MAX_FACTORIAL_OPERAND) return NaN;
  return createRange(integer, 1).reduce((product, factor) => product * factor, 1);
}

export const FLOAT_OPERATORS: Record<BinaryOperator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '×': (left, right) => preventUnderflow(left * right, Math.sign(left) * Math.sign(right)),
  '÷': (left, right) =>
    preventUnderflow(left / rejectUnderflow(right), Math.sign(left) * Math.sign(right)),
  '^': calculatePower,
};

export const FLOAT_FUNCTIONS: Record<
  FunctionName,
  (value: number, radiansPerUnit: number) => number
> = {
  sin: (angle, radiansPerUnit) => calculateSine(angle * radiansPerUnit),
  cos: (angle, radiansPerUnit) => calculateCosine(angle * radiansPerUnit),
  tan: (angle, radiansPerUnit) =>
    calculateSine(angle * radiansPerUnit) / calculateCosine(angle * radiansPerUnit),
  asin: (value, radiansPerUnit) => Math.asin(roundNearOne(value)) / radiansPerUnit,
  acos: (value, radiansPerUnit) => Math.acos(roundNearOne(value)) / radiansPerUnit,
  atan: (value, radiansPerUnit) => Math.atan(value) / radiansPerUnit,
  sinh: Math.sinh,
  cosh: Math.cosh,
  tanh: Math.tanh,
  asinh: Math.asinh,
  acosh: (value) => Math.acosh(roundNearOne(value)),
  atanh: (value) => Math.atanh(roundNearOne(value)),
  ln: (value) => Math.log(roundNearOne(rejectUnderflow(value))),
  log: (value) => Math.log10(roundNearOne(rejectUnderflow(value))),
  '√': Math.sqrt,
  '∛': Math.cbrt,
  abs: Math.abs,
};
