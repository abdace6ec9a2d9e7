import { CalculationError } from '@/lib/CalculationError';
import { addWithoutResidue, Decimal, subtractWithoutResidue } from '@/lib/number/decimal';

import type { AngleUnit } from './angleUnit';
import { FUNCTIONS } from './functions';
import { calculateFactorial, calculatePower, calculateQuotient } from './operations/arithmetic';
import { enforceRange } from './operations/range';
import type { BinaryNode, BinaryOperator, ExpressionNode } from './parseExpression';
import { getCachedResult } from './resultCache';
import type { TimeBudget } from './timeBudget';

const ONE_PERCENT = new Decimal('0.01');

function calculateCachedPower(base: Decimal, exponent: Decimal, budget?: TimeBudget): Decimal {
  return getCachedResult(`${base}^${exponent}`, () => calculatePower(base, exponent), budget);
}

type BinaryOperation = (left: Decimal, right: Decimal, budget?: TimeBudget) => Decimal;

const BINARY_OPERATIONS: Record<BinaryOperator, BinaryOperation> = {
  '+': addWithoutResidue,
  '-': subtractWithoutResidue,
  '×': (left, right) => left.times(right),
  '÷': calculateQuotient,
  '^': calculateCachedPower,
};

/** Whether `node` has the form `a+b%` or `a-b%`, which takes b percent of a. */
export function isPercentOfLeft({ operator, right }: BinaryNode): boolean {
  return right.kind === 'percent' && (operator === '+' || operator === '-');
}

function evaluateBinaryNode(node: BinaryNode, angleUnit: AngleUnit, budget?: TimeBudget): Decimal {
  const { operator, left, right } = node;
  const leftValue = evaluateTree(left, angleUnit, budget);
  const rightValue = evaluateTree(right, angleUnit, budget);
  const operand = isPercentOfLeft(node) ? leftValue.times(rightValue) : rightValue;
  return BINARY_OPERATIONS[operator](leftValue, operand, budget);
}

function evaluateNode(node: ExpressionNode, angleUnit: AngleUnit, budget?: TimeBudget): Decimal {
  switch (node.kind) {
    case 'number':
      // The functions of decimal.js slow down with each digit of an overlong literal.
      return node.value.precision() > Decimal.precision
        ? node.value.toSignificantDigits()
        : node.value;
    case 'variable':
      // A variable has no value until the caller substitutes a number node for it.
      throw new CalculationError('invalid-input');
    case 'group':
      return evaluateTree(node.operand, angleUnit, budget);
    case 'negation':
      return evaluateTree(node.operand, angleUnit, budget).negated();
    case 'percent':
      return evaluateTree(node.operand, angleUnit, budget).times(ONE_PERCENT);
    case 'factorial': {
      const operand = evaluateTree(node.operand, angleUnit, budget);
      return getCachedResult(`${operand}!`, () => calculateFactorial(operand), budget);
    }
    case 'function': {
      const argument = evaluateTree(node.argument, angleUnit, budget);
      const key = `${node.name}(${argument},${angleUnit})`;
      return getCachedResult(key, () => FUNCTIONS[node.name](argument, angleUnit), budget);
    }
    case 'binary':
      return evaluateBinaryNode(node, angleUnit, budget);
  }
}

/** Returns the value of `tree` with its guard digits, or throws a CalculationError. */
export function evaluateTree(
  tree: ExpressionNode,
  angleUnit: AngleUnit,
  budget?: TimeBudget,
): Decimal {
  return enforceRange(evaluateNode(tree, angleUnit, budget));
}
