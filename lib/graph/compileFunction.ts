import type { AngleUnit } from '@/lib/expression/angleUnit';
import { evaluateTree, isPercentOfLeft } from '@/lib/expression/evaluateTree';
import type { BinaryNode, ExpressionNode } from '@/lib/expression/parseExpression';
import { catchInputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { hasVariable } from './expressionTree';
import {
  calculateFloatFactorial,
  FLOAT_FUNCTIONS,
  FLOAT_OPERATORS,
  type FloatFunction,
} from './floatOperations';

const RADIANS_PER_UNIT: Record<AngleUnit, number> = { rad: 1, deg: Math.PI / 180 };
const MINUS_ONE: ExpressionNode = { kind: 'number', value: new Decimal(-1) };

const UNARY_OPERATIONS = {
  group: (value: number) => value,
  negation: (value: number) => -value,
  percent: (value: number) => FLOAT_OPERATORS['÷'](value, 100),
  factorial: calculateFloatFactorial,
};

function rejectInfinity(value: number): number {
  return Number.isFinite(value) ? value : NaN;
}

function evaluateConstant(node: ExpressionNode, angleUnit: AngleUnit): number {
  return catchInputError(() => evaluateTree(node, angleUnit)).value?.toNumber() ?? NaN;
}

function compileBinaryNode(node: BinaryNode, angleUnit: AngleUnit): FloatFunction {
  const evaluateLeft = compileFunction(node.left, angleUnit);
  const evaluateRight = compileFunction(node.right, angleUnit);
  const applyOperator = selectOperation(node, angleUnit);
  return (x) => rejectInfinity(applyOperator(evaluateLeft(x), evaluateRight(x)));
}

function selectOperation(
  node: BinaryNode,
  angleUnit: AngleUnit,
): (left: number, right: number) => number {
  const applyOperator = FLOAT_OPERATORS[node.operator];
  if (isPercentOfLeft(node)) return (left, right) => applyOperator(left, left * right);
  if (node.operator !== '^' || hasVariable(node.right)) return applyOperator;

  // (−1)^exponent is ±1 or has no value. Only the decimal exponent can tell an odd root.
  const sign = evaluateConstant({ ...node, left: MINUS_ONE }, angleUnit);
  return (base, exponent) => (base < 0 ? sign : 1) * applyOperator(Math.abs(base), exponent);
}

/** Returns `node` as a floating-point function, whose result is either finite or NaN. */
export function compileFunction(node: ExpressionNode, angleUnit: AngleUnit): FloatFunction {
  if (node.kind === 'number' || !hasVariable(node)) {
    const value = evaluateConstant(node, angleUnit);
    return () => value;
  }
  switch (node.kind) {
    case 'variable':
      return (x) => x;
    case 'binary':
      return compileBinaryNode(node, angleUnit);
    case 'function': {
      const evaluateArgument = compileFunction(node.argument, angleUnit);
      const applyFunction = FLOAT_FUNCTIONS[node.name];
      return (x) => rejectInfinity(applyFunction(evaluateArgument(x), RADIANS_PER_UNIT[angleUnit]));
    }
    default: {
      const evaluateOperand = compileFunction(node.operand, angleUnit);
      const applyOperation = UNARY_OPERATIONS[node.kind];
      return (x) => applyOperation(evaluateOperand(x));
    }
  }
}
