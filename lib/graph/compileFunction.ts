import type { AngleUnit } from '@/lib/expression/angleUnit';
import { evaluateTree, isPercentOfLeft } from '@/lib/expression/evaluateTree';
import type { BinaryNode, BinaryOperator, ExpressionNode } from '@/lib/expression/parseExpression';
import { catchInputError } from '@/lib/InputError';
import { clampNumber } from '@/lib/number/clampNumber';
import { Decimal } from '@/lib/number/decimal';

import { hasVariable } from './expressionTree';
import {
  calculateFloatFactorial,
  dropResidue,
  FLOAT_FUNCTIONS,
  FLOAT_OPERATORS,
  type FloatFunction,
} from './floatOperations';

/** The rounding error of `value` is relative to `magnitude`, which exceeds it after a cancellation. */
type Estimate = { value: number; magnitude: number };

type EstimateFunction = (x: number) => Estimate;

const RADIANS_PER_UNIT: Record<AngleUnit, number> = { rad: 1, deg: Math.PI / 180 };
const MINUS_ONE: ExpressionNode = { kind: 'number', value: new Decimal(-1) };

const UNARY_OPERATIONS = {
  group: (value: number) => value,
  negation: (value: number) => -value,
  percent: (value: number) => FLOAT_OPERATORS['÷'](value, 100),
  factorial: calculateFloatFactorial,
};

function createEstimate(value: number, minMagnitude = 0): Estimate {
  return {
    value: Number.isFinite(value) ? value : NaN,
    magnitude: clampNumber(Math.abs(value), minMagnitude, Number.MAX_VALUE),
  };
}

function estimateResult(
  operator: BinaryOperator,
  left: Estimate,
  right: Estimate,
  value: number,
): Estimate {
  switch (operator) {
    case '+':
    case '-': {
      const magnitude = Math.max(left.magnitude, right.magnitude);
      return createEstimate(dropResidue(value, magnitude), magnitude);
    }
    case '×':
      return createEstimate(
        value,
        Math.max(Math.abs(left.magnitude * right.value), Math.abs(right.magnitude * left.value)),
      );
    case '÷':
      return createEstimate(value, Math.abs(left.magnitude / right.value));
    case '^':
      return createEstimate(
        value,
        value === 0 ? 0 : Math.abs(value * (left.magnitude / left.value)),
      );
  }
}

function evaluateConstant(node: ExpressionNode, angleUnit: AngleUnit): number {
  return catchInputError(() => evaluateTree(node, angleUnit)).value?.toNumber() ?? NaN;
}

function selectOperation(
  node: BinaryNode,
  angleUnit: AngleUnit,
): (left: number, right: number) => number {
  const applyOperator = FLOAT_OPERATORS[node.operator];
  if (node.operator !== '^' || hasVariable(node.right)) return applyOperator;

  // (−1)^exponent is ±1 or has no value. Only the decimal exponent can tell an odd root.
  const sign = evaluateConstant({ ...node, left: MINUS_ONE }, angleUnit);
  return (base, exponent) => (base < 0 ? sign : 1) * applyOperator(Math.abs(base), exponent);
}

function compileBinaryNode(node: BinaryNode, angleUnit: AngleUnit): EstimateFunction {
  const evaluateLeft = compileNode(node.left, angleUnit);
  const evaluateRight = compileNode(node.right, angleUnit);
  const applyOperator = selectOperation(node, angleUnit);
  const isPercent = isPercentOfLeft(node);
  return (x) => {
    const left = evaluateLeft(x);
    const right = evaluateRight(x);
    const operand = isPercent ? createEstimate(left.value * right.value) : right;
    return estimateResult(node.operator, left, operand, applyOperator(left.value, operand.value));
  };
}

function compileNode(node: ExpressionNode, angleUnit: AngleUnit): EstimateFunction {
  if (node.kind === 'number' || !hasVariable(node)) {
    const constant = createEstimate(evaluateConstant(node, angleUnit));
    return () => constant;
  }
  switch (node.kind) {
    case 'variable':
      return createEstimate;
    case 'binary':
      return compileBinaryNode(node, angleUnit);
    case 'function': {
      const evaluateArgument = compileNode(node.argument, angleUnit);
      const applyFunction = FLOAT_FUNCTIONS[node.name];
      return (x) => {
        const { value, magnitude } = evaluateArgument(x);
        // A small result, as of sin next to π or ln next to 1, keeps the error of its argument.
        return createEstimate(
          applyFunction(value, RADIANS_PER_UNIT[angleUnit]),
          Math.min(magnitude, 1),
        );
      };
    }
    default: {
      const evaluateOperand = compileNode(node.operand, angleUnit);
      const applyOperation = UNARY_OPERATIONS[node.kind];
      return (x) => {
        const { value, magnitude } = evaluateOperand(x);
        return createEstimate(applyOperation(value), magnitude);
      };
    }
  }
}

/** Returns `tree` as a floating-point function, whose result is either finite or NaN. */
export function compileFunction(tree: ExpressionNode, angleUnit: AngleUnit): FloatFunction {
  const evaluate = compileNode(tree, angleUnit);
  return (x) => evaluate(x).value;
}
